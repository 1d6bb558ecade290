import {
  EMPTY_LIVE_LINE,
  INITIAL_RECORDER_STATE,
  type LiveLine,
  type RecorderState,
  type RidePoint,
} from "@slipface/shared/recording";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { RideTimer } from "../db/recordingRepository";

export interface RecordingState {
  status: "idle" | "recording" | "paused";
  trackDraftId: string | null;
  /** Set while a paused ride waits for the rider to save, discard or continue it. */
  endReason: "stopped" | "interrupted" | null;
  timer: RideTimer;
  recorder: RecorderState;

  // The fields below are not persisted.
  liveLine: LiveLine;
  /** Points whose write failed. The next write retries them. */
  unsavedPoints: readonly RidePoint[];
  signalWarningScheduledAtMs: number | null;
  dialog: "backgroundLocation" | "startRefused" | null;
  areNotificationsDenied: boolean;
}

export const IDLE_RECORDING: Omit<RecordingState, "areNotificationsDenied"> = {
  status: "idle",
  trackDraftId: null,
  endReason: null,
  timer: { startedAtMs: 0, checkpointAtMs: 0, elapsedMs: 0 },
  recorder: INITIAL_RECORDER_STATE,
  liveLine: EMPTY_LIVE_LINE,
  unsavedPoints: [],
  signalWarningScheduledAtMs: null,
  dialog: null,
};

export function createRecordingStore(): StoreApi<RecordingState> {
  return createStore<RecordingState>(() => ({ ...IDLE_RECORDING, areNotificationsDenied: false }));
}
