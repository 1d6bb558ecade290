import { computeOffset, type LatLon } from "@slipface/shared/geo";
import type { FollowEvent } from "@slipface/shared/following";
import type { FollowProgress } from "../../db/followRepository";
import { createFormatter } from "../../i18n/createFormatter";
import type { RiderAlert } from "../devices";
import type { Services } from "../types";
import { selectFollowName } from "./selectFollowReadout";

const OFF_TRACK_ALERT_ID = "offTrack";

/** Builds the alert for a batch's `events`. An excursion that ended within the batch gets none. */
export function buildFollowAlerts(
  services: Services,
  progress: FollowProgress,
  events: readonly FollowEvent[],
  position: LatLon,
): RiderAlert[] {
  const { stores, t } = services;
  if (events.includes("finished")) {
    const title = t(`following.finished.${progress.direction}`);
    return [{ id: "arrival", title, body: selectFollowName(services, progress) }];
  }

  const { returnPosition } = progress.state;
  if (!events.includes("offTrack") || !returnPosition) return [];
  const { formatDirection, formatDistance } = createFormatter(t, stores.settings.getState().units);
  const { distanceM, bearingDeg } = computeOffset(position, returnPosition);
  const body = t("following.offTrackMessage", {
    distance: formatDistance(distanceM).text,
    direction: formatDirection(bearingDeg),
  });
  return [{ id: OFF_TRACK_ALERT_ID, title: t("following.offTrack"), body }];
}

/** Never rejects: an outdated notification that stays is no reason to fail the caller. */
export async function cancelOffTrackNotification({ devices }: Services): Promise<void> {
  await Promise.allSettled([devices.alertNotifier.cancelNotification(OFF_TRACK_ALERT_ID)]);
}
