import { expect, test } from "../support/appFixture";

const CAMP = { lat: 32.957, lon: -115.103 };
const TWO_KM_SOUTH = { lat: 32.939, lon: -115.103 };
const BEYOND_WILDERNESS = { lat: 33.045, lon: -115.115 };

test("checks 1 to 5: offline, a rider marks camp, rides away and is guided back past a closure", async ({
  app,
  page,
}) => {
  await test.step("the first launch leads to tiles, closures and pins", async () => {
    await app.openApp({ isFirstLaunch: true, simulator: { position: CAMP, isOnline: false } });
    await app.pressButton("Accept");
    const tileResponse = page.waitForResponse(/\/tiles\/\d+\/\d+\/\d+\.jpg/);
    await app.pressButton("Continue");

    expect((await tileResponse).ok()).toBe(true);
    await expect(page.getByRole("button", { name: "Oldsmobile Hill" })).toBeVisible();
  });

  await test.step("Mark Camp puts the flag on the map", async () => {
    await app.pressButton("Mark Camp");

    await expect(page.getByRole("button", { name: "Your camp" })).toBeVisible();
    await app.expectText("0 ft");
  });

  await test.step("2 km south and facing north, the arrow points up", async () => {
    await app.setSimulator({ position: TWO_KM_SOUTH, headingDeg: 0 });
    await app.pressButton(/^Go to camp/);

    await app.expectText("1.2 mi");
    const arrow = page.getByRole("img", { name: /^Arrow/ }).locator("> div");
    await expect(arrow).toHaveCSS("transform", "matrix(1, 0, 0, 1, 0, 0)");
  });

  await test.step("beyond the wilderness, the warning names it", async () => {
    await app.setSimulator({ position: BEYOND_WILDERNESS });

    await expect(
      page.getByRole("alert").filter({ hasText: "crosses a closed area" }),
    ).toContainText("North Algodones Dunes Wilderness");
  });

  await test.step("riding into it gives one banner and one vibration", async () => {
    await app.rideFor(300, [BEYOND_WILDERNESS, CAMP]);

    await expect(page.getByText("You are in a closed area")).toHaveCount(1);
    expect((await app.readLog()).filter((line) => line === "Vibration")).toHaveLength(1);
  });

  await test.step("guidance resumes after a relaunch", async () => {
    await app.relaunchApp();

    await expect(page.getByRole("button", { name: /^Open guidance to Camp/ })).toBeVisible();
  });
});
