import { trackNameSchema, type TrackPoint } from "@slipface/shared/schemas";
import { deleteTrackPoints, listTrackPoints } from "../../db/trackPointRepository";
import { deleteTrackRow, updateTrackName } from "../../db/trackRepository";
import { commitChanges } from "../commitChanges";
import { stopGuidanceTo } from "../guidance/guidanceService";
import type { Services } from "../types";

export function readTrackPoints({ database }: Services, trackId: string): TrackPoint[] {
  return listTrackPoints(database, trackId);
}

/** Returns whether the new name was stored. */
export function renameTrack(services: Services, trackId: string, newName: string): boolean {
  const name = trackNameSchema.parse(newName);
  if (!commitChanges(services, (transaction) => updateTrackName(transaction, trackId, name)))
    return false;
  services.stores.tracks.setState(({ tracks }) => ({
    tracks: tracks.map((track) => (track.id === trackId ? { ...track, name } : track)),
  }));
  return true;
}

/** Deletes a track with its points, and stops following it. Returns whether it was deleted. */
export async function deleteTrack(services: Services, trackId: string): Promise<boolean> {
  const isCommitted = commitChanges(services, (transaction) => {
    deleteTrackPoints(transaction, trackId);
    deleteTrackRow(transaction, trackId);
  });
  if (!isCommitted) return false;
  await stopGuidanceTo(services, trackId);
  services.stores.tracks.setState(({ tracks }) => ({
    tracks: tracks.filter(({ id }) => id !== trackId),
  }));
  return true;
}
