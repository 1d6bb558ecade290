import { useEffect } from "react";
import { useServices } from "./useServices";

/** Keeps the screen on while `isEnabled`. */
export function useWakeLock(isEnabled: boolean): void {
  const { display } = useServices().devices;
  useEffect(() => (isEnabled ? display.acquireWakeLock() : undefined), [display, isEnabled]);
}
