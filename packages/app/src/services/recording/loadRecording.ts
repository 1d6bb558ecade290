import type { Services } from "../types";

export function loadRecording({ stores }: Services): void {
  stores.recording.setState({ status: "idle" });
}
