import { getRecorderStatistics } from "@slipface/shared/recording";
import { trackNameSchema, type TrackPoint } from "@slipface/shared/schemas";
import type { AppDatabase } from "../../db/database";
import { rideDraftDocument } from "../../db/recordingRepository";
import {
  appendTrackPoints,
  deleteTrackPoints,
  listTrackPoints,
} from "../../db/trackPointRepository";
import { insertTrackRow } from "../../db/trackRepository";
import { IDLE_RECORDING } from "../../stores/recordingStore";
import { commitChanges } from "../commitChanges";
import { stopGuidanceTo } from "../guidance/guidanceService";
import { syncLocationMode } from "../location/syncLocationMode";
import { loadTracks } from "../tracks/loadTracks";
import type { Services } from "../types";
import { syncSignalWarning } from "./signalWarning";

/** Removes the draft in one transaction with `writeOutcome`. Returns false, and keeps the ride, on failure. */
function finishRide(
  services: Services,
  writeOutcome: (transaction: AppDatabase, trackDraftId: string) => void,
): Promise<boolean> {
  return services.enqueueTask(async () => {
    const { trackDraftId } = services.stores.recording.getState();
    if (trackDraftId === null) return false;
    const isCommitted = commitChanges(services, (transaction) => {
      writeOutcome(transaction, trackDraftId);
      rideDraftDocument.write(transaction, null);
    });
    if (!isCommitted) return false;

    loadTracks(services);
    services.stores.recording.setState(IDLE_RECORDING);
    await syncLocationMode(services);
    await syncSignalWarning(services);
    return true;
  });
}

function formatPointTime(point: TrackPoint | undefined): string | null {
  return typeof point?.t === "number" ? new Date(point.t).toISOString() : null;
}

/** Turns the draft into a track that spans its first to its last point, however much later it is saved. */
export function saveRecording(services: Services, name: string): Promise<boolean> {
  const trackName = trackNameSchema.parse(name);
  return finishRide(services, (transaction, id) => {
    const { recorder, unsavedPoints } = services.stores.recording.getState();
    appendTrackPoints(transaction, id, unsavedPoints);
    const points = listTrackPoints(transaction, id);
    insertTrackRow(transaction, {
      id,
      name: trackName,
      source: "phone",
      startedAt: formatPointTime(points[0]),
      endedAt: formatPointTime(points.at(-1)),
      ...getRecorderStatistics(recorder),
      points,
    });
  });
}

/** Also ends Back To Start, which continues after Save because the track keeps the draft's id. */
export async function discardRecording(services: Services): Promise<void> {
  const { trackDraftId } = services.stores.recording.getState();
  if (trackDraftId === null) return;
  if (await finishRide(services, deleteTrackPoints)) await stopGuidanceTo(services, trackDraftId);
}
