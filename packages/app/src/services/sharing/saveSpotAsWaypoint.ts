import type { SharedSpot } from "@slipface/shared/shareLinks";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { createWaypoint, getDefaultWaypointFields } from "../waypoints/waypointService";

export function saveSpotAsWaypoint(services: Services, spot: SharedSpot): void {
  const waypoint = createWaypoint(services, spot, getDefaultWaypointFields(services, spot.name));
  if (waypoint)
    showToast(services, { message: services.t("waypoints.saved", { name: waypoint.name }) });
}
