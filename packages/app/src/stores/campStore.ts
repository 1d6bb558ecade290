import type { Camp } from "@slipface/shared/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface CampState {
  camp: Camp | null;
  earlierCamps: Camp[];
}

export function createCampStore(): StoreApi<CampState> {
  return createStore<CampState>(() => ({ camp: null, earlierCamps: [] }));
}
