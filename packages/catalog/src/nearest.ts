import type { LatLon } from "@slipface/shared/geo";
import { findActiveRelocation, isPositionApproximate, PLACES } from "./places";
import { sortPlacesByDistance } from "./sorting";
import type { Place } from "./types";

function selectNearest(places: readonly Place[], origin: LatLon, nowMs: number): Place {
  const [nearestPlace] = sortPlacesByDistance(places, origin, nowMs);
  if (!nearestPlace) throw new Error("places must contain at least one place, received 0");
  return nearestPlace;
}

/** Returns the `placeCount` places nearest to `origin`, nearest first. */
export function findNearestPlaces(origin: LatLon, nowMs: number, placeCount: number): Place[] {
  return sortPlacesByDistance(PLACES, origin, nowMs).slice(0, placeCount);
}

/**
 * Returns the reference point for describing `origin` to a rescuer ("0.4 mi NE of ..."). It skips
 * approximate and relocated places, which the listener would locate elsewhere.
 */
export function findNearestLandmark(origin: LatLon, nowMs: number): Place {
  const landmarks = PLACES.filter(
    (place) => !isPositionApproximate(place) && !findActiveRelocation(place, nowMs),
  );
  return selectNearest(landmarks, origin, nowMs);
}

export function findNearestRangerStation(origin: LatLon, nowMs: number): Place {
  const stations = PLACES.filter((place) => place.category === "ranger");
  return selectNearest(stations, origin, nowMs);
}
