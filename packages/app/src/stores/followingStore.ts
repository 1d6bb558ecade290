import { createStore, type StoreApi } from "zustand/vanilla";

export interface FollowingState {
  route: null;
}

export function createFollowingStore(): StoreApi<FollowingState> {
  return createStore<FollowingState>(() => ({ route: null }));
}
