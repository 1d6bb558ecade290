import { computeOffset, type LatLon, type Offset } from "../geo";
import type { LocationFix } from "../location";
import type { FollowState } from "./followReducer";
import { getPositionAlongRoute, type FollowRoute } from "./followRoute";

const LOOKAHEAD_TIME_S = 8;
const MIN_LOOKAHEAD_M = 60;
const MAX_LOOKAHEAD_M = 250;

/** A point on the route, with its distance and bearing from the rider. */
export interface FollowTarget extends Offset {
  position: LatLon;
}

export interface FollowReading {
  completedM: number;
  /** Measured along the route; it excludes the way back to it. */
  remainingM: number;
  /** Lies ahead along the route, farther at speed. Null without a fix and after the finish. */
  nextPoint: FollowTarget | null;
  /** The nearest point of the whole route; null unless the rider is beyond the threshold. */
  returnPoint: FollowTarget | null;
  /** Whether the rider is on the straight line across a pause or a signal gap. */
  isOnGap: boolean;
}

function createTarget(fix: LocationFix, position: LatLon): FollowTarget {
  return { position, ...computeOffset(fix, position) };
}

function computeLookaheadM({ speedMps }: LocationFix): number {
  return Math.max(MIN_LOOKAHEAD_M, Math.min((speedMps ?? 0) * LOOKAHEAD_TIME_S, MAX_LOOKAHEAD_M));
}

function isInsideGap(route: FollowRoute, alongTrackM: number): boolean {
  return route.lines.some(
    ({ kind, positions: [start, end] }) =>
      kind === "gap" &&
      start &&
      end &&
      start.alongTrackM < alongTrackM &&
      alongTrackM < end.alongTrackM,
  );
}

/** Derives the figures that a rider sees from `state` and the latest fix. */
export function computeFollowReading(
  route: FollowRoute,
  state: FollowState,
  fix: LocationFix | null,
): FollowReading {
  const isFinished = state.finishedAtMs !== null;
  const completedM = isFinished ? route.lengthM : (state.progress?.alongTrackM ?? 0);
  const remainingM = route.lengthM - completedM;
  if (!fix || isFinished) {
    return { completedM, remainingM, nextPoint: null, returnPoint: null, isOnGap: false };
  }

  return {
    completedM,
    remainingM,
    nextPoint: createTarget(fix, getPositionAlongRoute(route, completedM + computeLookaheadM(fix))),
    returnPoint: state.returnPosition && createTarget(fix, state.returnPosition),
    isOnGap: !state.returnPosition && isInsideGap(route, completedM),
  };
}
