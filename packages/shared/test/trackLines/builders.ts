import { offsetPosition } from "../../src/geo";
import type { TrackPoint } from "../../src/schemas";

export const ORIGIN = { lat: 32.95, lon: -115.1 };

export function buildPoint(
  eastM: number,
  northM: number,
  overrides: Partial<TrackPoint> = {},
): TrackPoint {
  const { lat, lon } = offsetPosition(ORIGIN, eastM, northM);
  return {
    lat,
    lon,
    t: null,
    altM: null,
    speedMps: null,
    accuracyM: null,
    segmentIndex: 0,
    ...overrides,
  };
}

/** A sine wave that runs east by 10 m a point, at one point a second. */
export function buildSineTrack(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) =>
    buildPoint(index * 10, 150 * Math.sin(index / 15), { t: index * 1000 }),
  );
}
