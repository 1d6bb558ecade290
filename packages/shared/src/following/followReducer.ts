import { z } from "zod";
import { computeDistanceM } from "../geo";
import { ARRIVAL_RADIUS_M, ARRIVAL_TIMEOUT_MS } from "../guidance";
import { isRedelivery, MAX_FIX_ACCURACY_M, type LocationFix } from "../location";
import { latLonSchema } from "../schemas";
import type { FollowRoute } from "./followRoute";
import {
  INITIAL_OFF_TRACK_ALERT,
  offTrackAlertSchema,
  updateOffTrackAlert,
  type OffTrackEvent,
} from "./offTrackAlert";
import { progressSchema, reverseProgress, updateProgress, type Progress } from "./progress";
import { travelDirectionSchema, updateTravelDirection } from "./travelDirection";

/** A ride often ends with maneuvers around camp, which the rider need not repeat. */
const MAX_FINISH_REMAINING_M = 100;

export const followStateSchema = z.object({
  lastFixTimeMs: z.number().nullable(),
  travelDirection: travelDirectionSchema.nullable(),
  /** Null until the rider first comes within the threshold of the route. */
  progress: progressSchema.nullable(),
  /** The nearest point of the route, while the rider is beyond the threshold. */
  returnPosition: latLonSchema.nullable(),
  offTrackAlert: offTrackAlertSchema,
  /** Set by the first fix outside the finish, so that starting at the wrong end finishes nothing. */
  isFinishArmed: z.boolean(),
  finishedAtMs: z.number().nullable(),
});

/** JSON-serializable, and its size does not depend on the length of the track. */
export type FollowState = z.infer<typeof followStateSchema>;

export type FollowEvent = OffTrackEvent | "finished" | "timedOut";

export interface FollowResult {
  state: FollowState;
  events: FollowEvent[];
}

export const INITIAL_FOLLOW_STATE: FollowState = {
  lastFixTimeMs: null,
  travelDirection: null,
  progress: null,
  returnPosition: null,
  offTrackAlert: INITIAL_OFF_TRACK_ALERT,
  isFinishArmed: false,
  finishedAtMs: null,
};

/** An inaccurate fix counts only if its whole accuracy circle is on one side of the threshold. */
function isInconclusive(fix: LocationFix, crossTrackM: number, offTrackM: number): boolean {
  return fix.accuracyM > MAX_FIX_ACCURACY_M && fix.accuracyM > Math.abs(crossTrackM - offTrackM);
}

function hasReachedFinish(route: FollowRoute, { alongTrackM, position }: Progress): boolean {
  // The second limit keeps a very short loop from finishing at its start.
  const maxRemainingM = Math.min(MAX_FINISH_REMAINING_M, route.lengthM / 2);
  return (
    route.lengthM - alongTrackM <= maxRemainingM &&
    computeDistanceM(position, route.end) <= ARRIVAL_RADIUS_M
  );
}

/** The follow reducer. It returns the same `state` object when it ignores `fix`. */
export function reduceFollowing(
  route: FollowRoute,
  state: FollowState,
  fix: LocationFix,
  offTrackM: number,
): FollowResult {
  if (state.finishedAtMs !== null) {
    return { state, events: fix.t - state.finishedAtMs >= ARRIVAL_TIMEOUT_MS ? ["timedOut"] : [] };
  }
  const isRepeated = state.lastFixTimeMs !== null && isRedelivery({ t: state.lastFixTimeMs }, fix);
  if (isRepeated) return { state, events: [] };

  const position = { lat: fix.lat, lon: fix.lon };
  const nearestPosition = route.spatialIndex.findNearestPoint(position);
  const crossTrackM = computeDistanceM(position, nearestPosition);
  if (isInconclusive(fix, crossTrackM, offTrackM)) return { state, events: [] };

  const travelDirection = updateTravelDirection(state.travelDirection, position);
  const rider = { position, travelBearingDeg: travelDirection.bearingDeg };
  const progress = updateProgress(route, state.progress, rider, offTrackM);
  const { alert, events } = updateOffTrackAlert(state.offTrackAlert, fix.t, crossTrackM, offTrackM);
  const isAtFinish = progress !== null && hasReachedFinish(route, progress);
  const isFinished = isAtFinish && state.isFinishArmed;
  return {
    state: {
      lastFixTimeMs: fix.t,
      travelDirection,
      progress,
      returnPosition: crossTrackM > offTrackM ? nearestPosition : null,
      offTrackAlert: alert,
      isFinishArmed: !isAtFinish,
      finishedAtMs: isFinished ? fix.t : null,
    },
    events: isFinished ? [...events, "finished"] : events,
  };
}

/** Converts `state` on `route` for the route of the opposite direction. */
export function reverseFollowState(route: FollowRoute, state: FollowState): FollowState {
  return {
    ...state,
    // The last fix may be applied again, to match it against the reversed route.
    lastFixTimeMs: null,
    progress: state.progress && reverseProgress(route, state.progress),
    isFinishArmed: false,
    finishedAtMs: null,
  };
}
