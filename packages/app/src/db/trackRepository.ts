import type { LatLon } from "@slipface/shared/geo";
import type { Track } from "@slipface/shared/schemas";
import { simplifyLine } from "@slipface/shared/trackLines";
import { desc, eq } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { tracks } from "./schema/tracks";
import { appendTrackPoints } from "./trackPointRepository";

const MAX_OUTLINE_VERTEX_COUNT = 80;
/** Five decimal places, about one meter. */
const OUTLINE_STEPS_PER_DEGREE = 1e5;

/** A TrackSummary with its outline. */
export type ListedTrack = typeof tracks.$inferSelect;

export function roundOutlinePosition({ lat, lon }: LatLon): LatLon {
  return {
    lat: Math.round(lat * OUTLINE_STEPS_PER_DEGREE) / OUTLINE_STEPS_PER_DEGREE,
    lon: Math.round(lon * OUTLINE_STEPS_PER_DEGREE) / OUTLINE_STEPS_PER_DEGREE,
  };
}

/** Lists the tracks from newest to oldest, then those without a date by name. */
export function listTracks(database: AppDatabase): ListedTrack[] {
  return database.select().from(tracks).orderBy(desc(tracks.startedAt), tracks.name).all();
}

/** Inserts the row that lists a track. Its points are stored by `appendTrackPoints`. */
export function insertTrackRow(database: AppDatabase, { points, ...summary }: Track): void {
  const outline = simplifyLine(points, MAX_OUTLINE_VERTEX_COUNT).map(roundOutlinePosition);
  database
    .insert(tracks)
    .values({ ...summary, outline })
    .run();
}

/** Inserts a track with its points. */
export function insertTrack(database: AppDatabase, track: Track): void {
  appendTrackPoints(database, track.id, track.points);
  insertTrackRow(database, track);
}

export function updateTrackName(database: AppDatabase, trackId: string, name: string): void {
  database.update(tracks).set({ name }).where(eq(tracks.id, trackId)).run();
}

export function deleteTrackRow(database: AppDatabase, trackId: string): void {
  database.delete(tracks).where(eq(tracks.id, trackId)).run();
}
