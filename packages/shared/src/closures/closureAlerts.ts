import { z } from "zod";
import { MAX_FIX_ACCURACY_M, type LocationFix } from "../location";
import type { AreaIndex } from "./areaIndex";
import { isInsideRings, isNearEdge, type EdgeIndex } from "./edgeIndex";
import type { ClosureArea } from "./types";

const CLOSURE_ALERT_DEBOUNCE_MS = 60_000;
/** GPS drift alone carries a parked rider this far across an edge. */
const EDGE_HYSTERESIS_M = 30;
/** After this long without a fix the rider may have been anywhere, so being inside is a new entry. */
const VISIT_EXPIRY_MS = 600_000;

/** The state of one closure since its last alert. */
const closureVisitSchema = z.object({
  alertedAtMs: z.number(),
  updatedAtMs: z.number(),
  isInside: z.boolean(),
  hasExited: z.boolean(),
  hasClearedEdge: z.boolean(),
});

/** Visits by closure id. A closure without a visit alerts on the first fix inside it. */
export const closureAlertStateSchema = z.record(z.string(), closureVisitSchema);

type ClosureVisit = z.infer<typeof closureVisitSchema>;
export type ClosureAlertState = z.infer<typeof closureAlertStateSchema>;

export interface ClosureEntryEvent {
  closure: ClosureArea;
}

/** An inaccurate fix changes the side only if its accuracy circle clears the edge. */
function resolveIsInside(rings: EdgeIndex, fix: LocationFix, wasInside: boolean): boolean {
  const isInside = isInsideRings(rings, fix);
  if (isInside === wasInside || fix.accuracyM <= MAX_FIX_ACCURACY_M) return isInside;
  return isNearEdge(rings, fix, fix.accuracyM) ? wasInside : isInside;
}

/** Absolute differences keep a backward clock step from suppressing alerts. */
function isVisitExpired(visit: ClosureVisit, timeMs: number): boolean {
  return Math.abs(timeMs - visit.updatedAtMs) > VISIT_EXPIRY_MS;
}

export function removeExpiredVisits(state: ClosureAlertState, nowMs: number): ClosureAlertState {
  return Object.fromEntries(
    Object.entries(state).filter(([, visit]) => !isVisitExpired(visit, nowMs)),
  );
}

/** Advances a visit. Null means that the visit is over and the closure may alert again. */
function advanceVisit(
  rings: EdgeIndex,
  visit: ClosureVisit,
  fix: LocationFix,
  isInside: boolean,
): ClosureVisit | null {
  if (isVisitExpired(visit, fix.t)) return null;
  const isDebounced = Math.abs(fix.t - visit.alertedAtMs) < CLOSURE_ALERT_DEBOUNCE_MS;

  const isClearOfEdge = !isNearEdge(rings, fix, Math.max(EDGE_HYSTERESIS_M, fix.accuracyM));
  const hasExited = visit.hasExited || !isInside;
  const hasClearedEdge = visit.hasClearedEdge || (hasExited && isClearOfEdge);
  if (hasClearedEdge && !isDebounced) return null;
  return { ...visit, updatedAtMs: fix.t, isInside, hasExited, hasClearedEdge };
}

export function reduceClosureAlerts(
  area: AreaIndex,
  previousState: ClosureAlertState,
  fix: LocationFix,
): { state: ClosureAlertState; events: ClosureEntryEvent[] } {
  const state: ClosureAlertState = {};
  const events: ClosureEntryEvent[] = [];
  for (const { feature: closure, edges } of area.closures) {
    const previousVisit = previousState[closure.id];
    const isInside = resolveIsInside(edges, fix, previousVisit?.isInside ?? false);
    const visit = previousVisit && advanceVisit(edges, previousVisit, fix, isInside);
    if (visit) {
      state[closure.id] = visit;
    } else if (isInside) {
      state[closure.id] = {
        alertedAtMs: fix.t,
        updatedAtMs: fix.t,
        isInside,
        hasExited: false,
        hasClearedEdge: false,
      };
      events.push({ closure });
    }
  }
  return { state, events };
}
