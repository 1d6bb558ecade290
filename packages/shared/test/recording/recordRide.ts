import {
  getRecorderStatistics,
  INITIAL_RECORDER_STATE,
  recordFixes,
  type RideFix,
  type RidePoint,
} from "../../src/recording";
import type { TrackStatistics } from "../../src/schemas";

/** Records `fixes` from the initial state. */
export function recordRide(fixes: readonly RideFix[]): TrackStatistics & { points: RidePoint[] } {
  const { state, points } = recordFixes(INITIAL_RECORDER_STATE, fixes);
  return { ...getRecorderStatistics(state), points };
}

export function expectWithinPercent(
  actual: number | undefined,
  expected: number,
  tolerancePercent: number,
): void {
  expect(actual).toBeGreaterThanOrEqual(expected * (1 - tolerancePercent / 100));
  expect(actual).toBeLessThanOrEqual(expected * (1 + tolerancePercent / 100));
}
