import { offsetPosition } from "@slipface/shared/geo";
import { act, screen } from "@testing-library/react-native";
import { markCamp } from "../../src/services/camp/campService";
import { openMap } from "../support/openMap";
import { OPEN_DUNES } from "../support/positions";
import { getMapProps } from "../support/renderApp";

const TWO_KM_NORTH = offsetPosition(OPEN_DUNES, 0, 2000);
const BEYOND_WILDERNESS = { lat: 33.045, lon: -115.115 };

async function openGuidanceToCamp(campPosition, window) {
  const { phone, app } = await openMap({ camps: [campPosition], window });
  await app.pressButton(/^Go to camp/);
  return { phone, app };
}

describe("Mark Camp", () => {
  test("check 2: one tap puts the flag at the rider's position", async () => {
    const { app } = await openMap();

    await app.pressButton("Mark Camp");

    expect(getMapProps().pins).toContainEqual(
      expect.objectContaining({ icon: "flag", ...OPEN_DUNES }),
    );
    expect(screen.getByText("0 ft")).toBeOnTheScreen();
  });

  test.each([
    ["Replace", OPEN_DUNES],
    ["Cancel", TWO_KM_NORTH],
  ])('"Replace camp?" answered with %s leaves camp at %j', async (answer, expectedPosition) => {
    const { phone, app } = await openMap({ camps: [TWO_KM_NORTH] });

    await app.pressButton("Mark Camp");
    await app.pressButton(answer);

    expect(phone.services.stores.camp.getState().camp).toMatchObject(expectedPosition);
  });

  test("offers a weak fix with its accuracy after a wait", async () => {
    const { phone, app } = await openMap();
    await app.deliverFix({ accuracyM: 61 });

    await app.pressButton("Mark Camp");
    await app.advanceTime(8000);
    await app.pressButton("Use this position (±200 ft)");

    expect(phone.services.stores.camp.getState().camp).toMatchObject(OPEN_DUNES);
  });

  test("prompts to open the settings when location is denied", async () => {
    const { app } = await openMap({ access: "denied" });

    await app.pressButton("Mark Camp");

    expect(screen.getByRole("heading", { name: "Location is not allowed" })).toBeOnTheScreen();
  });

  test("defers a dialog until the open sheet closes", async () => {
    const { phone, app } = await openMap({ access: "denied" });
    await app.pressButton("Legend");
    await act(() => markCamp(phone.services));
    expect(screen.queryByRole("button", { name: "Not now" })).toBeNull();

    await app.pressButton("Close");

    expect(screen.getByRole("button", { name: "Not now" })).toBeOnTheScreen();
  });

  test("shows the storage banner when the write fails", async () => {
    const { phone, app } = await openMap();
    phone.setStorageFull(true);

    await app.pressButton("Mark Camp");

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test("restores an earlier camp from the camp detail", async () => {
    const { phone, app } = await openMap({ camps: [TWO_KM_NORTH, OPEN_DUNES] });

    await app.pressPin("Your camp");
    await app.pressButton(/^Restore camp/);

    expect(phone.services.stores.camp.getState().camp).toMatchObject(TWO_KM_NORTH);
  });
});

describe("guidance", () => {
  test("check 3: camp 2 km north reads 1.2 mi, with the arrow straight ahead when facing north", async () => {
    const { app } = await openGuidanceToCamp(TWO_KM_NORTH);

    await app.emitCompass({ trueHeadingDeg: 0 });

    expect(screen.getByText("1.2 mi")).toBeOnTheScreen();
    expect(screen.getByText("0° N")).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Arrow pointing to 12 o'clock" })).toBeOnTheScreen();
  });

  test("turns the arrow left when the rider faces east", async () => {
    const { app } = await openGuidanceToCamp(TWO_KM_NORTH);

    await app.emitCompass({ trueHeadingDeg: 90 });

    expect(screen.getByRole("img", { name: "Arrow pointing to 9 o'clock" })).toBeOnTheScreen();
  });

  test("says that north is up without a heading", async () => {
    await openGuidanceToCamp(TWO_KM_NORTH);

    expect(screen.getByText("No heading; north is up")).toBeOnTheScreen();
  });

  test("check 4: a target beyond a closure gets a warning that names the closure", async () => {
    await openGuidanceToCamp(BEYOND_WILDERNESS);

    expect(
      screen.getByRole("alert", {
        name: /crosses a closed area.*North Algodones Dunes Wilderness/,
      }),
    ).toBeOnTheScreen();
  });

  test.each([
    { width: 844, height: 390 },
    { width: 390, height: 420 },
  ])("shows the crossing warning in a window of $width by $height", async (window) => {
    await openGuidanceToCamp(BEYOND_WILDERNESS, window);

    expect(screen.getByRole("alert", { name: /crosses a closed area/ })).toBeOnTheScreen();
  });

  test("warns of a hazard line on the way", async () => {
    await openGuidanceToCamp(BEYOND_WILDERNESS);

    expect(screen.getByRole("alert", { name: /Crosses Highway 78/ })).toBeOnTheScreen();
  });

  test("shows arrival at the destination", async () => {
    const { app } = await openGuidanceToCamp(TWO_KM_NORTH);

    await app.deliverFix(TWO_KM_NORTH);

    expect(screen.getByText("You have arrived")).toBeOnTheScreen();
  });

  test("resumes with its bar and line after a relaunch", async () => {
    const { app } = await openGuidanceToCamp(TWO_KM_NORTH);

    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.deliverFix();

    expect(
      screen.getByRole("button", { name: "Open guidance to Camp, 1.2 miles north" }),
    ).toBeOnTheScreen();
    expect(getMapProps().lines).toMatchObject([
      { style: "guidance", positions: [OPEN_DUNES, TWO_KM_NORTH] },
    ]);
  });

  test("keeps the screen awake until Stop", async () => {
    const { phone, app } = await openGuidanceToCamp(TWO_KM_NORTH);
    expect(phone.devices.display.wakeLockCount).toBe(1);

    await app.pressButton("Stop");

    expect(phone.devices.display.wakeLockCount).toBe(0);
  });

  test("stops the compass when the phone is locked", async () => {
    const { phone, app } = await openGuidanceToCamp(TWO_KM_NORTH);
    expect(phone.devices.compass.listeners.size).toBe(1);

    await app.setIsActive(false);

    expect(phone.devices.compass.listeners.size).toBe(0);
  });
});
