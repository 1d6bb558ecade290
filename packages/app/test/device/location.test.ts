import * as Location from "expo-location";
import { AppState, Platform } from "react-native";
import { convertLocations } from "../../src/device/convertLocations";
import { createLocationSource } from "../../src/device/locationSource";
import { permissions } from "../../src/device/permissions";

jest.mock("expo-notifications", () => ({}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const SERVICE_TEXT = { title: "Title", body: "Body" };
const subscription = { remove: jest.fn() };

function convertCoordinates(overrides, origin = "task") {
  const coords = {
    latitude: 33,
    longitude: -115,
    altitude: 60,
    altitudeAccuracy: 3,
    accuracy: 4,
    speed: 10,
    heading: 90,
    ...overrides,
  };
  return convertLocations([{ coords, timestamp: 1000.4 }], origin);
}

beforeEach(() => {
  AppState.currentState = "active";
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

describe("convertLocations", () => {
  test("converts the task's ellipsoidal altitude to sea level", () => {
    expect(convertCoordinates({})).toEqual([
      { t: 1000, lat: 33, lon: -115, altM: 94.2, speedMps: 10, courseDeg: 90, accuracyM: 4 },
    ]);
  });

  test("converts the subscription's altitude on Android only", () => {
    expect(convertCoordinates({}, "subscription")[0].altM).toBe(
      Platform.select({ ios: 60, android: 94.2 }),
    );
  });

  test("turns the platform's unknown values into null", () => {
    const unknownValues = Platform.select({
      ios: { speed: -1, heading: -1, altitudeAccuracy: -1 },
      android: { speed: 0, heading: 0, altitude: 0 },
    });

    expect(convertCoordinates(unknownValues)).toMatchObject([
      { speedMps: null, courseDeg: null, altM: null },
    ]);
  });

  test("drops a location with a negative accuracy", () => {
    expect(convertCoordinates({ accuracy: -1 })).toEqual([]);
  });
});

describe("createLocationSource", () => {
  test("starts the task with every option set", async () => {
    await createLocationSource().setMode("background", SERVICE_TEXT);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith("slipface-location", {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      deferredUpdatesDistance: 0,
      deferredUpdatesInterval: 0,
      mayShowUserSettingsDialog: false,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: "Title",
        notificationBody: "Body",
        notificationColor: "#15803d",
        killServiceOnDestroy: false,
      },
    });
  });

  test("subscribes once for overlapping calls", async () => {
    const source = createLocationSource();

    await Promise.all([
      source.setMode("foreground", SERVICE_TEXT),
      source.setMode("foreground", SERVICE_TEXT),
    ]);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test("removes the subscription when the task starts", async () => {
    const source = createLocationSource();
    await source.setMode("foreground", SERVICE_TEXT);

    await source.setMode("background", SERVICE_TEXT);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test("does not restart a registered task from the background", async () => {
    AppState.currentState = "background";
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await createLocationSource().setMode("background", SERVICE_TEXT);

    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("subscribes again after the subscription fails", async () => {
    const source = createLocationSource();
    await source.setMode("foreground", SERVICE_TEXT);
    const [, , handleError] = Location.watchPositionAsync.mock.lastCall;

    handleError("Location is unavailable");
    await source.setMode("foreground", SERVICE_TEXT);

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test("restarts the task once after a return from the background", async () => {
    const source = createLocationSource();
    await source.setMode("background", SERVICE_TEXT);
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    handleAppStateChange("background");
    await source.setMode("background", SERVICE_TEXT);
    await source.setMode("background", SERVICE_TEXT);

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
  });

  test("stops a task that an earlier process registered", async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await createLocationSource().setMode("off", SERVICE_TEXT);

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith("slipface-location");
  });
});

describe("getLocationAccess", () => {
  const GRANTED = { status: "granted", granted: true };

  test.each([
    [{ ...GRANTED, ios: { accuracy: "full" } }, "granted"],
    [{ ...GRANTED, ios: { accuracy: "reduced" } }, "approximate"],
    [{ ...GRANTED, android: { accuracy: "coarse" } }, "approximate"],
    [{ status: "denied", granted: false, ios: { accuracy: "reduced" } }, "denied"],
  ])("maps %j to %s", async (response, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await permissions.getLocationAccess()).toBe(expectedAccess);
  });

  test("reports location that is switched off", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await permissions.getLocationAccess()).toBe("disabled");
  });
});
