import { EMPTY_LIVE_LINE, extendLiveLine, pauseRecorder } from "@slipface/shared/recording";
import { MINUTE_MS } from "@slipface/shared/units";
import { rideDraftDocument } from "../../db/recordingRepository";
import { listTrackPoints } from "../../db/trackPointRepository";
import type { Services } from "../types";
import { isRideInProgress } from "./isRideInProgress";
import { commitRideDraft } from "./rideDraft";

/** After a longer outage the ride may be over, and resuming automatically could record the drive home. */
const MAX_UNATTENDED_OUTAGE_MS = 30 * MINUTE_MS;

/** Restores the ride that the previous process left, if any. */
export function loadRecording(services: Services): void {
  const { database, devices, stores } = services;
  const draft = rideDraftDocument.read(database);
  if (!draft) return;

  const liveLine = extendLiveLine(EMPTY_LIVE_LINE, listTrackPoints(database, draft.trackDraftId));
  stores.recording.setState({ ...draft, liveLine });

  const state = stores.recording.getState();
  const outageMs = devices.clock.getNowMs() - draft.timer.checkpointAtMs;
  if (isRideInProgress(state) && outageMs > MAX_UNATTENDED_OUTAGE_MS) {
    commitRideDraft(services, {
      ...state,
      status: "paused",
      endReason: "interrupted",
      recorder: pauseRecorder(state.recorder),
    });
  }
}
