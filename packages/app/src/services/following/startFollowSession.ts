import { reduceFollowing, type FollowState } from "@slipface/shared/following";
import { isFixMarkable } from "@slipface/shared/location";
import { followProgressDocument } from "../../db/followRepository";
import { guidanceDocument } from "../../db/guidanceRepository";
import type { FollowSession } from "../../stores/followingStore";
import { IDLE_GUIDANCE, type GuidanceState } from "../../stores/guidanceStore";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";

function applyCurrentFix(
  { devices, stores }: Services,
  { route, progress }: FollowSession,
): FollowState {
  const { fix } = stores.location.getState();
  if (!fix || !isFixMarkable(fix, devices.clock.getNowMs())) return progress.state;
  return reduceFollowing(route, progress.state, fix, stores.settings.getState().offTrackM).state;
}

/**
 * Matches the current fix, so that the first readout is already right, and stores the session with
 * its guidance target. The session starts even if the write fails.
 */
export function startFollowSession(services: Services, session: FollowSession): void {
  const progress = { ...session.progress, state: applyCurrentFix(services, session) };
  const guidance: GuidanceState = {
    ...IDLE_GUIDANCE,
    target: { type: "track", refId: progress.trackId, direction: progress.direction },
  };
  commitChanges(services, (transaction) => {
    guidanceDocument.write(transaction, guidance);
    followProgressDocument.write(transaction, progress);
  });
  services.stores.guidance.setState(guidance);
  services.stores.following.setState({ session: { ...session, progress } });
}
