import { selectMapRenderer, type MapRendererConditions } from "../src";

const FIRST_ONLINE_START: MapRendererConditions = {
  platform: "android",
  hasGoogleMapsKey: true,
  hasGoogleMapLoaded: false,
  isOnline: true,
  hasLoadTimedOut: false,
};

test.each<[string, string, Partial<MapRendererConditions>]>([
  [
    "native",
    "on iOS with no key or network",
    { platform: "ios", hasGoogleMapsKey: false, isOnline: false },
  ],
  ["native", "on a first Android start that is online", {}],
  [
    "native",
    "offline once Google's view has loaded",
    { isOnline: false, hasGoogleMapLoaded: true },
  ],
  ["openlayers", "on Android without a key", { hasGoogleMapsKey: false }],
  ["openlayers", "on a first Android start that is offline", { isOnline: false }],
  [
    "openlayers",
    "after Google's view times out",
    { hasGoogleMapLoaded: true, hasLoadTimedOut: true },
  ],
])("selects %s %s", (expectedRenderer, _, overrides) => {
  expect(selectMapRenderer({ ...FIRST_ONLINE_START, ...overrides })).toBe(expectedRenderer);
});
