import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";
import basemap from "../../../basemap/tiles/default/metadata.json";
import { createServices } from "../../src/services/createServices";
import { updateSettings } from "../../src/services/settings/settingsService";
import { createFakeDevices } from "./fakes/fakeDevices";
import { OPEN_DUNES } from "./positions";

export const TEST_CONFIG = {
  version: "1.0.0",
  apiBaseUrl: "https://api.slipface.example",
  shareBaseUrl: "https://slipface.example",
  hasGoogleMapsKey: false,
  basemap,
};

const sqlJsPromise = initSqlJs();

/** Starts the real services on real SQLite with fake devices, and no React tree. */
export async function createTestPhone({
  access = "granted",
  isActive = true,
  settings = { disclaimerAccepted: true },
  config = {},
  deviceOverrides = {},
  databaseDump = "",
} = {}) {
  const sqlite = new (await sqlJsPromise).Database();
  sqlite.exec(databaseDump);
  const executedStatements = [];
  const database = drizzle(sqlite, { logger: { logQuery: (sql) => executedStatements.push(sql) } });

  const phone = {
    sqlite,
    executedStatements,
    devices: undefined,
    services: undefined,

    /** Kills the process and starts a new one on the same database. */
    async restartProcess({ isActive = true } = {}) {
      phone.devices = {
        ...createFakeDevices({ access, isActive }, phone.devices),
        ...deviceOverrides,
      };
      phone.services = await createServices({
        config: { ...TEST_CONFIG, ...config },
        database,
        devices: phone.devices,
      });
    },

    /** Builds an accurate fix of a parked rider at the clock's time. */
    buildFix(overrides = {}) {
      return {
        ...OPEN_DUNES,
        t: phone.devices.clock.getNowMs(),
        altM: 100,
        speedMps: 0,
        courseDeg: null,
        accuracyM: 4,
        ...overrides,
      };
    },

    /** Delivers one batch if the GPS is running, after moving the clock up to the last fix. */
    async deliverFixes(fixes) {
      const { clock, location } = phone.devices;
      clock.advanceTime(Math.max(0, fixes.at(-1).t - clock.getNowMs()));
      if (location.mode !== "off") await location.listener(fixes);
    },

    /** Delivers one fix, one second after the clock's time. */
    deliverFix(overrides = {}) {
      return phone.deliverFixes([
        phone.buildFix({ t: phone.devices.clock.getNowMs() + 1000, ...overrides }),
      ]);
    },

    /** Makes every write fail, as on a full disk. */
    setStorageFull(isFull) {
      sqlite.run(`PRAGMA query_only = ${isFull}`);
    },
  };

  await phone.restartProcess({ isActive });
  updateSettings(phone.services, settings);
  return phone;
}

export function getToastMessage({ services }) {
  return services.stores.session.getState().pendingToast?.message;
}
