import type { TrackPoint } from "@slipface/shared/schemas";
import { eq, sql, type SQL } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { trackPoints } from "./schema/tracks";

type PointRow = [
  segmentIndex: number,
  t: number | null,
  lat: number,
  lon: number,
  altM: number | null,
  speedMps: number | null,
  accuracyM: number | null,
];

/** As SQL, a placeholder is bound as it is, without Drizzle's encoding of each value. */
function createPlaceholder(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

const POINT_PLACEHOLDERS = {
  trackId: createPlaceholder("trackId"),
  segmentIndex: createPlaceholder("segmentIndex"),
  t: createPlaceholder("t"),
  lat: createPlaceholder("lat"),
  lon: createPlaceholder("lon"),
  altM: createPlaceholder("altM"),
  speedMps: createPlaceholder("speedMps"),
  accuracyM: createPlaceholder("accuracyM"),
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

function convertRow([segmentIndex, t, lat, lon, altM, speedMps, accuracyM]: PointRow): TrackPoint {
  return { segmentIndex, t, lat, lon, altM, speedMps, accuracyM };
}

/** Lists the points of a saved track, or of the ride in progress, in recorded order. */
export function listTrackPoints(database: AppDatabase, trackId: string): TrackPoint[] {
  const { segmentIndex, t, lat, lon, altM, speedMps, accuracyM } = trackPoints;
  const query = database
    .select({ segmentIndex, t, lat, lon, altM, speedMps, accuracyM })
    .from(trackPoints)
    .where(eq(trackPoints.trackId, trackId))
    .orderBy(trackPoints.id);
  // Drizzle's own row mapping takes longer than the query.
  return database.values<PointRow>(query).map(convertRow);
}

export function deleteTrackPoints(database: AppDatabase, trackId: string): void {
  database.delete(trackPoints).where(eq(trackPoints.trackId, trackId)).run();
}
