import { findPlace, getPlacePosition, isPositionApproximate } from "@slipface/catalog";
import type { LatLon } from "@slipface/shared/geo";
import type { Services } from "../types";

/** The end of the straight line that guidance points along. */
export interface Destination extends LatLon {
  name: string;
  isApproximate: boolean;
}

function createDestination(name: string, { lat, lon }: LatLon, isApproximate = false): Destination {
  return { name, lat, lon, isApproximate };
}

/** Looks up the current target. Null when there is none, it no longer exists, or it is a track. */
export function resolveDestination({ devices, stores, t }: Services): Destination | null {
  const { target } = stores.guidance.getState();
  switch (target?.type) {
    case "camp": {
      const { camp } = stores.camp.getState();
      return camp && createDestination(t("camp.name"), camp);
    }
    case "place": {
      const place = findPlace(target.refId);
      if (!place) return null;
      return createDestination(
        place.name,
        getPlacePosition(place, devices.clock.getNowMs()),
        isPositionApproximate(place),
      );
    }
    case "waypoint": {
      const waypoint = stores.waypoints.getState().waypoints.find(({ id }) => id === target.refId);
      return waypoint ? createDestination(waypoint.name, waypoint) : null;
    }
    case "spot":
      return createDestination(target.name, target);
    default:
      return null;
  }
}
