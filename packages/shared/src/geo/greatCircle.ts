import { normalizeDegrees, RADIANS_PER_DEGREE } from "./angles";
import type { LatLon } from "./types";

export const EARTH_RADIUS_M = 6_371_000;

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinHalfLat * sinHalfLat + cosProduct * sinHalfLon * sinHalfLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial great-circle bearing in [0, 360), by the forward azimuth formula. */
export function computeBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatRad = from.lat * RADIANS_PER_DEGREE;
  const toLatRad = to.lat * RADIANS_PER_DEGREE;
  const deltaLonRad = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLonRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLonRad);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The distance and direction from one position to another. */
export interface Offset {
  distanceM: number;
  bearingDeg: number;
}

export function computeOffset(from: LatLon, to: LatLon): Offset {
  return { distanceM: computeDistanceM(from, to), bearingDeg: computeBearingDeg(from, to) };
}
