import type { LatLon } from "@slipface/shared/geo";
import {
  MAX_WAYPOINT_NAME_LENGTH,
  MAX_WAYPOINT_NOTE_LENGTH,
  waypointFieldsSchema,
  type Waypoint,
  type WaypointFields,
} from "@slipface/shared/schemas";
import { deleteWaypointRow, listWaypoints, upsertWaypoint } from "../../db/waypointRepository";
import { commitChanges } from "../commitChanges";
import { stopGuidanceTo } from "../guidance/guidanceService";
import type { Services } from "../types";

export function loadWaypoints({ database, stores }: Services): void {
  stores.waypoints.setState({ waypoints: listWaypoints(database) });
}

/** Uses the first free number after the count of names. */
function buildNumberedName({ stores, t }: Services): string {
  const names = new Set(stores.waypoints.getState().waypoints.map(({ name }) => name));
  let number = names.size + 1;
  while (names.has(t("waypoints.defaultName", { number }))) number += 1;
  return t("waypoints.defaultName", { number });
}

/** Counts code points, as the schema does, so that it never splits a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

/** Returns valid fields for a new waypoint. A `suggestedName` that is too long is truncated and copied to the note. */
export function getDefaultWaypointFields(services: Services, suggestedName = ""): WaypointFields {
  const fullName = suggestedName.trim() || buildNumberedName(services);
  const name = truncateText(fullName, MAX_WAYPOINT_NAME_LENGTH);
  const note = name === fullName ? "" : truncateText(fullName, MAX_WAYPOINT_NOTE_LENGTH);
  return { name, note, color: "orange" };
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
