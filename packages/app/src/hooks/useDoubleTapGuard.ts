import { useRef } from "react";
import { useServices } from "./useServices";

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** Returns a function that runs a press's action, unless the press is the second of a double tap. */
export function useDoubleTapGuard(): (runAction: () => unknown) => void {
  const { clock } = useServices().devices;
  const pressedAtMsRef = useRef(-Infinity);
  return (runAction) => {
    const nowMs = clock.getNowMs();
    if (Math.abs(nowMs - pressedAtMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    pressedAtMsRef.current = nowMs;
    runAction();
  };
}
