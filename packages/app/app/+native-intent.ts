import { resolveTrackFileRoute } from "../src/navigation/trackFileRoute";
import { resolveShareRoute } from "../src/services/sharing/resolveShareRoute";

/** Maps a URL from the system to a route. expo-router calls this function by name. */
export function redirectSystemPath({ path }: { path: string }): string {
  return resolveShareRoute(path) ?? resolveTrackFileRoute(path) ?? path;
}
