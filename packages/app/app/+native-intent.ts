import { resolveActionRoute } from "../src/navigation/actionRoute";
import { resolveTrackFileRoute } from "../src/navigation/trackFileRoute";
import { resolveShareRoute } from "../src/services/sharing/resolveShareRoute";

/** Maps a URL from the system to a route. expo-router calls this function by name. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return (
    resolveShareRoute(path) ??
    resolveTrackFileRoute(path) ??
    resolveActionRoute(path, initial) ??
    path
  );
}
