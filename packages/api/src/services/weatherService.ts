import type { LatLon } from "@slipface/shared/geo";
import { MINUTE_MS, SECOND_MS } from "@slipface/shared/units";
import { retainKnownAlerts, type WeatherCache } from "@slipface/shared/weather";
import { describeError, type Logger } from "../logging";
import type { NwsClient } from "../nws/client";
import { assembleWeather } from "./assembleWeather";
import { findGridCell } from "./weatherGrid";

export const CACHE_TTL_MS = 5 * MINUTE_MS;
/** Applies after a failed refresh and after one without alerts. */
export const FAILURE_TTL_MS = 30 * SECOND_MS;

export interface WeatherSnapshot {
  weather: WeatherCache;
  /** `weather`, serialized once for all responses. */
  jsonBytes: Uint8Array<ArrayBuffer>;
}

export interface WeatherService {
  /** Returns the newest good forecast for the grid cell of `position`, or null if there is none. */
  getSnapshot(position: LatLon): Promise<WeatherSnapshot | null>;
}

interface WeatherServiceOptions {
  nwsClient: NwsClient;
  getNowMs: () => number;
  logger: Logger;
}

interface CacheEntry {
  snapshot: Promise<WeatherSnapshot | null>;
  /** Infinity while the refresh is in flight, so that concurrent requests share it. */
  expiresAtMs: number;
}

export function createWeatherService({
  nwsClient,
  getNowMs,
  logger,
}: WeatherServiceOptions): WeatherService {
  const entriesByCellKey = new Map<string, CacheEntry>();

  async function refreshSnapshot(
    position: LatLon,
    expiredEntry: CacheEntry | undefined,
  ): Promise<{ snapshot: WeatherSnapshot | null; ttlMs: number }> {
    const previous = (await expiredEntry?.snapshot) ?? null;
    try {
      const products = await nwsClient.fetchProducts(position);
      const weather = retainKnownAlerts(
        assembleWeather(products, position, getNowMs()),
        previous?.weather ?? null,
      );
      return {
        snapshot: { weather, jsonBytes: Buffer.from(JSON.stringify(weather)) },
        ttlMs: weather.alertsAvailable ? CACHE_TTL_MS : FAILURE_TTL_MS,
      };
    } catch (error) {
      logger.warn(`Weather refresh failed: ${describeError(error)}`);
      return { snapshot: previous, ttlMs: FAILURE_TTL_MS };
    }
  }

  return {
    getSnapshot(position) {
      const cell = findGridCell(position);
      const cachedEntry = entriesByCellKey.get(cell.key);
      if (cachedEntry && getNowMs() < cachedEntry.expiresAtMs) return cachedEntry.snapshot;

      const entry: CacheEntry = {
        expiresAtMs: Infinity,
        snapshot: refreshSnapshot(cell.center, cachedEntry).then(({ snapshot, ttlMs }) => {
          entry.expiresAtMs = getNowMs() + ttlMs;
          return snapshot;
        }),
      };
      entriesByCellKey.set(cell.key, entry);
      return entry.snapshot;
    },
  };
}
