import { expect, test } from "../support/appFixture";

test("a ride recorded while locked survives a relaunch, and is listed once saved", async ({
  app,
  page,
}) => {
  await app.openApp({ route: "/record" });
  await app.pressButton("Start Recording");
  await app.pressButton("Continue");

  await app.setSimulator({ isLocked: true });
  await app.rideFor(280);
  await app.setSimulator({ isLocked: false });
  await app.relaunchApp();

  await app.pressButton(/^Recording, /);
  await app.pressButton("Stop");
  await page.getByLabel("Name", { exact: true }).fill("Bowls & razors");
  await app.pressButton("Save");

  await expect(page).toHaveURL(/\/tracks$/);
  // The first match is the last-ride card of the Record tab, which stays mounted.
  await expect(
    page.getByRole("button", { name: /^Bowls & razors.*1\.9 miles/ }).last(),
  ).toBeVisible();
});
