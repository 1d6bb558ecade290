import { offsetPosition, type LatLon } from "@slipface/shared/geo";
import type { TrackPoint } from "@slipface/shared/schemas";

const STRAIGHT_DURATION_S = 900;

interface SampleRideOptions {
  start: LatLon;
  startTimeMs: number;
  durationS: number;
  /** The overall direction, in radians clockwise from north. */
  directionRad: number;
}

/** Generates a winding ride at one point a second. Its altitudes are made up and ignore the terrain. */
export function generateSampleRide({
  start,
  startTimeMs,
  durationS,
  directionRad,
}: SampleRideOptions): TrackPoint[] {
  const points: TrackPoint[] = [];
  let position = start;
  for (let second = 0; second <= durationS; second += 1) {
    const speedMps = 11 + 5 * Math.sin(second / 23) + 2 * Math.sin(second / 7);
    const altM = 105 + 22 * Math.sin(second / 47) + 9 * Math.sin(second / 11 + directionRad);
    points.push({
      ...position,
      t: startTimeMs + second * 1000,
      altM,
      speedMps,
      accuracyM: 4,
      segmentIndex: 0,
    });

    // The steady turn keeps a long ride within a few kilometers of its start.
    const courseRad =
      directionRad +
      Math.max(0, second - STRAIGHT_DURATION_S) / 300 +
      0.9 * Math.sin(second / 16) +
      0.6 * Math.sin(second / 95 + directionRad);
    position = offsetPosition(
      position,
      speedMps * Math.sin(courseRad),
      speedMps * Math.cos(courseRad),
    );
  }
  return points;
}
