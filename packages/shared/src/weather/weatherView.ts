import { computeSunTimes, estimateUvIndex, getLocalTime, type ZonedPosition } from "../sun";
import { DAY_MS, HOUR_MS } from "../units";
import { dropEndedAlerts } from "./alerts";
import { convertHourToConditions, MAX_READING_AGE_MS } from "./currentConditions";
import type { DailyForecast, WeatherCache } from "./weatherCache";

export const STALE_WEATHER_AGE_MS = DAY_MS;

/** A WeatherCache as it applies at one instant. `daily` and `hourly` may be short or empty. */
export interface WeatherView extends WeatherCache {
  ageMs: number;
  isStale: boolean;
  /** The local ISO 8601 date. */
  todayDate: string;
  /** The timestamp that `current` was measured at or forecast for. */
  currentAt: string;
  /** Today's forecast, set when `current` is too old and no saved hour can replace it. */
  fallbackDay: DailyForecast | null;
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

/**
 * Returns what to show at `nowMs`: past hours, days and alerts dropped, sunset and UV recomputed,
 * and an old reading replaced by the saved forecast for the current hour.
 */
export function buildWeatherView(
  cache: WeatherCache,
  nowMs: number,
  position: ZonedPosition,
): WeatherView {
  // The device clock can be behind the server's.
  const ageMs = Math.max(0, nowMs - Date.parse(cache.fetchedAt));
  const todayDate = getLocalTime(nowMs, position.timeZone).date;
  const { sunset, uvIndex } = computeSunValues(nowMs, position);
  const view: WeatherView = {
    ...cache,
    ageMs,
    isStale: ageMs > STALE_WEATHER_AGE_MS,
    todayDate,
    current: { ...cache.current, uvIndex },
    currentAt: cache.current.station?.observedAt ?? cache.fetchedAt,
    fallbackDay: null,
    sunset,
    hourly: cache.hourly.filter((hour) => Date.parse(hour.startsAt) + HOUR_MS > nowMs),
    daily: cache.daily.filter((day) => day.date >= todayDate),
    alerts: dropEndedAlerts(cache.alerts, nowMs),
  };
  if (ageMs < MAX_READING_AGE_MS) return view;

  const currentHour = view.hourly.find((hour) => Date.parse(hour.startsAt) <= nowMs);
  if (!currentHour) {
    return { ...view, fallbackDay: view.daily.find((day) => day.date === todayDate) ?? null };
  }
  return {
    ...view,
    current: { ...convertHourToConditions(currentHour), uvIndex },
    currentAt: currentHour.startsAt,
  };
}
