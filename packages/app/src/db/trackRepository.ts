import type { Track, TrackSummary } from "@slipface/shared/schemas";
import { desc } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { tracks } from "./schema/tracks";

export function listTracks(database: AppDatabase): TrackSummary[] {
  return database.select().from(tracks).orderBy(desc(tracks.startedAt)).all();
}

/** Inserts the row that lists `track`. Its points are stored by `appendTrackPoints`. */
export function insertTrackRow(database: AppDatabase, track: Track): void {
  database.insert(tracks).values(track).run();
}
