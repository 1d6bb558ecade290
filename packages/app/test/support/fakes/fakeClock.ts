export function createFakeClock(startTimeMs) {
  let nowMs = startTimeMs;
  const timers = new Set();

  return {
    getNowMs: () => nowMs,
    startTimer(onTimeout, delayMs) {
      const timer = { onTimeout, dueAtMs: nowMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Jumps ahead, then fires each timer that has become due, once. */
    advanceTime(durationMs) {
      nowMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= nowMs && timers.delete(timer)) timer.onTimeout();
      }
    },
    clearTimers: () => timers.clear(),
  };
}
