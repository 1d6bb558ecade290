import { SHARE_PATH } from "@slipface/shared/shareLinks";

const SHARE_URL_PATTERN = /^(?:https?:\/\/[^/?#]+\/|slipface:\/{2,3})s\/?(\?[^#]*)?(?:#.*)?$/;

/**
 * Returns the route of a share link with its query still encoded, or null for any other URL.
 * expo-router decodes a custom-scheme query before parsing it, which would cut a name at "&" or "#".
 */
export function resolveShareRoute(url: string): string | null {
  const match = SHARE_URL_PATTERN.exec(url);
  return match && SHARE_PATH + (match[1] ?? "");
}
