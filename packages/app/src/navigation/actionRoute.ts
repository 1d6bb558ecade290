import { CONFIRMATION_PATH, parseWidgetLink } from "../services/externalActions/actionLinks";

const ACTION_URL_PATTERN = /^slipface:\/{2,3}action\/([a-z-]+)\/?(?:\?([^#]*))?(?:#.*)?$/;

/** expo-router stays on the current screen when it is given an empty route. */
const CURRENT_ROUTE = "";

/** Returns the route that confirms an action link, or null for any other URL. */
export function resolveActionRoute(url: string, isInitial: boolean): string | null {
  // The action source receives a widget link too, and handleExternalAction checks its token.
  if (parseWidgetLink(url)) return isInitial ? "/" : CURRENT_ROUTE;

  const [, name, query] = ACTION_URL_PATTERN.exec(url) ?? [];
  if (!name) return null;
  return `${CONFIRMATION_PATH}?name=${name}${query ? `&${query}` : ""}`;
}
