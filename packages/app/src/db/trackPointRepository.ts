import type { TrackPoint } from "@slipface/shared/schemas";
import { eq } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { trackPoints } from "./schema/tracks";

/** Keeps one statement under SQLite's limit of 32,766 parameters. */
const INSERT_BATCH_SIZE = 500;

export function appendTrackPoints(
  database: AppDatabase,
  trackId: string,
  points: readonly TrackPoint[],
): void {
  for (let startIndex = 0; startIndex < points.length; startIndex += INSERT_BATCH_SIZE) {
    const batch = points.slice(startIndex, startIndex + INSERT_BATCH_SIZE);
    database
      .insert(trackPoints)
      .values(batch.map((point) => ({ ...point, trackId })))
      .run();
  }
}

/** Lists the points of a saved track, or of the ride in progress, in recorded order. */
export function listTrackPoints(database: AppDatabase, trackId: string): TrackPoint[] {
  const { segmentIndex, t, lat, lon, altM, speedMps, accuracyM } = trackPoints;
  return database
    .select({ segmentIndex, t, lat, lon, altM, speedMps, accuracyM })
    .from(trackPoints)
    .where(eq(trackPoints.trackId, trackId))
    .orderBy(trackPoints.id)
    .all();
}

export function deleteTrackPoints(database: AppDatabase, trackId: string): void {
  database.delete(trackPoints).where(eq(trackPoints.trackId, trackId)).run();
}
