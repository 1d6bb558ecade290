import type { LatLon } from "@slipface/shared/geo";
import {
  DEFAULT_WAYPOINT_COLOR,
  MAX_WAYPOINT_NAME_LENGTH,
  MAX_WAYPOINT_NOTE_LENGTH,
  truncateText,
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

/** Yields the numbered names that are not in use, starting after the count of names. */
export function* generateDefaultNames({ stores, t }: Services): Generator<string, never> {
  const usedNames = new Set(stores.waypoints.getState().waypoints.map(({ name }) => name));
  for (let number = usedNames.size + 1; ; number += 1) {
    const name = t("waypoints.defaultName", { number });
    if (!usedNames.has(name)) yield name;
  }
}

/** Returns valid fields for a new waypoint. A `suggestedName` that is too long is truncated and copied to the note. */
export function getDefaultWaypointFields(services: Services, suggestedName = ""): WaypointFields {
  const fullName = suggestedName.trim() || generateDefaultNames(services).next().value;
  const name = truncateText(fullName, MAX_WAYPOINT_NAME_LENGTH);
  const note = name === fullName ? "" : truncateText(fullName, MAX_WAYPOINT_NOTE_LENGTH);
  return { name, note, color: DEFAULT_WAYPOINT_COLOR };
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
