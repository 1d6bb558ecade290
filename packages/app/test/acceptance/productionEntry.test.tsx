// Runs index.ts with every real adapter. The device libraries and map renderers are replaced.
import "../support/fakes/fakeWatchConnectivity";
import { offsetPosition } from "@slipface/shared/geo";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as Location from "expo-location";
import "expo-router/testing-library";
import { defineTask } from "expo-task-manager";
import { AppState, Dimensions } from "react-native";
import initSqlJs from "sql.js";
import { openStatements } from "../support/fakes/fakeExpoSqlite";
import { OPEN_DUNES } from "../support/positions";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  requireNativeModule: (name) =>
    name === "RideActions"
      ? { addListener: () => ({ remove() {} }), takeRequests: () => [] }
      : jest.requireActual("expo").requireNativeModule(name),
}));
jest.mock("expo-location", () => {
  const permission = { status: "granted", granted: true };
  const subscription = { remove() {} };
  return {
    ...jest.requireActual("expo-location"),
    getForegroundPermissionsAsync: async () => permission,
    getBackgroundPermissionsAsync: async () => permission,
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async () => false,
    startLocationUpdatesAsync: jest.fn(),
    watchHeadingAsync: async () => subscription,
    watchPositionAsync: jest.fn(async () => subscription),
  };
});
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  SchedulableTriggerInputTypes: {},
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => ({ status: "granted" }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  addOrientationChangeListener: () => ({ remove() {} }),
}));
jest.mock("expo-sensors", () => ({
  Magnetometer: { setUpdateInterval() {}, addListener: () => ({ remove() {} }) },
}));
jest.mock("expo-network", () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isInternetReachable: false }),
}));
jest.mock("expo-app-intents", () => ({
  ...jest.requireActual("expo-app-intents"),
  addAppIntentListener: () => ({ remove() {} }),
}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-sqlite", () => require("../support/fakes/fakeExpoSqlite"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-widgets", () => require("../support/fakes/fakeSurfaceLibrary"));
jest.mock("axios", () => ({ get: () => Promise.reject(new Error("Network Error")) }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@slipface/map/native", () => ({ NativeMapView: "NativeMapView" }));
jest.mock("@slipface/map/openlayers", () => ({ OpenLayersMapView: "OpenLayersMapView" }));
// Metro and the Expo config provide these two at build time.
jest.mock("../../src/readAppConfig", () => ({
  readAppConfig: () => require("../support/testPhone").TEST_CONFIG,
}));
jest.mock("../../src/routeContext", () => ({
  routeContext: require("expo-router/testing-library").getMockContext("./app"),
}));

function buildLocation(elapsedS) {
  const { lat, lon } = offsetPosition(OPEN_DUNES, 0, 10 * elapsedS);
  return {
    timestamp: Date.now(),
    coords: {
      latitude: lat,
      longitude: lon,
      altitude: 60,
      altitudeAccuracy: 3,
      accuracy: 4,
      speed: 10,
      heading: 1,
    },
  };
}

test("the production entry marks camp and records a ride, and reuses its SQL statements", async () => {
  await initSqlJs();
  jest.useFakeTimers();
  AppState.currentState = "active";
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  require("../../index");
  const [App] = registerRootComponent.mock.lastCall;
  const [, handleTaskEvent] = defineTask.mock.lastCall;
  await render(<App />);
  const acceptButton = await screen.findByRole("button", { name: "Accept" });
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  await act(() => Location.watchPositionAsync.mock.lastCall[1](buildLocation(0)));
  await user.press(acceptButton);
  await user.press(screen.getByRole("button", { name: "Mark Camp" }));
  await user.press(screen.getByRole("tab", { name: "Record" }));
  await user.press(screen.getByRole("button", { name: /^Start/ }));
  await act(async () => {
    for (let elapsedS = 0; elapsedS <= 200; elapsedS += 1) {
      jest.advanceTimersByTime(1000);
      await handleTaskEvent({ data: { locations: [buildLocation(elapsedS)] } });
    }
  });
  expect(screen.getByLabelText("Distance, 1.2 miles")).toBeOnTheScreen();

  await user.press(screen.getByRole("tab", { name: "Map" }));
  expect(screen.getByRole("button", { name: "Go to camp, 1.2 miles south" })).toBeOnTheScreen();
  expect(openStatements.size).toBeLessThan(50);
});
