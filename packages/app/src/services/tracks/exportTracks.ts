import type { TrackSummary } from "@slipface/shared/schemas";
import { serializeGpx, type FileTrack, type GpxContent } from "@slipface/shared/trackFiles";
import { listTrackPoints } from "../../db/trackPointRepository";
import { formatDate } from "../../i18n/dates";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { sanitizeBaseName } from "./fileNames";

/** Reads each track's points only when the writer reaches it. */
function* readFileTracks(
  { database }: Services,
  tracks: readonly TrackSummary[],
): Generator<FileTrack> {
  for (const track of tracks) {
    yield { name: track.name, points: listTrackPoints(database, track.id), measurements: track };
  }
}

async function shareGpx(services: Services, title: string, content: GpxContent): Promise<void> {
  const { devices, t } = services;
  const fileName = `${sanitizeBaseName(title) || t("common.appName")}.gpx`;
  try {
    await devices.files.shareGpxFile(fileName, serializeGpx(content));
  } catch {
    showToast(services, { message: t("tracks.export.failed") });
  }
}

/** Shares one track as GPX. A failure shows a toast. */
export function exportTrack(services: Services, track: TrackSummary): Promise<void> {
  return shareGpx(services, track.name, {
    waypoints: [],
    tracks: readFileTracks(services, [track]),
  });
}

/** Shares every track and waypoint as one GPX file. A failure, or having nothing to export, shows a toast. */
export async function exportEverything(services: Services): Promise<void> {
  const { devices, stores, t } = services;
  const { tracks } = stores.tracks.getState();
  const { waypoints } = stores.waypoints.getState();
  if (tracks.length === 0 && waypoints.length === 0) {
    showToast(services, { message: t("tracks.export.empty") });
    return;
  }
  const title = t("tracks.export.fileTitle", { date: formatDate(devices.clock.getNowMs()) });
  await shareGpx(services, title, { waypoints, tracks: readFileTracks(services, tracks) });
}
