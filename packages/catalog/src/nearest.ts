import type { LatLon } from "@slipface/shared/geo";
import { findActiveRelocation, PLACES } from "./places";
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
 * places that the listener would locate elsewhere: relocated ones, and those with a `positionNote`.
 */
export function findNearestLandmark(origin: LatLon, nowMs: number): Place {
  const landmarks = PLACES.filter(
    (place) => place.positionNote === undefined && !findActiveRelocation(place, nowMs),
  );
  return selectNearest(landmarks, origin, nowMs);
}

export function findNearestRangerStation(origin: LatLon, nowMs: number): Place {
  const stations = PLACES.filter((place) => place.category === "ranger");
  return selectNearest(stations, origin, nowMs);
}
