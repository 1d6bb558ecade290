import { reduceFollowing, type FollowEvent } from "@slipface/shared/following";
import type { LocationFix } from "@slipface/shared/location";
import { followProgressDocument } from "../../db/followRepository";
import { guidanceDocument } from "../../db/guidanceRepository";
import { IDLE_GUIDANCE } from "../../stores/guidanceStore";
import type { FixUpdate } from "../location/fixUpdate";
import { syncLocationMode } from "../location/syncLocationMode";
import type { Services } from "../types";
import { buildFollowAlerts, cancelOffTrackNotification } from "./followAlerts";

function prepareTimeoutUpdate(services: Services): FixUpdate {
  return {
    writeChanges(transaction) {
      guidanceDocument.write(transaction, IDLE_GUIDANCE);
      followProgressDocument.write(transaction, null);
    },
    updateStores() {
      services.stores.guidance.setState(IDLE_GUIDANCE);
      services.stores.following.setState({ session: null });
    },
    runEffects: () => syncLocationMode(services),
  };
}

export function prepareFollowingUpdate(
  services: Services,
  fixes: readonly LocationFix[],
): FixUpdate | null {
  const { stores } = services;
  const { session } = stores.following.getState();
  const lastFix = fixes.at(-1);
  if (!session || !lastFix) return null;

  const { offTrackM } = stores.settings.getState();
  let { state } = session.progress;
  const events: FollowEvent[] = [];
  for (const fix of fixes) {
    const result = reduceFollowing(session.route, state, fix, offTrackM);
    state = result.state;
    events.push(...result.events);
  }
  if (events.includes("timedOut")) return prepareTimeoutUpdate(services);
  if (state === session.progress.state) return null;

  const progress = { ...session.progress, state };
  return {
    writeChanges: (transaction) => followProgressDocument.write(transaction, progress),
    updateStores: () => stores.following.setState({ session: { ...session, progress } }),
    alerts: buildFollowAlerts(services, progress, events, lastFix),
    async runEffects() {
      const hasReturned = events.includes("backOnTrack") && !progress.state.offTrackAlert.isActive;
      if (hasReturned) await cancelOffTrackNotification(services);
    },
  };
}
