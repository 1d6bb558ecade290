import { computeDistanceM, type LatLon } from "../geo";
import { MAX_FIX_ACCURACY_M, type LocationFix } from "../location";

export const ARRIVAL_RADIUS_M = 30;
const DEPARTURE_RADIUS_M = 75;
/** Guidance ends after this long at the destination, so that the GPS does not run all night at camp. */
export const ARRIVAL_TIMEOUT_MS = 120_000;

export interface ArrivalState {
  arrivedAtMs: number | null;
}

export type ArrivalEvent = "arrived" | "timedOut";

export function reduceArrival(
  destination: LatLon,
  state: ArrivalState,
  fix: LocationFix,
): { state: ArrivalState; events: ArrivalEvent[] } {
  const distanceM = computeDistanceM(fix, destination);
  if (state.arrivedAtMs === null) {
    const hasArrived = distanceM <= ARRIVAL_RADIUS_M && fix.accuracyM <= MAX_FIX_ACCURACY_M;
    return hasArrived
      ? { state: { arrivedAtMs: fix.t }, events: ["arrived"] }
      : { state, events: [] };
  }
  if (distanceM > Math.max(DEPARTURE_RADIUS_M, fix.accuracyM)) {
    return { state: { arrivedAtMs: null }, events: [] };
  }
  return { state, events: fix.t - state.arrivedAtMs >= ARRIVAL_TIMEOUT_MS ? ["timedOut"] : [] };
}
