import type { AppDatabase } from "../../db/database";
import { rideDraftDocument } from "../../db/recordingRepository";
import { appendTrackPoints } from "../../db/trackPointRepository";
import type { RecordingState } from "../../stores/recordingStore";
import type { FixUpdate } from "../location/fixUpdate";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";

/** Writes the unsaved points with the recorder state that accounts for them, so the two always agree. */
export function writeRideDraft(transaction: AppDatabase, state: RecordingState): void {
  const { status, trackDraftId, endReason, timer, recorder, unsavedPoints } = state;
  if (status === "idle" || trackDraftId === null) return;
  appendTrackPoints(transaction, trackDraftId, unsavedPoints);
  rideDraftDocument.write(transaction, { status, trackDraftId, endReason, timer, recorder });
}

/** After a failed write the ride continues in memory, and keeps its points for the next write. */
export function prepareDraftUpdate({ stores }: Services, state: RecordingState): FixUpdate {
  return {
    writeChanges: (transaction) => writeRideDraft(transaction, state),
    updateStores: (isCommitted) =>
      stores.recording.setState(isCommitted ? { ...state, unsavedPoints: [] } : state),
  };
}

export function commitRideDraft(services: Services, state: RecordingState): void {
  const { writeChanges, updateStores } = prepareDraftUpdate(services, state);
  updateStores(commitChanges(services, writeChanges));
}
