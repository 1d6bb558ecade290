import type { RideTimer } from "../../db/recordingRepository";
import type { RecordingState } from "../../stores/recordingStore";

/** Returns the time spent recording, without pauses. A backward clock step adds nothing. */
export function computeElapsedMs({ status, timer }: RecordingState, nowMs: number): number {
  const runningMs = status === "recording" ? Math.max(0, nowMs - timer.checkpointAtMs) : 0;
  return timer.elapsedMs + runningMs;
}

export function advanceTimer(state: RecordingState, nowMs: number): RideTimer {
  return { ...state.timer, checkpointAtMs: nowMs, elapsedMs: computeElapsedMs(state, nowMs) };
}
