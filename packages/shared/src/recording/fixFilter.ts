// Decides which fixes become track points, and where a segment ends.
import { z } from "zod";
import { computeDistanceM } from "../geo";
import { isRedelivery, MAX_FIX_ACCURACY_M } from "../location";
import {
  computeElapsedS,
  createRidePoint,
  MIN_MOVING_SPEED_MPS,
  rideFixSchema,
  type RideFix,
  type RidePoint,
} from "./ridePoint";

export const MAX_TRAVEL_SPEED_MPS = 60;
/** This many consecutive rejected fixes that agree with each other start a new segment. */
const RECOVERY_FIX_COUNT = 3;
const MIN_DISPLACEMENT_M = 20;

export const fixFilterStateSchema = z.object({
  isPaused: z.boolean(),
  segmentIndex: z.int().nonnegative(),
  lastAcceptedFix: rideFixSchema.nullable(),
  rejectedFixes: z.array(rideFixSchema).max(RECOVERY_FIX_COUNT - 1),
  /** The fix from which displacement is measured: the segment's first fix, then its last point. */
  anchorFix: rideFixSchema.nullable(),
  /** A segment's first fix is stored together with its second point, so a bad one never is. */
  isAnchorStored: z.boolean(),
});

export type FixFilterState = z.infer<typeof fixFilterStateSchema>;

export interface FixFilterResult {
  state: FixFilterState;
  points: RidePoint[];
}

export const INITIAL_FIX_FILTER_STATE: FixFilterState = {
  isPaused: false,
  segmentIndex: 0,
  lastAcceptedFix: null,
  rejectedFixes: [],
  anchorFix: null,
  isAnchorStored: false,
};

function hasUsableAccuracy(fix: RideFix): boolean {
  return fix.accuracyM >= 0 && fix.accuracyM <= MAX_FIX_ACCURACY_M;
}

/** After a backward clock step the elapsed time is negative, so no position is reachable. */
function isReachable(previous: RideFix, fix: RideFix): boolean {
  const maxTravelM = MAX_TRAVEL_SPEED_MPS * computeElapsedS(previous, fix);
  return computeDistanceM(previous, fix) <= maxTravelM + previous.accuracyM + fix.accuracyM;
}

function hasMovingSpeed(fix: RideFix | null): boolean {
  return (fix?.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
}

function isDisplaced(anchorFix: RideFix, fix: RideFix): boolean {
  return computeDistanceM(anchorFix, fix) >= Math.max(MIN_DISPLACEMENT_M, 2 * fix.accuracyM);
}

/** Makes the next accepted fix the first of a new segment. */
export function endSegment(state: FixFilterState): FixFilterState {
  const segmentIndex = state.isAnchorStored ? state.segmentIndex + 1 : state.segmentIndex;
  return { ...state, segmentIndex, rejectedFixes: [], anchorFix: null, isAnchorStored: false };
}

function acceptFix(state: FixFilterState, fix: RideFix): FixFilterResult {
  const { anchorFix, segmentIndex } = state;
  const acceptedState = { ...state, lastAcceptedFix: fix, rejectedFixes: [] };
  if (state.isPaused) return { state: acceptedState, points: [] };
  if (anchorFix === null) return { state: { ...acceptedState, anchorFix: fix }, points: [] };

  const isMoving = hasMovingSpeed(state.lastAcceptedFix) && hasMovingSpeed(fix);
  if (!isMoving && !isDisplaced(anchorFix, fix)) return { state: acceptedState, points: [] };

  const point = createRidePoint(fix, segmentIndex);
  return {
    state: { ...acceptedState, anchorFix: fix, isAnchorStored: true },
    points: state.isAnchorStored ? [point] : [createRidePoint(anchorFix, segmentIndex), point],
  };
}

function startSegment(state: FixFilterState, fixes: readonly RideFix[]): FixFilterResult {
  return fixes.reduce<FixFilterResult>(
    (previous, fix) => {
      const result = acceptFix(previous.state, fix);
      return { state: result.state, points: [...previous.points, ...result.points] };
    },
    { state: endSegment(state), points: [] },
  );
}

function rejectFix(state: FixFilterState, fix: RideFix): FixFilterResult {
  const previous = state.rejectedFixes.at(-1);
  if (previous && isRedelivery(previous, fix)) return { state, points: [] };

  const rejectedFixes =
    previous && isReachable(previous, fix) ? [...state.rejectedFixes, fix] : [fix];
  return rejectedFixes.length < RECOVERY_FIX_COUNT
    ? { state: { ...state, rejectedFixes }, points: [] }
    : startSegment(state, rejectedFixes);
}

/** Returns the next state and the points to store, which may include fixes received earlier. */
export function filterFix(state: FixFilterState, fix: RideFix): FixFilterResult {
  const previous = state.lastAcceptedFix;
  if (!hasUsableAccuracy(fix)) return { state, points: [] };
  if (previous === null) return acceptFix(state, fix);
  if (isRedelivery(previous, fix)) return { state, points: [] };
  return isReachable(previous, fix) ? acceptFix(state, fix) : rejectFix(state, fix);
}
