import type { RecordingState } from "../../stores/recordingStore";

/** Tests whether the recording needs the location task. */
export function isRideInProgress({ status }: RecordingState): boolean {
  return status !== "idle";
}
