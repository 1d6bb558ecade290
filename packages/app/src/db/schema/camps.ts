import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The row with the highest id is the current camp; the others can be restored. */
export const camps = sqliteTable("camps", {
  id: integer("id").primaryKey({ autoIncrement: true }),
  lat: real("lat").notNull(),
  lon: real("lon").notNull(),
  markedAt: text("marked_at").notNull(),
});
