import { computeDistanceM } from "../geo";
import type { TrackPoint, TrackStatistics } from "../schemas";
import { endSegment, MAX_TRAVEL_SPEED_MPS } from "./fixFilter";
import { getRecorderStatistics, INITIAL_RECORDER_STATE, recordFix } from "./recorder";
import { computeElapsedS, type RidePoint } from "./ridePoint";

/** Stands in for the accuracy of an imported point that has none: a receiver under open sky. */
const DEFAULT_ACCURACY_M = 5;

function selectTimedPoints(points: readonly TrackPoint[]): RidePoint[] {
  return points.flatMap((point) =>
    point.t === null
      ? []
      : { ...point, t: point.t, accuracyM: point.accuracyM ?? DEFAULT_ACCURACY_M },
  );
}

/** Route planners write constant or invented times, and a reversed track has descending ones. */
function hasPlausibleTimes(points: readonly RidePoint[]): boolean {
  let stepCount = 0;
  let reachableStepCount = 0;
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || previous.t === point.t) return;
    stepCount += 1;
    const maxTravelM = MAX_TRAVEL_SPEED_MPS * computeElapsedS(previous, point);
    if (computeDistanceM(previous, point) <= maxTravelM) reachableStepCount += 1;
  });
  return reachableStepCount > stepCount / 2;
}

/**
 * Replays an imported or watch track through the recorder, skipping points without a time.
 * Returns null unless the times of `points` are those of a ride.
 */
export function computeRideStatistics(points: readonly TrackPoint[]): TrackStatistics | null {
  const timedPoints = selectTimedPoints(points);
  if (!hasPlausibleTimes(timedPoints)) return null;

  let state = INITIAL_RECORDER_STATE;
  let segmentIndex = 0;
  for (const point of timedPoints) {
    if (point.segmentIndex !== segmentIndex) {
      // The segments of a file may overlap in time, so each is filtered independently.
      state = { ...state, filter: { ...endSegment(state.filter), lastAcceptedFix: null } };
      segmentIndex = point.segmentIndex;
    }
    state = recordFix(state, point).state;
  }
  return getRecorderStatistics(state);
}
