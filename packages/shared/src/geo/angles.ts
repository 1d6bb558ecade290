const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Maps any angle into [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`, in [-180, 180), clockwise positive. */
export function computeRotationDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** Rounds a bearing to an integer from 0 to 359. */
export function roundBearingDeg(bearingDeg: number): number {
  return normalizeDegrees(Math.round(bearingDeg));
}

/** Returns the nearest of the eight compass points. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  // Index 8 (337.5° and above) wraps to north.
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDeg) / 45)] ?? "N";
}
