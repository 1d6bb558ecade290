import type { RecordingState } from "../../stores/recordingStore";

/** Tests whether the recording needs the location task: it runs through Pause, and ends at Stop. */
export function isRideInProgress({ status, endReason }: RecordingState): boolean {
  return status !== "idle" && endReason === null;
}
