import type { UnitSystem } from "../schemas";
import {
  convertToCelsius,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  MPS_PER_KPH,
  MPS_PER_MPH,
} from "./conversions";

export type Unit = "ft" | "mi" | "m" | "km" | "mph" | "km/h" | "°F" | "°C";

/** A formatted number and its unit symbol, kept apart so that each can have its own type size. */
export interface Quantity {
  value: string;
  unit: Unit;
}

/** Rounds to an integer with thousands separators. Intl.NumberFormat is slow on Hermes. */
function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats an elevation, a climb or an accuracy, always in feet or meters. */
export function formatLength(lengthM: number, units: UnitSystem): Quantity {
  return units === "imperial"
    ? { value: formatInteger(lengthM / METERS_PER_FOOT), unit: "ft" }
    : { value: formatInteger(lengthM), unit: "m" };
}

/** Formats a distance: feet or meters below 1,000 of them, otherwise miles or kilometers. */
export function formatDistance(distanceM: number, units: UnitSystem): Quantity {
  const isImperial = units === "imperial";
  const shortDistance = isImperial ? distanceM / METERS_PER_FOOT : distanceM;
  if (Math.round(shortDistance) < 1000) return formatLength(distanceM, units);

  const longDistance = distanceM / (isImperial ? METERS_PER_MILE : 1000);
  return {
    value: longDistance < 99.95 ? longDistance.toFixed(1) : formatInteger(longDistance),
    unit: isImperial ? "mi" : "km",
  };
}

export function formatSpeed(speedMps: number, units: UnitSystem): Quantity {
  return units === "imperial"
    ? { value: formatInteger(speedMps / MPS_PER_MPH), unit: "mph" }
    : { value: formatInteger(speedMps / MPS_PER_KPH), unit: "km/h" };
}

export function formatTemperature(temperatureF: number, units: UnitSystem): Quantity {
  return units === "imperial"
    ? { value: formatInteger(temperatureF), unit: "°F" }
    : { value: formatInteger(convertToCelsius(temperatureF)), unit: "°C" };
}

/** Joins the number and the unit symbol: "1.2 mi", "71°F". */
export function joinQuantity({ value, unit }: Quantity): string {
  return unit.startsWith("°") ? `${value}${unit}` : `${value} ${unit}`;
}
