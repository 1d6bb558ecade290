import { normalizeSearchText, sortByKey, sortByName } from "@slipface/catalog";
import { computeDistanceM, type LatLon } from "@slipface/shared/geo";
import type { Waypoint } from "@slipface/shared/schemas";

export const WAYPOINT_ORDERS = ["newest", "nearest", "name"] as const;

export type WaypointOrder = (typeof WAYPOINT_ORDERS)[number];

/** `waypoints` must be newest first. Without an `origin`, "nearest" sorts by name. */
export function sortWaypoints(
  waypoints: readonly Waypoint[],
  order: WaypointOrder,
  origin: LatLon | null,
): readonly Waypoint[] {
  if (order === "newest") return waypoints;
  if (order === "name" || !origin) return sortByName(waypoints);
  return sortByKey(waypoints, (waypoint) => computeDistanceM(origin, waypoint));
}

/** Keeps the waypoints whose name or note contains every word of `query`, ignoring their spacing. */
export function filterWaypoints(
  waypoints: readonly Waypoint[],
  query: string,
): readonly Waypoint[] {
  const queryWords = normalizeSearchText(query).match(/\S+/g);
  if (!queryWords) return waypoints;
  return waypoints.filter(({ name, note }) => {
    const searchText = normalizeSearchText(`${name}\n${note}`).replaceAll(" ", "");
    return queryWords.every((word) => searchText.includes(word));
  });
}
