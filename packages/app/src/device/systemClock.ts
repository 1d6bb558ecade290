import type { Clock } from "../services/devices";

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(onTimeout, delayMs) {
    const timerId = setTimeout(onTimeout, delayMs);
    return () => clearTimeout(timerId);
  },
};
