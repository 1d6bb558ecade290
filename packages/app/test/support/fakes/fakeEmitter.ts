export function createFakeEmitter() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent(value) {
      for (const listener of listeners) listener(value);
    },
  };
}
