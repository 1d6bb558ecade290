import type { LocationFix } from "@slipface/shared/location";
import type { LocationObject, LocationObjectCoords } from "expo-location";
import { Platform } from "react-native";

/** At Glamis, sea level lies this far below the WGS 84 ellipsoid. */
const GEOID_DEPTH_M = 34.2;

type LocationOrigin = "subscription" | "task";

/** An unknown speed or course is -1 on iOS and 0 on Android. */
function convertMotionValue(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return Platform.OS === "android" && value === 0 ? null : value;
}

function convertAltitude(
  { altitude, altitudeAccuracy }: LocationObjectCoords,
  origin: LocationOrigin,
): number | null {
  // An unknown altitude has a negative accuracy on iOS and is 0 on Android.
  const isUnknown = Platform.OS === "ios" ? (altitudeAccuracy ?? 0) < 0 : altitude === 0;
  if (altitude === null || isUnknown) return null;
  const isAboveSeaLevel = Platform.OS === "ios" && origin === "subscription";
  return isAboveSeaLevel ? altitude : altitude + GEOID_DEPTH_M;
}

/** Converts expo-location's objects, and drops those whose position is invalid (negative accuracy). */
export function convertLocations(
  locations: LocationObject[],
  origin: LocationOrigin,
): LocationFix[] {
  return locations.flatMap(({ coords, timestamp }) => {
    if (coords.accuracy === null || coords.accuracy < 0) return [];
    return {
      t: Math.round(timestamp),
      lat: coords.latitude,
      lon: coords.longitude,
      altM: convertAltitude(coords, origin),
      speedMps: convertMotionValue(coords.speed),
      courseDeg: convertMotionValue(coords.heading),
      accuracyM: coords.accuracy,
    };
  });
}
