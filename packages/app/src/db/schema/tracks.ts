import type { LatLon } from "@slipface/shared/geo";
import type { TrackSource } from "@slipface/shared/schemas";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const tracks = sqliteTable("tracks", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  source: text("source").$type<TrackSource>().notNull(),
  startedAt: text("started_at"),
  endedAt: text("ended_at"),
  distanceM: real("distance_m").notNull(),
  movingTimeS: real("moving_time_s"),
  topSpeedMps: real("top_speed_mps"),
  climbM: real("climb_m"),
  /** The simplified line, stored here so that listing tracks reads no `track_points` row. */
  outline: text("outline", { mode: "json" }).$type<LatLon[]>().notNull(),
});

/** `trackId` has no foreign key: a ride in progress has points, and gets its `tracks` row on Save. */
export const trackPoints = sqliteTable(
  "track_points",
  {
    id: integer("id").primaryKey(),
    trackId: text("track_id").notNull(),
    segmentIndex: integer("segment_index").notNull(),
    t: integer("t"),
    lat: real("lat").notNull(),
    lon: real("lon").notNull(),
    altM: real("alt_m"),
    speedMps: real("speed_mps"),
    accuracyM: real("accuracy_m"),
  },
  (table) => [index("track_points_track_id").on(table.trackId)],
);
