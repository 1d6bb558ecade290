import { HOUR_MS } from "../../src/units";
import type { WeatherAlert, WeatherCache } from "../../src/weather";

export const DUNES = { lat: 32.99, lon: -115.07, timeZone: "America/Los_Angeles" };
export const FETCHED_AT_MS = Date.parse("2027-01-15T12:00:00-08:00");

export function buildAlert(overrides: Partial<WeatherAlert> = {}): WeatherAlert {
  return {
    id: "alert-1",
    event: "Wind Advisory",
    headline: "Wind Advisory until 8 PM",
    severity: "Moderate",
    onset: null,
    expires: "2027-01-15T20:00:00-08:00",
    description: "* WHAT...West winds 20 to 30 mph.",
    instruction: "Secure outdoor objects.",
    ...overrides,
  };
}

/** Builds a cache fetched at noon on Friday, January 15, 2027. */
export function buildWeatherCache(overrides: Partial<WeatherCache> = {}): WeatherCache {
  const conditions = { tempF: 71, condition: "Sunny", windMph: 18, gustMph: 31, windDirDeg: 270 };
  return {
    fetchedAt: new Date(FETCHED_AT_MS).toISOString(),
    current: {
      ...conditions,
      uvIndex: 3.4,
      source: "forecast",
      gustSource: "forecast",
      station: null,
    },
    sunset: "2027-01-15T16:56:00-08:00",
    hourly: Array.from({ length: 24 }, (_, hourIndex) => ({
      ...conditions,
      tempF: 65 - hourIndex,
      startsAt: new Date(FETCHED_AT_MS + hourIndex * HOUR_MS).toISOString(),
    })),
    daily: [15, 16, 17, 18, 19].map((day) => ({
      date: `2027-01-${day}`,
      highF: 74,
      lowF: 47,
      condition: "Sunny",
      maxWindMph: 12,
    })),
    alerts: [],
    alertsAvailable: true,
    ...overrides,
  };
}
