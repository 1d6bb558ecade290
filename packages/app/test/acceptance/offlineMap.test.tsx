import { CLOSURES, PLACES } from "@slipface/catalog";
import { offsetPosition } from "@slipface/shared/geo";
import { HOUR_MS } from "@slipface/shared/units";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { markCamp, saveCamp } from "../../src/services/camp/campService";
import { fakeMapHandle } from "../support/fakes/FakeMapView";
import { INSIDE_WILDERNESS, OPEN_DUNES } from "../support/positions";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

const TWO_KM_NORTH = offsetPosition(OPEN_DUNES, 0, 2000);
const BEYOND_WILDERNESS = { lat: 33.045, lon: -115.115 };

async function openFreshInstall() {
  const phone = await createTestPhone({ access: "undetermined", settings: {} });
  return { phone, app: await renderApp(phone) };
}

async function openMap({ camps = [], window, ...phoneOptions } = {}) {
  const phone = await createTestPhone(phoneOptions);
  for (const position of camps)
    saveCamp(phone.services, { ...position, markedAt: "2027-01-09T15:00:00.000Z" });
  await phone.deliverFix();
  return { phone, app: await renderApp(phone, { window }) };
}

async function openGuidanceToCamp(campPosition, window) {
  const { phone, app } = await openMap({ camps: [campPosition], window });
  await app.pressButton(/^Go to camp/);
  return { phone, app };
}

describe("first launch", () => {
  test("check 1: a fresh install with no signal shows the closures and pins, and no error", async () => {
    const { app } = await openFreshInstall();

    await app.pressButton("Accept");
    await app.pressButton("Continue");

    expect(getMapProps().closures).toBe(CLOSURES);
    expect(getMapProps().pins).toHaveLength(PLACES.length);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("does not ask for background location", async () => {
    const { phone, app } = await openFreshInstall();

    await app.pressButton("Accept");
    await app.pressButton("Continue");

    expect(phone.devices.permissions.state).toMatchObject({
      location: "granted",
      backgroundLocation: "undetermined",
    });
  });

  test("leads to the map when location is refused", async () => {
    const { phone, app } = await openFreshInstall();
    phone.devices.permissions.answers.location = "denied";

    await app.pressButton("Accept");
    await app.pressButton("Continue");
    await app.pressButton("Open the map");

    expect(screen.getByText("Location is not allowed")).toBeOnTheScreen();
  });

  test("does not show the disclaimer after a relaunch", async () => {
    const { app } = await openFreshInstall();
    await app.pressButton("Accept");

    await app.relaunchApp();

    expect(screen.getByRole("button", { name: "Mark Camp" })).toBeOnTheScreen();
  });
});

describe("map", () => {
  test.each([
    ["approximate", "Location is only approximate"],
    ["disabled", "Location is switched off"],
  ])("explains %s location access", async (access, expectedText) => {
    await openMap({ access });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("grays the rider and shows the age of a fix older than 30 s", async () => {
    const { app } = await openMap();

    await app.advanceTime(45_000);

    expect(getMapProps().rider.isStale).toBe(true);
    expect(screen.getByText("45 s ago")).toBeOnTheScreen();
  });

  test("says which way the dunes are from outside the area", async () => {
    const { app } = await openMap();

    await app.deliverFix({ lat: 32.99, lon: -115.6 });

    expect(screen.getByText("The dunes are 30.7 mi E of you.")).toBeOnTheScreen();
  });

  test("moves to the rider at the first fix", async () => {
    const app = await renderApp(await createTestPhone());

    await app.deliverFix();

    expect(fakeMapHandle.moveCamera).toHaveBeenCalledWith({ center: OPEN_DUNES, zoom: 13 });
  });

  test("switches from follow to course-up", async () => {
    const { app } = await openMap();

    await app.pressButton("Turn the map with my course");

    expect(getMapProps().cameraMode).toBe("courseUp");
  });

  test("returns to the map when Retry is pressed after a render error", async () => {
    const { phone, app } = await openMap();
    const waypointStore = phone.services.stores.waypoints;
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => {});
    await act(() => waypointStore.setState({ waypoints: null }));
    await act(() => waypointStore.setState({ waypoints: [] }));

    await app.pressButton("Retry");

    expect(screen.getByRole("button", { name: "Mark Camp" })).toBeOnTheScreen();
  });

  test("offers the map from an unknown route", async () => {
    const app = await renderApp(await createTestPhone(), { initialUrl: "/no-such-route" });

    await app.pressButton("Open the map");

    expect(app.getPathname()).toBe("/");
  });
});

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

describe("closure entry", () => {
  test("check 5: entering gives one vibration and one banner, with no repeat within 60 s", async () => {
    const { phone, app } = await openMap();

    for (const position of [INSIDE_WILDERNESS, OPEN_DUNES, INSIDE_WILDERNESS]) {
      await app.deliverFix(position);
      await app.advanceTime(20_000);
    }

    expect(phone.devices.alertNotifier.vibrate).toHaveBeenCalledTimes(1);
    expect(
      screen.getByRole("alert", { name: /in a closed area.*North Algodones Dunes Wilderness/ }),
    ).toBeOnTheScreen();
  });

  test("announces the closure to a screen reader", async () => {
    const { app } = await openMap();

    await app.deliverFix(INSIDE_WILDERNESS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "You are in a closed area: North Algodones Dunes Wilderness",
    );
  });

  test("changes the banner title when the fix is stale", async () => {
    const { app } = await openMap();
    await app.deliverFix(INSIDE_WILDERNESS);

    await app.advanceTime(45_000);

    expect(screen.getByText("Last fix was in a closed area")).toBeOnTheScreen();
  });

  test("shows no banner after a relaunch the next day without a fix", async () => {
    const { app } = await openMap();
    await app.deliverFix(INSIDE_WILDERNESS);
    await app.setIsActive(false);
    await app.advanceTime(24 * HOUR_MS);

    await app.relaunchApp();

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("removes the banner on exit", async () => {
    const { app } = await openMap();
    await app.deliverFix(INSIDE_WILDERNESS);

    await app.deliverFix(OPEN_DUNES);

    expect(screen.queryByRole("alert")).toBeNull();
  });
});
