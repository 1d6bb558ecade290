import { buildFollowRoute, reverseFollowState } from "@slipface/shared/following";
import type { Services } from "../types";
import { listFollowPoints } from "./listFollowPoints";
import { startFollowSession } from "./startFollowSession";

/** Turns the followed track around, so that the part already completed remains. */
export function reverseFollowing(services: Services): Promise<void> {
  return services.enqueueTask(() => {
    const { session } = services.stores.following.getState();
    if (!session) return;

    const { progress } = session;
    const direction = progress.direction === "forward" ? "reverse" : "forward";
    const points = listFollowPoints(services, progress.trackId);
    const route = buildFollowRoute(points.slice(0, progress.pointCount), direction);
    // The track was deleted while this task waited; the task that stops guidance is queued.
    if (!route) return;

    const state = reverseFollowState(session.route, progress.state);
    startFollowSession(services, { route, progress: { ...progress, direction, state } });
  });
}
