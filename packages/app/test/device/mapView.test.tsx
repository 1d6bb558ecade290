import AsyncStorage from "@react-native-async-storage/async-storage";
import { AREA_BOUNDS } from "@slipface/catalog";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getNetworkStateAsync } from "expo-network";
import { AppState, Platform } from "react-native";
import {
  createDeviceMapView,
  GOOGLE_MAP_TIMEOUT_MS,
} from "../../src/device/map/createDeviceMapView";

jest.mock("@slipface/map/native", () => ({ NativeMapView: "NativeMapView" }));
jest.mock("@slipface/map/openlayers", () => ({ OpenLayersMapView: "OpenLayersMapView" }));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ Paths: { bundle: { uri: "file:///Slipface.app/" } } }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const BASEMAP = {
  kind: "relief" as const,
  bounds: AREA_BOUNDS,
  minZoom: 9,
  maxZoom: 14,
  resolutionM: 4,
  sources: [],
};

function setIsOnline(isInternetReachable: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable });
}

/** Renders a map as a newly started app would, and returns its component. */
async function launchMap({ hasGoogleMapsKey = true, isOnline = true } = {}) {
  setIsOnline(isOnline);
  const MapView = createDeviceMapView({ basemap: BASEMAP, hasGoogleMapsKey });
  await render(<MapView />);
  return MapView;
}

async function advancePastTimeout(): Promise<void> {
  await act(() => jest.advanceTimersByTime(GOOGLE_MAP_TIMEOUT_MS));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

test("reads the tiles from the app's bundle", async () => {
  const expectedDirectory = Platform.select({
    ios: "file:///Slipface.app/tiles",
    android: "file:///android_asset",
  });

  await launchMap();

  expect(screen.root.props.tileSource).toEqual({
    urlTemplate: `${expectedDirectory}/{z}/{x}/{y}.jpg`,
    bounds: AREA_BOUNDS,
    minZoom: 9,
    maxZoom: 14,
  });
});

if (Platform.OS === "ios") {
  test("keeps Apple's view with no key, network or load event", async () => {
    await launchMap({ hasGoogleMapsKey: false, isOnline: false });

    await advancePastTimeout();

    expect(screen.root.type).toBe("NativeMapView");
  });
} else {
  test("uses OpenLayers without a Google Maps key", async () => {
    await launchMap({ hasGoogleMapsKey: false });

    expect(screen.root.type).toBe("OpenLayersMapView");
  });

  test("uses OpenLayers on a first launch with no network", async () => {
    await launchMap({ isOnline: false });

    expect(screen.root.type).toBe("OpenLayersMapView");
  });

  test("uses OpenLayers if the network state cannot be read", async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValueOnce(new Error("Unavailable"));

    await launchMap();

    expect(screen.root.type).toBe("OpenLayersMapView");
  });

  test("uses Google's view offline after it has loaded in an earlier launch", async () => {
    await launchMap();
    await fireEvent(screen.root, "loaded");

    await launchMap({ isOnline: false });

    expect(screen.root.type).toBe("NativeMapView");
  });

  test("falls back to OpenLayers when Google's view does not load in time", async () => {
    await launchMap();

    await advancePastTimeout();

    expect(screen.root.type).toBe("OpenLayersMapView");
  });

  test("keeps Google's view once it has loaded", async () => {
    await launchMap();
    await fireEvent(screen.root, "loaded");

    await advancePastTimeout();

    expect(screen.root.type).toBe("NativeMapView");
  });

  test("does not time out while the app is in the background", async () => {
    await launchMap();
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    handleAppStateChange("background");

    await advancePastTimeout();

    expect(screen.root.type).toBe("NativeMapView");
  });

  test("gives a later map the same renderer after the network returns", async () => {
    const MapView = await launchMap({ isOnline: false });
    setIsOnline(true);

    await render(<MapView />);

    expect(screen.root.type).toBe("OpenLayersMapView");
  });
}
