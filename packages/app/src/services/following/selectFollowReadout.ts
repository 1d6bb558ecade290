import {
  computeFollowReading,
  type FollowDirection,
  type FollowReading,
  type FollowTarget,
} from "@slipface/shared/following";
import type { FollowProgress } from "../../db/followRepository";
import type { Services } from "../types";

export interface FollowReadout extends FollowReading {
  name: string;
  direction: FollowDirection;
  /** Where the arrow points: `returnPoint` beyond the threshold, otherwise `nextPoint`. */
  steeringTarget: FollowTarget | null;
  isOffTrack: boolean;
  isFinished: boolean;
}

/** A ride in progress has no name until it is saved. */
export function selectFollowName(
  { stores, t }: Services,
  { trackId, direction }: FollowProgress,
): string {
  const track = stores.tracks.getState().tracks.find(({ id }) => id === trackId);
  return track?.name ?? t(`following.draftName.${direction}`);
}

/** Returns what every surface shows while a track is followed, or null if none is. */
export function selectFollowReadout(services: Services): FollowReadout | null {
  const { session } = services.stores.following.getState();
  if (!session) return null;

  const { route, progress } = session;
  const { fix } = services.stores.location.getState();
  const reading = computeFollowReading(route, progress.state, fix);
  return {
    ...reading,
    name: selectFollowName(services, progress),
    direction: progress.direction,
    steeringTarget: reading.returnPoint ?? reading.nextPoint,
    isOffTrack: progress.state.offTrackAlert.isActive,
    isFinished: progress.state.finishedAtMs !== null,
  };
}
