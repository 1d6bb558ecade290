import type { ArrivalState, GuidanceTarget } from "@slipface/shared/guidance";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface GuidanceState extends ArrivalState {
  target: GuidanceTarget | null;
}

export const IDLE_GUIDANCE: GuidanceState = { target: null, arrivedAtMs: null };

export function createGuidanceStore(): StoreApi<GuidanceState> {
  return createStore<GuidanceState>(() => IDLE_GUIDANCE);
}
