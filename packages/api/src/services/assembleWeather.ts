import { AREA_TIME_ZONE } from "@slipface/catalog";
import type { LatLon } from "@slipface/shared/geo";
import {
  computeSunValues,
  dropEndedAlerts,
  FORECAST_DAY_COUNT,
  STALE_WEATHER_AGE_MS,
  weatherCacheSchema,
  type WeatherCache,
} from "@slipface/shared/weather";
import type { NwsProducts } from "../nws/client";
import { selectCurrentConditions } from "./currentConditions";
import { buildDailyForecast, buildHourlyForecast } from "./forecastSeries";

/** The service can answer 200 with a product that is days old. */
function discardIfStale<Product extends { updateTime: string }>(
  product: Product | null,
  nowMs: number,
): Product | null {
  return product && nowMs - Date.parse(product.updateTime) <= STALE_WEATHER_AGE_MS ? product : null;
}

/** Combines the products into a WeatherCache. Throws if they lack five days or current conditions. */
export function assembleWeather(
  products: NwsProducts,
  position: LatLon,
  nowMs: number,
): WeatherCache {
  if (!products.forecast) throw new Error("forecast is unavailable");
  const forecast = discardIfStale(products.forecast, nowMs);
  if (!forecast) throw new Error(`forecast is stale: updateTime ${products.forecast.updateTime}`);

  const daily = buildDailyForecast(forecast.periods, nowMs);
  if (daily.length < FORECAST_DAY_COUNT) {
    throw new Error(`forecast covers ${daily.length} days, expected ${FORECAST_DAY_COUNT}`);
  }

  const hourly = buildHourlyForecast(
    {
      forecast,
      hourly: discardIfStale(products.hourly, nowMs),
      grid: discardIfStale(products.grid, nowMs),
    },
    nowMs,
  );
  const conditions = selectCurrentConditions(products.observations, hourly, position, nowMs);
  if (!conditions) throw new Error("no observation or forecast covers the current hour");

  const { sunset, uvIndex } = computeSunValues(nowMs, { ...position, timeZone: AREA_TIME_ZONE });
  // A value that the app would reject must not replace the last good forecast.
  return weatherCacheSchema.parse({
    fetchedAt: new Date(nowMs).toISOString(),
    current: { ...conditions, uvIndex },
    sunset,
    hourly,
    daily,
    alerts: dropEndedAlerts(products.alerts ?? [], nowMs),
    alertsAvailable: products.alerts !== null,
  } satisfies WeatherCache);
}
