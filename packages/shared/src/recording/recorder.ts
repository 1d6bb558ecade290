import { z } from "zod";
import type { TrackPoint, TrackStatistics } from "../schemas";
import { endSegment, filterFix, fixFilterStateSchema, INITIAL_FIX_FILTER_STATE } from "./fixFilter";
import type { RideFix, RidePoint } from "./ridePoint";
import {
  INITIAL_STATISTICS_STATE,
  statisticsStateSchema,
  summarizeStatistics,
  updateStatistics,
} from "./rideStatistics";

/** Stands in for the accuracy of an imported point that has none: a receiver under open sky. */
const DEFAULT_ACCURACY_M = 5;

export const recorderStateSchema = z.object({
  filter: fixFilterStateSchema,
  statistics: statisticsStateSchema,
});

/** JSON-serializable, and its size does not depend on the length of the ride. */
export type RecorderState = z.infer<typeof recorderStateSchema>;

export interface RecorderResult {
  state: RecorderState;
  /** The points to append to the track, in order. */
  points: RidePoint[];
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  filter: INITIAL_FIX_FILTER_STATE,
  statistics: INITIAL_STATISTICS_STATE,
};

/** Returns `state` itself when `fix` changes nothing. */
export function recordFix(state: RecorderState, fix: RideFix): RecorderResult {
  const { state: filter, points } = filterFix(state.filter, fix);
  if (filter === state.filter) return { state, points };
  const statistics = points.reduce(updateStatistics, state.statistics);
  return { state: { filter, statistics }, points };
}

export function recordFixes(
  initialState: RecorderState,
  fixes: readonly RideFix[],
): RecorderResult {
  let state = initialState;
  const points: RidePoint[] = [];
  for (const fix of fixes) {
    const result = recordFix(state, fix);
    state = result.state;
    points.push(...result.points);
  }
  return { state, points };
}

/** Ends the segment. Fixes are still checked while paused, so that none is recorded when repeated. */
export function pauseRecorder(state: RecorderState): RecorderState {
  return { ...state, filter: { ...endSegment(state.filter), isPaused: true } };
}

export function resumeRecorder(state: RecorderState): RecorderState {
  return { ...state, filter: { ...state.filter, rejectedFixes: [], isPaused: false } };
}

/** Marks `fix` as received without recording it, so that `recordFix` drops it as a repeat. */
export function skipFix(state: RecorderState, fix: RideFix): RecorderState {
  return { ...state, filter: { ...state.filter, lastAcceptedFix: fix } };
}

export function getLastAcceptedFix(state: RecorderState): RideFix | null {
  return state.filter.lastAcceptedFix;
}

export function getRecorderStatistics(state: RecorderState): TrackStatistics {
  return summarizeStatistics(state.statistics);
}

function hasDistinctTimes(points: readonly TrackPoint[]): boolean {
  const firstTimeMs = points.find(({ t }) => t !== null)?.t;
  return points.some(({ t }) => t !== null && t !== firstTimeMs);
}

/**
 * Replays an imported or watch track through the recorder, skipping points without a time.
 * Returns null unless `points` holds at least two different times.
 */
export function computeRideStatistics(points: readonly TrackPoint[]): TrackStatistics | null {
  if (!hasDistinctTimes(points)) return null;

  let state = INITIAL_RECORDER_STATE;
  let currentSegmentIndex = 0;
  for (const { t, lat, lon, altM, speedMps, accuracyM, segmentIndex } of points) {
    if (t === null) continue;
    if (segmentIndex !== currentSegmentIndex) {
      // The segments of a file may overlap in time, so each is filtered independently.
      state = { ...state, filter: { ...endSegment(state.filter), lastAcceptedFix: null } };
      currentSegmentIndex = segmentIndex;
    }
    const fix = { t, lat, lon, altM, speedMps, accuracyM: accuracyM ?? DEFAULT_ACCURACY_M };
    state = recordFix(state, fix).state;
  }
  return getRecorderStatistics(state);
}
