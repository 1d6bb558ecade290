import { createStore, type StoreApi } from "zustand/vanilla";

export interface RecordingState {
  status: "idle" | "recording" | "paused";
  trackDraftId: string | null;
}

export function createRecordingStore(): StoreApi<RecordingState> {
  return createStore<RecordingState>(() => ({ status: "idle", trackDraftId: null }));
}
