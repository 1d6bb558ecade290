import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Single-instance state, such as the settings or the guidance target: one JSON value per key. */
export const documents = sqliteTable("documents", {
  key: text("key").primaryKey(),
  value: text("value", { mode: "json" }).notNull(),
});
