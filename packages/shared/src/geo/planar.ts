// Equirectangular approximations, for geometry that spans tens of kilometers at most.
import { RADIANS_PER_DEGREE } from "./angles";
import { EARTH_RADIUS_M } from "./greatCircle";
import type { LatLon, LonLatPair } from "./types";

export const METERS_PER_DEGREE_LAT = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export interface SegmentProjection {
  /** Position of the nearest point on the segment: 0 at its start, 1 at its end. */
  fraction: number;
  distanceM: number;
}

export function computeMetersPerDegreeLon(lat: number): number {
  return METERS_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function convertToLatLon([lon, lat]: LonLatPair): LatLon {
  return { lat, lon };
}

/** Returns the position `eastM` east and `northM` north of `origin`. */
export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE_LAT,
    lon: origin.lon + eastM / computeMetersPerDegreeLon(origin.lat),
  };
}

/** Returns the position at `fraction` of the segment from `start` to `end`. */
export function interpolatePosition(start: LatLon, end: LatLon, fraction: number): LatLon {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: start.lon + (end.lon - start.lon) * fraction,
  };
}

/** Finds the point nearest to `position` on the segment from `start` to `end`. */
export function projectOntoSegment(
  position: LatLon,
  start: LatLon,
  end: LatLon,
): SegmentProjection {
  const metersPerDegreeLon = computeMetersPerDegreeLon(position.lat);
  const segmentEastM = (end.lon - start.lon) * metersPerDegreeLon;
  const segmentNorthM = (end.lat - start.lat) * METERS_PER_DEGREE_LAT;
  const eastM = (position.lon - start.lon) * metersPerDegreeLon;
  const northM = (position.lat - start.lat) * METERS_PER_DEGREE_LAT;
  const squaredLength = segmentEastM * segmentEastM + segmentNorthM * segmentNorthM;
  const dotProduct = eastM * segmentEastM + northM * segmentNorthM;
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
  return {
    fraction,
    distanceM: Math.hypot(eastM - fraction * segmentEastM, northM - fraction * segmentNorthM),
  };
}

/**
 * Returns the fraction of the segment `from`-`to` at which it meets the segment `start`-`end`,
 * or null if they are disjoint or parallel.
 */
export function findIntersectionFraction(
  from: LatLon,
  to: LatLon,
  start: LatLon,
  end: LatLon,
): number | null {
  const firstLon = to.lon - from.lon;
  const firstLat = to.lat - from.lat;
  const secondLon = end.lon - start.lon;
  const secondLat = end.lat - start.lat;
  const determinant = firstLon * secondLat - firstLat * secondLon;
  if (determinant === 0) return null;

  const offsetLon = start.lon - from.lon;
  const offsetLat = start.lat - from.lat;
  const secondFraction = (offsetLon * firstLat - offsetLat * firstLon) / determinant;
  if (secondFraction < 0 || secondFraction > 1) return null;
  const firstFraction = (offsetLon * secondLat - offsetLat * secondLon) / determinant;
  return firstFraction >= 0 && firstFraction <= 1 ? firstFraction : null;
}
