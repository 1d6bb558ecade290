import type { TrackSummary } from "@slipface/shared/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface TrackState {
  tracks: TrackSummary[];
}

export function createTrackStore(): StoreApi<TrackState> {
  return createStore<TrackState>(() => ({ tracks: [] }));
}
