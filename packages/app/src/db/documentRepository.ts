import { eq } from "drizzle-orm";
import type { z } from "zod";
import type { AppDatabase } from "./database";
import { documents } from "./schema/documents";

export interface StoredDocument<Value> {
  read: (database: AppDatabase) => Value | null;
  /** Writing null deletes the document. */
  write: (database: AppDatabase, value: Value | null) => void;
}

/** Declares a stored JSON value. A released `schema` may only gain optional or defaulted fields. */
export function defineDocument<Value>(
  key: string,
  schema: z.ZodType<Value>,
): StoredDocument<Value> {
  return {
    read(database) {
      const row = database.select().from(documents).where(eq(documents.key, key)).get();
      return row ? schema.parse(row.value) : null;
    },
    write(database, value) {
      if (value === null) {
        database.delete(documents).where(eq(documents.key, key)).run();
        return;
      }
      database
        .insert(documents)
        .values({ key, value })
        .onConflictDoUpdate({ target: documents.key, set: { value } })
        .run();
    },
  };
}
