import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PermissionStatus } from "@slipface/app/src/services/devices";
import type { LocationAccess } from "@slipface/app/src/stores/locationStore";
import type { LatLon } from "@slipface/shared/geo";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type Mutate, type StoreApi } from "zustand/vanilla";
import { POSITION_PRESETS } from "./presets";

/** The simulated phone and its surroundings. */
export interface SimulatorState {
  position: LatLon;
  altM: number;
  headingDeg: number;
  speedMps: number;
  gps: "good" | "weak" | "lost";
  hasCompass: boolean;
  locationAccess: LocationAccess;
  backgroundLocation: PermissionStatus;
  notifications: PermissionStatus;
  /** What the rider answers in the next system permission dialog. */
  permissionAnswer: "granted" | "denied";
  isOnline: boolean;
  isLocked: boolean;
  /** False serves the fixed forecast; true calls the API that `npm run dev` starts. */
  usesLocalApi: boolean;
  fontScale: number;
  /** Simulated seconds per real second during a ride. */
  rideRate: number;
  /** How far the simulated clock is ahead of the real one. */
  clockOffsetMs: number;
  /** What the phone would have done, newest first: vibrations, notifications, lock-screen updates. */
  log: string[];
}

export type SimulatorStore = Mutate<StoreApi<SimulatorState>, [["zustand/persist", unknown]]>;

const INITIAL_STATE: SimulatorState = {
  position: POSITION_PRESETS["Open dunes"],
  altM: 100,
  headingDeg: 320,
  speedMps: 0,
  gps: "good",
  hasCompass: true,
  locationAccess: "undetermined",
  backgroundLocation: "undetermined",
  notifications: "undetermined",
  permissionAnswer: "granted",
  isOnline: true,
  isLocked: false,
  usesLocalApi: false,
  fontScale: 1,
  rideRate: 1,
  clockOffsetMs: 0,
  log: [],
};

export function createSimulatorStore(): SimulatorStore {
  return createStore<SimulatorState>()(
    persist(() => INITIAL_STATE, {
      name: "slipface.simulator",
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
