import type { WatchLink } from "../services/watch/watchLink";

/** There is no Wear OS app. */
export function createWatchLink(): WatchLink | null {
  return null;
}
