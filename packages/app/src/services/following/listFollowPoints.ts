import type { TrackPoint } from "@slipface/shared/schemas";
import { listTrackPoints } from "../../db/trackPointRepository";
import type { Services } from "../types";

/** Lists a track's points. The ride in progress includes those that a full disk has kept in memory. */
export function listFollowPoints({ database, stores }: Services, trackId: string): TrackPoint[] {
  const { trackDraftId, unsavedPoints } = stores.recording.getState();
  const points = listTrackPoints(database, trackId);
  return trackId === trackDraftId ? points.concat(unsavedPoints) : points;
}
