import { drizzle } from "drizzle-orm/expo-sqlite";
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import QuickLRU from "quick-lru";
import type { AppDatabase } from "../db/database";

const MAX_CACHED_STATEMENT_COUNT = 100;

/**
 * Drizzle prepares a native statement for every query and never finalizes it, which would leak
 * several per fix. This client reuses statements by their SQL and finalizes the ones it evicts, so
 * a query from Drizzle's `prepare()` must not be kept beyond the function that made it.
 */
function createCachingClient(client: SQLiteDatabase): Pick<SQLiteDatabase, "prepareSync"> {
  const statements = new QuickLRU<string, SQLiteStatement>({
    maxSize: MAX_CACHED_STATEMENT_COUNT,
    onEviction: (_sql, statement) => statement.finalizeSync(),
  });
  return {
    prepareSync(sql) {
      const statement = statements.get(sql) ?? client.prepareSync(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

export async function openDatabase(fileName: string): Promise<AppDatabase> {
  const client = await openDatabaseAsync(fileName);
  // With a write-ahead log, the commit of each fix costs one append and one sync.
  await client.execAsync("PRAGMA journal_mode = WAL");
  return drizzle(createCachingClient(client) as SQLiteDatabase);
}
