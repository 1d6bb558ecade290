import type { Track, Waypoint } from "@slipface/shared/schemas";
import type { FileWaypoint, TrackFile } from "@slipface/shared/trackFiles";
import { appendTrackPoints } from "../../db/trackPointRepository";
import { insertTrackRow } from "../../db/trackRepository";
import { upsertWaypoint } from "../../db/waypointRepository";
import type { ImportPhase } from "../../stores/trackStore";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";
import { loadWaypoints } from "../waypoints/waypointService";
import { loadTracks } from "./loadTracks";
import { removeDuplicateTracks, removeDuplicateWaypoints } from "./removeDuplicates";

/** A parsed file whose tracks have been named and measured. */
export type MeasuredFile = Omit<TrackFile, "tracks"> & { tracks: Track[] };

function buildWaypoints({ devices, stores, t }: Services, waypoints: FileWaypoint[]): Waypoint[] {
  const importedAt = new Date(devices.clock.getNowMs()).toISOString();
  const firstNumber = stores.waypoints.getState().waypoints.length + 1;
  return waypoints.map((waypoint, index) => ({
    ...waypoint,
    id: devices.createUuid(),
    name: waypoint.name ?? t("waypoints.defaultName", { number: firstNumber + index }),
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
    for (const track of newTracks) {
      appendTrackPoints(transaction, track.id, track.points);
      insertTrackRow(transaction, track);
    }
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
