import type { Unsubscribe } from "../devices";
import type { Services } from "../types";

/** Holds a wake lock while guidance has a target. */
export function startWakeLockSync({ devices, stores }: Services): Unsubscribe {
  let releaseHeldLock: Unsubscribe | null = null;

  function releaseWakeLock(): void {
    releaseHeldLock?.();
    releaseHeldLock = null;
  }

  function syncWakeLock(): void {
    if (stores.guidance.getState().target === null) releaseWakeLock();
    else releaseHeldLock ??= devices.display.acquireWakeLock();
  }

  syncWakeLock();
  const unsubscribe = stores.guidance.subscribe(syncWakeLock);
  return () => {
    unsubscribe();
    releaseWakeLock();
  };
}
