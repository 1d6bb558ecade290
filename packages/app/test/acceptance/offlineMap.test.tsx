import { CLOSURES, PLACES } from "@slipface/catalog";
import { HOUR_MS } from "@slipface/shared/units";
import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { fakeMapHandle } from "../support/fakes/FakeMapView";
import { openMap } from "../support/openMap";
import { INSIDE_WILDERNESS, OPEN_DUNES } from "../support/positions";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

async function openFreshInstall() {
  const phone = await createTestPhone({ access: "undetermined", settings: {} });
  return { phone, app: await renderApp(phone) };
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
