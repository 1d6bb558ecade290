import { HOUR_MS } from "@slipface/shared/units";
import {
  FORECAST_DAY_COUNT,
  FORECAST_HOUR_COUNT,
  type DailyForecast,
  type HourlyForecast,
} from "@slipface/shared/weather";
import type { ForecastProducts } from "../nws/client";
import type { ForecastPeriod } from "../nws/forecast";
import type { GridLayer, Interval } from "../nws/grid";

/** Searches by time: a response can start in the past, and layers do not align by index. */
function findInterval<Item extends Interval>(
  items: Item[] | undefined,
  timeMs: number,
): Item | undefined {
  return items?.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
}

function findLayerValue(layer: GridLayer | undefined, timeMs: number): number | null {
  return findInterval(layer, timeMs)?.value ?? null;
}

/** The hourly forecast and the grid overlap, so each covers for the other when one request fails. */
function buildHour(
  { forecast, hourly, grid }: ForecastProducts,
  startMs: number,
): HourlyForecast | null {
  const period = findInterval(hourly?.periods, startMs);
  const tempF = period?.tempF ?? findLayerValue(grid?.temperature, startMs);
  const windMph = period?.windMph ?? findLayerValue(grid?.windSpeed, startMs);
  if (tempF === null || windMph === null) return null;
  return {
    startsAt: new Date(startMs).toISOString(),
    tempF,
    condition: (period ?? findInterval(forecast?.periods, startMs))?.condition ?? "",
    windMph,
    gustMph: findLayerValue(grid?.windGust, startMs),
    windDirDeg: findLayerValue(grid?.windDirection, startMs) ?? period?.windDirDeg ?? null,
  };
}

/** Returns the 24 hours that start with the current one, without those that have no data. */
export function buildHourlyForecast(products: ForecastProducts, nowMs: number): HourlyForecast[] {
  const firstHourMs = nowMs - (nowMs % HOUR_MS);
  return Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) =>
    buildHour(products, firstHourMs + hourIndex * HOUR_MS),
  ).filter((hour) => hour !== null);
}

function buildDay(day: ForecastPeriod, night: ForecastPeriod | undefined): DailyForecast | null {
  if (!day.isDaytime || !night || night.isDaytime) return null;
  const windsMph = [day.windMph, night.windMph].filter((windMph) => windMph !== null);
  if (day.tempF === null || night.tempF === null || windsMph.length === 0) return null;
  return {
    date: day.localDate,
    highF: day.tempF,
    lowF: night.tempF,
    condition: day.condition,
    maxWindMph: Math.max(...windsMph),
  };
}

/** Pairs each daytime period that has not ended with the following night. */
export function buildDailyForecast(periods: ForecastPeriod[], nowMs: number): DailyForecast[] {
  const remainingPeriods = periods.filter((period) => period.endMs > nowMs);
  return remainingPeriods
    .map((period, periodIndex) => buildDay(period, remainingPeriods[periodIndex + 1]))
    .filter((day) => day !== null)
    .slice(0, FORECAST_DAY_COUNT);
}
