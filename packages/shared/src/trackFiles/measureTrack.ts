import { computeDistanceM } from "../geo";
import { computeRideStatistics } from "../recording";
import type { TrackPoint } from "../schemas";
import type { TrackMeasurements } from "./types";

/** Below this, the timed points are only a part of the line and would understate its length. */
const MIN_TIMED_POINT_RATIO = 0.9;

/** Sums the distances between consecutive points of each segment, with no filtering. */
export function computeRawDistanceM(points: readonly TrackPoint[]): number {
  let distanceM = 0;
  let previous: TrackPoint | undefined;
  for (const point of points) {
    if (previous?.segmentIndex === point.segmentIndex)
      distanceM += computeDistanceM(previous, point);
    previous = point;
  }
  return distanceM;
}

/** Measures an imported track by the recorder's rules; a line without times gets only a distance. */
export function measureTrack(points: readonly TrackPoint[]): TrackMeasurements {
  const timesMs = points.map(({ t }) => t).filter((t) => t !== null);
  const isTimed = timesMs.length >= MIN_TIMED_POINT_RATIO * points.length;
  const statistics = isTimed ? computeRideStatistics(points) : null;
  const startMs = timesMs[0];
  const endMs = timesMs.at(-1);
  if (statistics === null || startMs === undefined || endMs === undefined) {
    return {
      startedAt: null,
      endedAt: null,
      distanceM: computeRawDistanceM(points),
      movingTimeS: null,
      topSpeedMps: null,
      climbM: null,
    };
  }
  return {
    ...statistics,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    climbM: points.some(({ altM }) => altM !== null) ? statistics.climbM : null,
  };
}
