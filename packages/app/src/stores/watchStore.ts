import type { WatchMessageError } from "@slipface/shared/watch";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface UnreadableMessage {
  id: string;
  error: WatchMessageError;
}

export interface WatchState {
  /** Excludes those that the rider has dismissed. */
  unreadableMessages: UnreadableMessage[];
}

export function createWatchStore(): StoreApi<WatchState> {
  return createStore<WatchState>(() => ({ unreadableMessages: [] }));
}
