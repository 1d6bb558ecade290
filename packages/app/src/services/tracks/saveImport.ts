import type { Track, Waypoint } from "@slipface/shared/schemas";
import type { FileWaypoint, TrackFile } from "@slipface/shared/trackFiles";
import { insertTrack } from "../../db/trackRepository";
import { upsertWaypoint } from "../../db/waypointRepository";
import type { ImportPhase } from "../../stores/trackStore";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";
import { generateDefaultNames, loadWaypoints } from "../waypoints/waypointService";
import { loadTracks } from "./loadTracks";
import { removeDuplicateTracks, removeDuplicateWaypoints } from "./removeDuplicates";

/** A parsed file whose tracks have been named and measured. */
export type MeasuredFile = Omit<TrackFile, "tracks"> & { tracks: Track[] };

function buildWaypoints(services: Services, waypoints: FileWaypoint[]): Waypoint[] {
  const { devices } = services;
  const importedAt = new Date(devices.clock.getNowMs()).toISOString();
  const defaultNames = generateDefaultNames(services);
  return waypoints.map((waypoint) => ({
    ...waypoint,
    id: devices.createUuid(),
    name: waypoint.name ?? defaultNames.next().value,
    createdAt: waypoint.createdAt ?? importedAt,
    updatedAt: importedAt,
  }));
}

/** Stores whatever is not yet saved in one transaction, and returns the import's final phase. */
export function saveImport(
  services: Services,
  { tracks, waypoints, ...counts }: MeasuredFile,
): ImportPhase {
  const newTracks = removeDuplicateTracks(services, tracks);
  const newWaypoints = buildWaypoints(services, removeDuplicateWaypoints(services, waypoints));

  const isCommitted = commitChanges(services, (transaction) => {
    for (const track of newTracks) insertTrack(transaction, track);
    for (const waypoint of newWaypoints) upsertWaypoint(transaction, waypoint);
  });
  if (!isCommitted) return { status: "failed", failure: { code: "storage", lineNumber: null } };

  loadTracks(services);
  loadWaypoints(services);
  return {
    status: "completed",
    summary: {
      ...counts,
      addedTrackIds: newTracks.map(({ id }) => id),
      addedWaypointCount: newWaypoints.length,
      duplicateTrackCount: tracks.length - newTracks.length,
      duplicateWaypointCount: waypoints.length - newWaypoints.length,
    },
  };
}
