import { MAX_WAYPOINT_NAME_LENGTH } from "@slipface/shared/schemas";
import type { SharedSpot } from "@slipface/shared/shareLinks";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { createWaypoint, getDefaultWaypointFields } from "../waypoints/waypointService";

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** A name that is too long for a waypoint is shortened, and kept whole in the note. */
export function saveSpotAsWaypoint(services: Services, spot: SharedSpot): void {
  const name = spot.name
    .slice(0, MAX_WAYPOINT_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, "");
  const note = name === spot.name ? "" : spot.name;
  const waypoint = createWaypoint(services, spot, {
    ...getDefaultWaypointFields(services),
    name,
    note,
  });
  if (waypoint)
    showToast(services, { message: services.t("waypoints.saved", { name: waypoint.name }) });
}
