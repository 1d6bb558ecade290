import type { Waypoint } from "@slipface/shared/schemas";
import { requestPosition } from "../location/requestPosition";
import { requestRoute } from "../routeRequests";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { createWaypoint, getDefaultWaypointFields } from "./waypointService";

/** Saves a waypoint with a default name at the rider's position, waiting for a good fix if necessary. */
export async function dropWaypoint(services: Services): Promise<Waypoint | null> {
  const { t } = services;
  const fix = await requestPosition(services);
  const waypoint = fix && createWaypoint(services, fix, getDefaultWaypointFields(services));
  if (!waypoint) return null;

  showToast(services, {
    message: t("waypoints.saved", { name: waypoint.name }),
    action: {
      label: t("common.edit"),
      onPress: () => requestRoute(services, `/waypoint/${waypoint.id}?edit=1`),
    },
  });
  return waypoint;
}
