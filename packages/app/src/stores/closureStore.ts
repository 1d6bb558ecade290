import type { ClosureAlertState } from "@slipface/shared/closures";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface ClosureState {
  visits: ClosureAlertState;
}

export function createClosureStore(): StoreApi<ClosureState> {
  return createStore<ClosureState>(() => ({ visits: {} }));
}
