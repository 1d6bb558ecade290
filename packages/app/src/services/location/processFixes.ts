import { getReliableCourseDeg, type LocationFix } from "@slipface/shared/location";
import { deliverAlert } from "../alerts";
import { prepareClosureUpdate } from "../closures/closureAlertService";
import { commitChanges } from "../commitChanges";
import { prepareFollowingUpdate } from "../following/prepareFollowingUpdate";
import { prepareArrivalUpdate } from "../guidance/prepareArrivalUpdate";
import { prepareRecordingUpdate } from "../recording/prepareRecordingUpdate";
import { syncSurfaces } from "../surfaces/surfaceService";
import type { Services } from "../types";

/** A fix dated further ahead of the clock than this must not block the correctly dated ones after it. */
const MAX_CLOCK_SKEW_MS = 10_000;

/** Drops repeated and out-of-order fixes, since the system's deliveries overlap. */
function selectNewFixes(
  { devices, stores }: Services,
  fixes: readonly LocationFix[],
): LocationFix[] {
  const maxPlausibleTimeMs = devices.clock.getNowMs() + MAX_CLOCK_SKEW_MS;
  let latestTimeMs = stores.location.getState().fix?.t ?? -Infinity;
  const newFixes: LocationFix[] = [];
  for (const fix of fixes) {
    if (fix.t <= latestTimeMs && latestTimeMs <= maxPlausibleTimeMs) continue;
    newFixes.push(fix);
    latestTimeMs = fix.t;
  }
  return newFixes;
}

function publishPosition({ stores }: Services, fixes: readonly LocationFix[]): void {
  const fix = fixes.at(-1);
  if (!fix) return;
  const courseDeg = fixes.map(getReliableCourseDeg).findLast((value) => value !== null);
  stores.location.setState(({ lastCourseDeg }) => ({
    fix,
    lastCourseDeg: courseDeg ?? lastCourseDeg,
  }));
}

/**
 * The one path of every fix: reducers, one transaction, stores, alerts, surfaces. It resolves only when
 * all of that is done, because a headless runtime may be destroyed right after.
 */
export async function processFixes(
  services: Services,
  fixes: readonly LocationFix[],
): Promise<void> {
  await applyFixes(services, fixes);
  await syncSurfaces(services);
}

function applyFixes(services: Services, fixes: readonly LocationFix[]): Promise<void> {
  return services.enqueueTask(async () => {
    const newFixes = selectNewFixes(services, fixes);
    const updates = [
      // The recorder has its own ordering rules, which persist across a restart.
      prepareRecordingUpdate(services, fixes),
      prepareClosureUpdate(services, newFixes),
      prepareArrivalUpdate(services, newFixes),
      prepareFollowingUpdate(services, newFixes),
    ].filter((update) => update !== null);

    if (updates.length > 0) {
      const isCommitted = commitChanges(services, (transaction) => {
        for (const update of updates) update.writeChanges(transaction);
      });
      for (const update of updates) update.updateStores(isCommitted);
    }
    publishPosition(services, newFixes);

    // A refused notification must stop neither the other alerts nor the next batch.
    await Promise.allSettled([
      ...updates.flatMap(({ alerts = [] }) => alerts).map((alert) => deliverAlert(services, alert)),
      ...updates.map(async ({ runEffects }) => runEffects?.()),
    ]);
  });
}
