import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { AppDatabase } from "./database";
import migrations from "./migrations/migrations";

// This migrator is typed for expo-sqlite, but runs bundled SQL through any synchronous driver.
declare module "drizzle-orm/expo-sqlite/migrator" {
  function migrate(database: AppDatabase, config: typeof migrations): Promise<void>;
}

export function migrateDatabase(database: AppDatabase): Promise<void> {
  return migrate(database, migrations);
}
