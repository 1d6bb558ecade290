import type { LatLon } from "@slipface/shared/geo";
import type { Track, TrackPoint } from "@slipface/shared/schemas";
import type { FileWaypoint } from "@slipface/shared/trackFiles";
import { listTrackPoints } from "../../db/trackPointRepository";
import { roundOutlinePosition } from "../../db/trackRepository";
import type { Services } from "../types";

function getPositionKey({ lat, lon }: LatLon): string {
  return `${lat},${lon}`;
}

/** A track and its outline have the same key, so only a likely duplicate's points are ever read. */
function getEndpointKey(positions: readonly LatLon[]): string {
  const endpoints = [...positions.slice(0, 1), ...positions.slice(-1)];
  return endpoints.map(roundOutlinePosition).map(getPositionKey).join(" ");
}

function isSamePoint(left: TrackPoint, right: TrackPoint | undefined): boolean {
  // iOS reports fractions of a millisecond, which GPX export drops.
  return (
    left.lat === right?.lat &&
    left.lon === right.lon &&
    Math.abs((left.t ?? 0) - (right.t ?? 0)) < 1
  );
}

function hasSamePoints(left: readonly TrackPoint[], right: readonly TrackPoint[]): boolean {
  return (
    left.length === right.length && left.every((point, index) => isSamePoint(point, right[index]))
  );
}

/** Removes each track with the same positions and times as a saved one, whatever its name. */
export function removeDuplicateTracks({ database, stores }: Services, tracks: Track[]): Track[] {
  const savedTracks = stores.tracks
    .getState()
    .tracks.map(({ id, outline }) => ({ id, endpointKey: getEndpointKey(outline) }));
  return tracks.filter(({ points }) => {
    const endpointKey = getEndpointKey(points);
    return !savedTracks.some(
      (saved) =>
        saved.endpointKey === endpointKey &&
        hasSamePoints(points, listTrackPoints(database, saved.id)),
    );
  });
}

function isSameWaypoint(imported: FileWaypoint, saved: FileWaypoint): boolean {
  if (imported.name === null || imported.createdAt === saved.createdAt) return true;
  return imported.name === saved.name?.normalize();
}

/** Removes each waypoint at the position of a saved one, unless both its name and its time differ. */
export function removeDuplicateWaypoints(
  { stores }: Services,
  waypoints: FileWaypoint[],
): FileWaypoint[] {
  const savedByPosition = new Map<string, FileWaypoint[]>();
  for (const saved of stores.waypoints.getState().waypoints) {
    const key = getPositionKey(saved);
    savedByPosition.set(key, [...(savedByPosition.get(key) ?? []), saved]);
  }
  return waypoints.filter(
    (imported) =>
      !savedByPosition
        .get(getPositionKey(imported))
        ?.some((saved) => isSameWaypoint(imported, saved)),
  );
}
