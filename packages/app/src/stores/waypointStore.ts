import type { Waypoint } from "@slipface/shared/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface WaypointState {
  waypoints: Waypoint[];
}

export function createWaypointStore(): StoreApi<WaypointState> {
  return createStore<WaypointState>(() => ({ waypoints: [] }));
}
