import { computeSunTimes, estimateUvIndex, getLocalTime, type ZonedPosition } from "../sun";
import { DAY_MS, HOUR_MS } from "../units";
import { dropEndedAlerts } from "./alerts";
import type { WeatherCache } from "./weatherCache";

export const STALE_WEATHER_AGE_MS = DAY_MS;

/** A WeatherCache as it applies at one instant. `daily` and `hourly` may be short or empty. */
export interface WeatherView extends WeatherCache {
  ageMs: number;
  isStale: boolean;
}

/** Computes the two WeatherCache values that depend only on the time and the position. */
export function computeSunValues(
  nowMs: number,
  position: ZonedPosition,
): { sunset: string; uvIndex: number } {
  return {
    sunset: new Date(computeSunTimes(nowMs, position).sunsetMs).toISOString(),
    uvIndex: Number(estimateUvIndex(nowMs, position).toFixed(1)),
  };
}

/** Returns what to show at `nowMs`: past hours, days and alerts dropped, sunset and UV recomputed. */
export function buildWeatherView(
  cache: WeatherCache,
  nowMs: number,
  position: ZonedPosition,
): WeatherView {
  // The device clock can be behind the server's.
  const ageMs = Math.max(0, nowMs - Date.parse(cache.fetchedAt));
  const today = getLocalTime(nowMs, position.timeZone).date;
  const { sunset, uvIndex } = computeSunValues(nowMs, position);
  return {
    ...cache,
    ageMs,
    isStale: ageMs > STALE_WEATHER_AGE_MS,
    current: { ...cache.current, uvIndex },
    sunset,
    hourly: cache.hourly.filter((hour) => Date.parse(hour.startsAt) + HOUR_MS > nowMs),
    daily: cache.daily.filter((day) => day.date >= today),
    alerts: dropEndedAlerts(cache.alerts, nowMs),
  };
}
