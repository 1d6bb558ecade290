import { AppState } from "react-native";

/**
 * Calls `onTimeout` once the app has stayed in the foreground for `timeoutMs`. Returns a function
 * that cancels the timeout.
 */
export function startForegroundTimeout(onTimeout: () => void, timeoutMs: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(status: typeof AppState.currentState): void {
    clearTimeout(timer);
    if (status !== "background") timer = setTimeout(onTimeout, timeoutMs);
  }

  restartTimer(AppState.currentState);
  const subscription = AppState.addEventListener("change", restartTimer);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
