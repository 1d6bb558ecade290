import { isFileUri } from "../services/tracks/fileNames";

/** Returns the route that offers to import a file from "Open in", or null if `url` is not a file. */
export function resolveTrackFileRoute(url: string): string | null {
  // expo-router decodes a parameter twice, and a content URI is readable only with its escapes intact.
  return isFileUri(url) ? `/import?uri=${encodeURIComponent(encodeURIComponent(url))}` : null;
}
