import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { AppDatabase } from "./database";
import migrations from "./migrations/migrations";

export async function migrateDatabase(database: AppDatabase): Promise<void> {
  // This migrator is typed for expo-sqlite, but runs bundled SQL through any synchronous driver.
  await migrate(database as ExpoSQLiteDatabase, migrations);
}
