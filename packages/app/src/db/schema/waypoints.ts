import type { WaypointColor } from "@slipface/shared/schemas";
import { real, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const waypoints = sqliteTable("waypoints", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  note: text("note").notNull(),
  color: text("color").$type<WaypointColor>().notNull(),
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
  createdAt: text("created_at").notNull(),
  updatedAt: text("updated_at").notNull(),
});
