import { computeBearingDeg, computeDistanceM, type LatLon } from "../geo";
import type { LocationFix } from "../location";
import type { FollowState } from "./followReducer";
import { getPositionAlongRoute, type FollowRoute } from "./followRoute";

const LOOKAHEAD_TIME_S = 8;
const MIN_LOOKAHEAD_M = 60;
const MAX_LOOKAHEAD_M = 250;

/** A point on the route, with its distance and bearing from the rider. */
export interface FollowTarget {
  position: LatLon;
  distanceM: number;
  bearingDeg: number;
}

export interface FollowReading {
  completedM: number;
  /** Measured along the route; it excludes the way back to it. */
  remainingM: number;
  /** Lies ahead along the route, farther at speed. Null without a fix and after the finish. */
  nextPoint: FollowTarget | null;
  /** The nearest point of the whole route; null unless the rider is beyond the threshold. */
  returnPoint: FollowTarget | null;
}

function createTarget(fix: LocationFix, position: LatLon): FollowTarget {
  return {
    position,
    distanceM: computeDistanceM(fix, position),
    bearingDeg: computeBearingDeg(fix, position),
  };
}

function computeLookaheadM({ speedMps }: LocationFix): number {
  return Math.max(MIN_LOOKAHEAD_M, Math.min((speedMps ?? 0) * LOOKAHEAD_TIME_S, MAX_LOOKAHEAD_M));
}

/** Derives the figures that a rider sees from `state` and the latest fix. */
export function computeFollowReading(
  route: FollowRoute,
  state: FollowState,
  fix: LocationFix | null,
): FollowReading {
  const completedM = state.isFinished ? route.lengthM : (state.progress?.alongTrackM ?? 0);
  const remainingM = route.lengthM - completedM;
  if (!fix || state.isFinished) {
    return { completedM, remainingM, nextPoint: null, returnPoint: null };
  }

  return {
    completedM,
    remainingM,
    nextPoint: createTarget(fix, getPositionAlongRoute(route, completedM + computeLookaheadM(fix))),
    returnPoint: state.returnPosition && createTarget(fix, state.returnPosition),
  };
}
