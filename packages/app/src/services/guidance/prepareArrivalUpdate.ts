import { reduceArrival, type ArrivalEvent, type ArrivalState } from "@slipface/shared/guidance";
import type { LocationFix } from "@slipface/shared/location";
import { guidanceDocument } from "../../db/guidanceRepository";
import { IDLE_GUIDANCE } from "../../stores/guidanceStore";
import type { FixUpdate } from "../location/fixUpdate";
import { syncLocationMode } from "../location/syncLocationMode";
import type { Services } from "../types";
import { resolveDestination } from "./resolveDestination";

export function prepareArrivalUpdate(
  services: Services,
  fixes: readonly LocationFix[],
): FixUpdate | null {
  const { stores, t } = services;
  const destination = resolveDestination(services);
  if (!destination) return null;

  const { target, arrivedAtMs } = stores.guidance.getState();
  let arrival: ArrivalState = { arrivedAtMs };
  const events: ArrivalEvent[] = [];
  for (const fix of fixes) {
    const result = reduceArrival(destination, arrival, fix);
    arrival = result.state;
    events.push(...result.events);
  }
  const hasTimedOut = events.includes("timedOut");
  if (arrival.arrivedAtMs === arrivedAtMs && !hasTimedOut) return null;

  const guidance = hasTimedOut ? IDLE_GUIDANCE : { target, ...arrival };
  return {
    writeChanges: (transaction) => guidanceDocument.write(transaction, guidance),
    updateStores: () => stores.guidance.setState(guidance),
    alerts: events.includes("arrived")
      ? [{ id: "arrival", title: t("guidance.arrived"), body: destination.name }]
      : [],
    runEffects: () => syncLocationMode(services),
  };
}
