import { z } from "zod";
import { STALE_FIX_AGE_MS } from "../location";
import type { TrackStatistics } from "../schemas";
import { endSegment, filterFix, fixFilterStateSchema, INITIAL_FIX_FILTER_STATE } from "./fixFilter";
import type { RideFix, RidePoint } from "./ridePoint";
import {
  INITIAL_STATISTICS_STATE,
  statisticsStateSchema,
  summarizeStatistics,
  updateStatistics,
} from "./rideStatistics";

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

/**
 * The first fix after the location task starts can be the system's cached position, from long
 * before `taskStartMs`. This marks such a fix as received, so that `recordFix` drops it as a repeat.
 */
export function skipCachedFix(
  state: RecorderState,
  fix: RideFix,
  taskStartMs: number,
): RecorderState {
  const { anchorFix, lastAcceptedFix } = state.filter;
  // Only a first fix is tested: with a clock ahead of GPS time, every fix looks stale.
  const isFirstFix =
    anchorFix === null && fix.t - (lastAcceptedFix?.t ?? -Infinity) > STALE_FIX_AGE_MS;
  const isCached = isFirstFix && taskStartMs - fix.t > STALE_FIX_AGE_MS;
  return isCached ? { ...state, filter: { ...state.filter, lastAcceptedFix: fix } } : state;
}

export function getLastAcceptedFix(state: RecorderState): RideFix | null {
  return state.filter.lastAcceptedFix;
}

export function getRecorderStatistics(state: RecorderState): TrackStatistics {
  return summarizeStatistics(state.statistics);
}
