import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface SessionState {
  isActive: boolean;
  /** The clock, sampled once a second while the app is active. */
  nowMs: number;
  /** The error message of the last write, or null if it succeeded. */
  writeError: string | null;
  /** A toast that the interface has yet to show. */
  pendingToast: Toast | null;
  /** A route that the interface has yet to open. */
  pendingRoute: string | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isActive: false,
    nowMs: 0,
    writeError: null,
    pendingToast: null,
    pendingRoute: null,
  }));
}
