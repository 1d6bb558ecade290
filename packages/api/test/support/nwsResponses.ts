// Synthetic responses in the shape of api.weather.gov, dated relative to nowMs.
import { AREA_TIME_ZONE } from "@slipface/catalog";
import { getLocalTime } from "@slipface/shared/sun";
import { HOUR_MS } from "@slipface/shared/units";

const GRID_URL = "https://nws.invalid/gridpoints/PSR/1,2";

function formatTimestamp(epochMs: number): string {
  return new Date(epochMs - 8 * HOUR_MS).toISOString().replace(/\.\d+Z$/, "-08:00");
}

function buildQuantity(value: number | null, unit: string) {
  return { unitCode: `wmoUnit:${unit}`, value, qualityControl: "V" };
}

function buildPeriod(startMs: number, durationMs: number, fields: object) {
  return {
    startTime: formatTimestamp(startMs),
    endTime: formatTimestamp(startMs + durationMs),
    isDaytime: true,
    temperatureUnit: "F",
    windDirection: "NW",
    ...fields,
  };
}

export function buildPointsResponse() {
  return {
    properties: {
      forecast: `${GRID_URL}/forecast`,
      forecastHourly: `${GRID_URL}/forecast/hourly`,
      forecastGridData: GRID_URL,
    },
  };
}

/** Seven days from 6 AM on the local date of nowMs. Highs rise from 74 °F and lows from 47 °F. */
export function buildForecastResponse(nowMs: number) {
  const firstStartMs = Date.parse(`${getLocalTime(nowMs, AREA_TIME_ZONE).date}T06:00:00-08:00`);
  const periodMs = 12 * HOUR_MS;
  const periods = Array.from({ length: 7 }, (_, dayIndex) => {
    const startMs = firstStartMs + 2 * dayIndex * periodMs;
    return [
      buildPeriod(startMs, periodMs, {
        temperature: 74 + dayIndex,
        windSpeed: "10 mph",
        shortForecast: "Sunny",
      }),
      buildPeriod(startMs + periodMs, periodMs, {
        isDaytime: false,
        temperature: 47 + dayIndex,
        windSpeed: "2 to 13 mph",
        shortForecast: "Clear",
      }),
    ];
  }).flat();
  return { properties: { updateTime: formatTimestamp(nowMs), periods } };
}

/** 48 hours from the hour of nowMs. The temperature rises by 1 °F an hour from 60 °F. */
export function buildHourlyResponse(nowMs: number) {
  const periods = Array.from({ length: 48 }, (_, hourIndex) =>
    buildPeriod(nowMs - (nowMs % HOUR_MS) + hourIndex * HOUR_MS, HOUR_MS, {
      temperature: 60 + hourIndex,
      windSpeed: "12 mph",
      shortForecast: "Mostly Sunny",
    }),
  );
  return { properties: { updateTime: formatTimestamp(nowMs), periods } };
}

/** 59 °F and 10 mph from 280°. Gusts are 25 mph for two hours, null for one, then 20 mph. */
export function buildGridResponse(nowMs: number) {
  function buildValue(offsetHours: number, duration: string, value: number | null) {
    const startMs = nowMs - (nowMs % HOUR_MS) + offsetHours * HOUR_MS;
    return { validTime: `${formatTimestamp(startMs)}/${duration}`, value };
  }
  return {
    properties: {
      updateTime: formatTimestamp(nowMs),
      temperature: { uom: "wmoUnit:degC", values: [buildValue(-6, "P7DT13H", 15)] },
      windSpeed: { uom: "wmoUnit:km_h-1", values: [buildValue(-6, "P7D", 16.1)] },
      windDirection: { uom: "wmoUnit:degree_(angle)", values: [buildValue(-6, "P7D", 280)] },
      windGust: {
        uom: "wmoUnit:km_h-1",
        values: [
          buildValue(-1, "PT3H", 40.2),
          buildValue(2, "PT1H", null),
          buildValue(3, "P2D", 32.2),
        ],
      },
    },
  };
}

/** By default 71 °F and 18 mph from the west, with gusts of 31 mph. */
export function buildObservationResponse(
  observedAtMs: number,
  overrides: {
    tempC?: number | null;
    windKph?: number;
    gustKph?: number | null;
    lat?: number;
  } = {},
) {
  const { tempC = 21.7, windKph = 29, gustKph = 50, lat = 32.97 } = overrides;
  return {
    geometry: { type: "Point", coordinates: [-115.1, lat] },
    properties: {
      stationName: "Test Station",
      timestamp: formatTimestamp(observedAtMs),
      textDescription: "",
      temperature: buildQuantity(tempC, "degC"),
      windSpeed: buildQuantity(windKph, "km_h-1"),
      windGust: buildQuantity(gustKph, "km_h-1"),
      windDirection: buildQuantity(270, "degree_(angle)"),
    },
  };
}

/** One message for each entry of `overrides`: a Wind Advisory that lapses in 2 hours and ends in 8. */
export function buildAlertsResponse(nowMs: number, overrides: object[] = [{}]) {
  const features = overrides.map((fields, alertIndex) => ({
    properties: {
      id: `urn:oid:${alertIndex}`,
      status: "Actual",
      messageType: "Alert",
      event: "Wind Advisory",
      headline: "Wind Advisory issued by NWS Phoenix AZ",
      severity: "Moderate",
      onset: formatTimestamp(nowMs - HOUR_MS),
      expires: formatTimestamp(nowMs + 2 * HOUR_MS),
      ends: formatTimestamp(nowMs + 8 * HOUR_MS),
      description: "* WHAT...West winds 20 to 30 mph with gusts up to\n45 mph.",
      instruction: "Secure outdoor objects.",
      ...fields,
    },
  }));
  return { features };
}
