import type { Camp } from "@slipface/shared/schemas";
import { and, desc, eq, notInArray } from "drizzle-orm";
import type { AppDatabase } from "./database";
import { camps } from "./schema/camps";

const MAX_EARLIER_CAMP_COUNT = 10;

/** Lists the current camp, then the earlier ones from newest to oldest. */
export function listCamps(database: AppDatabase): Camp[] {
  return database
    .select({ lat: camps.lat, lon: camps.lon, markedAt: camps.markedAt })
    .from(camps)
    .orderBy(desc(camps.id))
    .all();
}

/** Makes `camp` the current camp. It replaces any earlier camp at exactly the same position. */
export function insertCamp(database: AppDatabase, { lat, lon, markedAt }: Camp): void {
  database
    .delete(camps)
    .where(and(eq(camps.lat, lat), eq(camps.lon, lon)))
    .run();
  database.insert(camps).values({ lat, lon, markedAt }).run();
  const retainedIds = database
    .select({ id: camps.id })
    .from(camps)
    .orderBy(desc(camps.id))
    .limit(1 + MAX_EARLIER_CAMP_COUNT);
  database.delete(camps).where(notInArray(camps.id, retainedIds)).run();
}
