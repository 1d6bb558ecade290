import type { GuidanceTarget } from "@slipface/shared/guidance";
import { followProgressDocument } from "../../db/followRepository";
import { guidanceDocument } from "../../db/guidanceRepository";
import { IDLE_GUIDANCE } from "../../stores/guidanceStore";
import { ensureNotificationPermission } from "../alerts";
import { commitChanges } from "../commitChanges";
import { loadFollowing } from "../following/loadFollowing";
import { ensureLocationAccess } from "../location/locationAccess";
import { syncLocationMode } from "../location/syncLocationMode";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { resolveDestination } from "./resolveDestination";

export function loadGuidance(services: Services): void {
  const { database, stores } = services;
  const guidance = guidanceDocument.read(database) ?? IDLE_GUIDANCE;
  stores.guidance.setState(guidance);
  // An app update can remove the place that guidance led to.
  if (guidance.target?.type !== "track" && !resolveDestination(services))
    stores.guidance.setState(IDLE_GUIDANCE);
  loadFollowing(services);
}

/** The target changes even if the write fails: a full disk must not keep a rider from camp. */
function changeTarget(services: Services, target: GuidanceTarget | null): Promise<void> {
  return services.enqueueTask(() => {
    const guidance = { ...IDLE_GUIDANCE, target };
    commitChanges(services, (transaction) => {
      guidanceDocument.write(transaction, guidance);
      followProgressDocument.write(transaction, null);
    });
    services.stores.guidance.setState(guidance);
    loadFollowing(services);
  });
}

/**
 * Starts guidance to `target`, replacing any other.
 * Returns false without location access, or for a track too short to follow.
 */
export async function startGuidance(services: Services, target: GuidanceTarget): Promise<boolean> {
  if (!(await ensureLocationAccess(services))) return false;
  await ensureNotificationPermission(services);
  await changeTarget(services, target);
  const isTaskRunning = await syncLocationMode(services);
  if (services.stores.guidance.getState().target === null) return false;
  if (!isTaskRunning) showToast(services, { message: services.t("guidance.foregroundOnly") });
  return true;
}

export async function stopGuidance(services: Services): Promise<void> {
  await changeTarget(services, null);
  await syncLocationMode(services);
}

/** Stops guidance only if it leads to the waypoint or track with id `refId`. */
export async function stopGuidanceTo(services: Services, refId: string): Promise<void> {
  const { target } = services.stores.guidance.getState();
  if (target && "refId" in target && target.refId === refId) await stopGuidance(services);
}
