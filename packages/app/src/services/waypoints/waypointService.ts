import type { LatLon } from "@slipface/shared/geo";
import { waypointFieldsSchema, type Waypoint, type WaypointFields } from "@slipface/shared/schemas";
import { deleteWaypointRow, listWaypoints, upsertWaypoint } from "../../db/waypointRepository";
import { commitChanges } from "../commitChanges";
import { stopGuidanceTo } from "../guidance/guidanceService";
import type { Services } from "../types";

export function loadWaypoints({ database, stores }: Services): void {
  stores.waypoints.setState({ waypoints: listWaypoints(database) });
}

/** Returns the fields of a new waypoint, named with the first free number after the waypoint count. */
export function getDefaultWaypointFields({ stores, t }: Services): WaypointFields {
  const names = new Set(stores.waypoints.getState().waypoints.map(({ name }) => name));
  let number = names.size + 1;
  while (names.has(t("waypoints.defaultName", { number }))) number += 1;
  return { name: t("waypoints.defaultName", { number }), note: "", color: "orange" };
}

/** Returns the new waypoint, or null if it could not be stored. */
export function createWaypoint(
  services: Services,
  { lat, lon }: LatLon,
  fields: WaypointFields,
): Waypoint | null {
  const { devices, stores } = services;
  const createdAt = new Date(devices.clock.getNowMs()).toISOString();
  const waypoint = {
    ...waypointFieldsSchema.parse(fields),
    id: devices.createUuid(),
    lat,
    lon,
    createdAt,
    updatedAt: createdAt,
  };
  if (!commitChanges(services, (transaction) => upsertWaypoint(transaction, waypoint))) return null;
  stores.waypoints.setState(({ waypoints }) => ({ waypoints: [waypoint, ...waypoints] }));
  return waypoint;
}

export function updateWaypoint(
  services: Services,
  original: Waypoint,
  fields: WaypointFields,
): boolean {
  const updatedAt = new Date(services.devices.clock.getNowMs()).toISOString();
  const updated = { ...original, ...waypointFieldsSchema.parse(fields), updatedAt };
  if (!commitChanges(services, (transaction) => upsertWaypoint(transaction, updated))) return false;
  services.stores.waypoints.setState(({ waypoints }) => ({
    waypoints: waypoints.map((waypoint) => (waypoint.id === updated.id ? updated : waypoint)),
  }));
  return true;
}

export function deleteWaypoint(services: Services, waypointId: string): boolean {
  if (!commitChanges(services, (transaction) => deleteWaypointRow(transaction, waypointId)))
    return false;
  services.stores.waypoints.setState(({ waypoints }) => ({
    waypoints: waypoints.filter(({ id }) => id !== waypointId),
  }));
  void stopGuidanceTo(services, waypointId);
  return true;
}
