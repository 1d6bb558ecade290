import type { FollowRoute } from "@slipface/shared/following";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { FollowProgress } from "../db/followRepository";

export interface FollowSession {
  route: FollowRoute;
  progress: FollowProgress;
}

export interface FollowingState {
  session: FollowSession | null;
}

export function createFollowingStore(): StoreApi<FollowingState> {
  return createStore<FollowingState>(() => ({ session: null }));
}
