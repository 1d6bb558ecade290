import { computeRideStatistics } from "@slipface/shared/recording";
import type { Track } from "@slipface/shared/schemas";
import type { WatchCamp, WatchMessage, WatchRideMessage } from "@slipface/shared/watch";
import { insertTrack } from "../../db/trackRepository";
import { appendReceivedId, listReceivedIds } from "../../db/watchRepository";
import { formatDate } from "../../i18n/dates";
import { saveCamp } from "../camp/campService";
import { commitChanges } from "../commitChanges";
import { requestRoute } from "../routeRequests";
import { showToast } from "../toasts";
import { loadTracks } from "../tracks/loadTracks";
import type { Services } from "../types";

const EMPTY_STATISTICS = { distanceM: 0, movingTimeS: null, topSpeedMps: null, climbM: null };

function buildTrack({ id, points }: WatchRideMessage): Track {
  const startedAt = new Date(points[0]?.t ?? 0).toISOString();
  return {
    id,
    name: formatDate(startedAt),
    source: "watch",
    startedAt,
    endedAt: new Date(points.at(-1)?.t ?? 0).toISOString(),
    ...(computeRideStatistics(points) ?? EMPTY_STATISTICS),
    points,
  };
}

function storeReceipt(services: Services, messageId: string): boolean {
  return commitChanges(services, (transaction) => appendReceivedId(transaction, messageId));
}

function storeRide(services: Services, message: WatchRideMessage): boolean {
  const { t } = services;
  const track = buildTrack(message);
  const isCommitted = commitChanges(services, (transaction) => {
    insertTrack(transaction, track);
    appendReceivedId(transaction, track.id);
  });
  if (!isCommitted) return false;

  loadTracks(services);
  showToast(services, {
    message: t("watch.rideReceived"),
    action: {
      label: t("watch.viewRide"),
      onPress: () => requestRoute(services, `/track/${track.id}`),
    },
  });
  return true;
}

/** The latest camp wins. A tie goes to the phone, as it does on the watch. */
function mergeCamp(services: Services, { lat, lon, markedAtMs }: WatchCamp): boolean {
  const { camp } = services.stores.camp.getState();
  if (camp && Date.parse(camp.markedAt) >= markedAtMs) return true;
  if (!saveCamp(services, { lat, lon, markedAt: new Date(markedAtMs).toISOString() })) return false;
  showToast(services, { message: services.t("watch.campReceived") });
  return true;
}

/** Applies `message` unless it was received before. Returns false if a write failed. */
export function storeWatchMessage(services: Services, message: WatchMessage): boolean {
  const isDuplicate = listReceivedIds(services.database).includes(message.id);
  if (isDuplicate) return storeReceipt(services, message.id);
  if (message.type === "ride") return storeRide(services, message);
  return mergeCamp(services, message.camp) && storeReceipt(services, message.id);
}
