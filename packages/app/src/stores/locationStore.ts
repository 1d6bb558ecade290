import type { CompassReading, LocationFix } from "@slipface/shared/location";
import { createStore, type StoreApi } from "zustand/vanilla";

/** "approximate" is a grant without precise location; "disabled" means location is switched off. */
export type LocationAccess = "undetermined" | "granted" | "approximate" | "denied" | "disabled";

/** "foreground" is the position subscription; "background" is the task that also runs while locked. */
export type LocationMode = "off" | "foreground" | "background";

export interface LocationState {
  access: LocationAccess;
  mode: LocationMode;
  fix: LocationFix | null;
  lastCourseDeg: number | null;
  compass: CompassReading | null;
  compassSubscriberCount: number;
  /** True while the rider is being asked to fix `access` in the system settings. */
  isAccessPromptVisible: boolean;
  /** Set while an action waits for a good fix; `isAccepted` means the rider took the current one. */
  positionRequest: { startedAtMs: number; isAccepted: boolean } | null;
}

export function createLocationStore(): StoreApi<LocationState> {
  return createStore<LocationState>(() => ({
    access: "undetermined",
    mode: "off",
    fix: null,
    lastCourseDeg: null,
    compass: null,
    compassSubscriberCount: 0,
    isAccessPromptVisible: false,
    positionRequest: null,
  }));
}
