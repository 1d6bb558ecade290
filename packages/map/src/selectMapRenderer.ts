export type MapRenderer = "native" | "openlayers";

export interface MapRendererConditions {
  /** The value of `Platform.OS`. */
  platform: string;
  hasGoogleMapsKey: boolean;
  /** Whether Google's view has finished loading at least once since the app was installed. */
  hasGoogleMapLoaded: boolean;
  isOnline: boolean;
  hasLoadTimedOut: boolean;
}

/**
 * Google's view crashes without an API key and is reported to stay blank if its first start is
 * offline, so Android falls back to OpenLayers. Apple's view needs neither a key nor a network.
 */
export function selectMapRenderer(conditions: MapRendererConditions): MapRenderer {
  if (conditions.platform !== "android") return "native";
  if (!conditions.hasGoogleMapsKey || conditions.hasLoadTimedOut) return "openlayers";
  return conditions.isOnline || conditions.hasGoogleMapLoaded ? "native" : "openlayers";
}
