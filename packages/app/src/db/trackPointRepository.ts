import type { TrackPoint } from "@slipface/shared/schemas";
import { eq, sql } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { trackPoints } from "./schema/tracks";

const POINT_PLACEHOLDERS = {
  trackId: sql.placeholder("trackId"),
  segmentIndex: sql.placeholder("segmentIndex"),
  t: sql.placeholder("t"),
  lat: sql.placeholder("lat"),
  lon: sql.placeholder("lon"),
  altM: sql.placeholder("altM"),
  speedMps: sql.placeholder("speedMps"),
  accuracyM: sql.placeholder("accuracyM"),
};

export function appendTrackPoints(
  database: AppDatabase,
  trackId: string,
  points: readonly TrackPoint[],
): void {
  if (points.length === 0) return;
  // Reusing one statement is faster than having Drizzle build the SQL for many rows.
  const statement = database.insert(trackPoints).values(POINT_PLACEHOLDERS).prepare();
  for (const point of points) statement.run({ ...point, trackId });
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
