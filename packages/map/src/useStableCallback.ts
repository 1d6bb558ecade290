import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function with a constant identity that calls the latest `callback`, if there is one. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: ((...callArguments: Arguments) => void) | undefined,
): (...callArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments: Arguments) => callbackRef.current?.(...callArguments), []);
}
