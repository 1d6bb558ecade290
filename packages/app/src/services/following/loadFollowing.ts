import {
  buildFollowRoute,
  INITIAL_FOLLOW_STATE,
  type FollowDirection,
} from "@slipface/shared/following";
import { followProgressDocument } from "../../db/followRepository";
import { guidanceDocument } from "../../db/guidanceRepository";
import { IDLE_GUIDANCE } from "../../stores/guidanceStore";
import { commitChanges } from "../commitChanges";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { cancelOffTrackNotification } from "./followAlerts";
import { listFollowPoints } from "./listFollowPoints";
import { startFollowSession } from "./startFollowSession";

/** Ends guidance to a track without a route, and says why unless the track no longer exists. */
function rejectTrack(services: Services, trackId: string): void {
  const { stores, t } = services;
  commitChanges(services, (transaction) => guidanceDocument.write(transaction, IDLE_GUIDANCE));
  stores.guidance.setState(IDLE_GUIDANCE);
  stores.following.setState({ session: null });

  if (stores.recording.getState().trackDraftId === trackId) {
    showToast(services, { message: t("following.draftTooShort") });
  } else if (stores.tracks.getState().tracks.some(({ id }) => id === trackId)) {
    showToast(services, { message: t("following.tooShort") });
  }
}

function loadSession(services: Services, trackId: string, direction: FollowDirection): void {
  const { database, stores } = services;
  const savedProgress = followProgressDocument.read(database);
  // After a failed write, the document can still belong to an earlier target.
  const canResume = savedProgress?.trackId === trackId && savedProgress.direction === direction;
  const points = listFollowPoints(services, trackId);
  const progress = canResume
    ? savedProgress
    : { trackId, direction, pointCount: points.length, state: INITIAL_FOLLOW_STATE };
  const route = buildFollowRoute(points.slice(0, progress.pointCount), direction);

  if (!route) rejectTrack(services, trackId);
  else if (canResume) stores.following.setState({ session: { route, progress } });
  else startFollowSession(services, { route, progress });
}

/** Starts, resumes or ends following, to match the guidance target. */
export function loadFollowing(services: Services): void {
  const { stores } = services;
  if (stores.following.getState().session?.progress.state.offTrackAlert.isActive) {
    void cancelOffTrackNotification(services);
  }
  const { target } = stores.guidance.getState();
  if (target?.type === "track") loadSession(services, target.refId, target.direction);
  else stores.following.setState({ session: null });
}
