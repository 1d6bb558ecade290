import type { AppDatabase } from "@slipface/app/src/db/database";
import type { AppConfig } from "@slipface/app/src/services/appConfig";
import { drizzle } from "drizzle-orm/sql-js";
import { Asset } from "expo-asset";
import { get as readValue, set as writeValue } from "idb-keyval";
import initSqlJs from "sql.js/dist/sql-wasm-browser.js";
import wasmAssetId from "sql.js/dist/sql-wasm-browser.wasm";
import { createBrowserMapView } from "../map/createBrowserMapView";
import type { Host } from "./host";

const DATABASE_KEY = "slipface.db";

/** Opens SQLite in memory, and copies it to IndexedDB after each commit so that it survives a reload. */
async function openBrowserDatabase(): Promise<AppDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAssetId).uri });
  const sqlite = new sqlJs.Database(await readValue<Uint8Array>(DATABASE_KEY));
  let saveTimerId: ReturnType<typeof setTimeout> | undefined;

  function scheduleSaveOnCommit(sql: string): void {
    if (sql !== "commit") return;
    clearTimeout(saveTimerId);
    saveTimerId = setTimeout(() => void writeValue(DATABASE_KEY, sqlite.export()));
  }
  return drizzle(sqlite, { logger: { logQuery: scheduleSaveOnCommit } });
}

export async function loadHost(config: AppConfig): Promise<Host> {
  return { database: await openBrowserDatabase(), MapView: createBrowserMapView(config.basemap) };
}
