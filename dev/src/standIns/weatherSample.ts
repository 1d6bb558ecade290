import { AREA_TIME_ZONE, WEATHER_POINT } from "@slipface/catalog";
import { getLocalTime, isSunUp } from "@slipface/shared/sun";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import {
  computeSunValues,
  FORECAST_HOUR_COUNT,
  type HourlyForecast,
  type WeatherAlert,
  type WeatherCache,
} from "@slipface/shared/weather";

const SAMPLE_DAYS = [
  { highF: 74, lowF: 47, condition: "Sunny and Windy", maxWindMph: 25 },
  { highF: 69, lowF: 44, condition: "Sunny", maxWindMph: 12 },
  { highF: 70, lowF: 42, condition: "Sunny", maxWindMph: 8 },
  { highF: 75, lowF: 46, condition: "Partly Sunny", maxWindMph: 6 },
  { highF: 78, lowF: 49, condition: "Chance Rain Showers", maxWindMph: 10 },
];

const WARMEST_HOUR = 15;

function buildSampleHour(startMs: number): HourlyForecast {
  const { hour } = getLocalTime(startMs, AREA_TIME_ZONE);
  const dailyCycle = Math.cos(((hour - WARMEST_HOUR) / 24) * 2 * Math.PI);
  const windMph = Math.round(15 + 10 * dailyCycle);
  return {
    startsAt: new Date(startMs).toISOString(),
    tempF: Math.round(60.5 + 13.5 * dailyCycle),
    condition: isSunUp(startMs, WEATHER_POINT) ? "Sunny" : "Clear",
    windMph,
    gustMph: Math.round(windMph * 1.7),
    windDirDeg: Math.round(285 - 30 * dailyCycle),
  };
}

function buildSampleAlert(startMs: number): WeatherAlert {
  return {
    id: "sample-alert",
    event: "Wind Advisory",
    headline: "Sample alert from the simulator",
    severity: "Moderate",
    onset: new Date(startMs).toISOString(),
    expires: new Date(startMs + 10 * HOUR_MS).toISOString(),
    description: [
      "* WHAT...West winds 20 to 30 mph with gusts up to 45 mph.",
      "* WHERE...The Imperial Sand Dunes.",
      "* IMPACTS...Blowing sand will reduce visibility and cover tracks.",
    ].join("\n\n"),
    instruction: "Secure awnings and other loose objects.",
  };
}

/** Returns the same made-up forecast every time, dated from `nowMs`. */
export function buildSampleWeather(nowMs: number): WeatherCache {
  const hourStartMs = nowMs - (nowMs % HOUR_MS);
  const todayUtcMs = Date.parse(getLocalTime(nowMs, AREA_TIME_ZONE).date);
  const { sunset, uvIndex } = computeSunValues(nowMs, {
    ...WEATHER_POINT,
    timeZone: AREA_TIME_ZONE,
  });
  return {
    fetchedAt: new Date(nowMs).toISOString(),
    current: {
      ...buildSampleHour(hourStartMs),
      uvIndex,
      source: "observation",
      gustSource: "observation",
      station: {
        id: "SAMPLE",
        name: "Sample Station",
        observedAt: new Date(nowMs - 12 * MINUTE_MS).toISOString(),
      },
    },
    sunset,
    hourly: Array.from({ length: FORECAST_HOUR_COUNT }, (_, hourIndex) =>
      buildSampleHour(hourStartMs + hourIndex * HOUR_MS),
    ),
    daily: SAMPLE_DAYS.map((day, dayIndex) => ({
      ...day,
      date: new Date(todayUtcMs + dayIndex * DAY_MS).toISOString().slice(0, 10),
    })),
    alerts: [buildSampleAlert(hourStartMs)],
    alertsAvailable: true,
  };
}
