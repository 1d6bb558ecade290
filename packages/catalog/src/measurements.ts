import type { UnitSystem } from "@slipface/shared/schemas";
import {
  formatLength,
  formatSpeed,
  joinQuantity,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  MPS_PER_MPH,
} from "@slipface/shared/units";

const MEASUREMENT_PATTERN = /(\d[\d,]*(?:\.\d+)?) (ft|mi|mph)\b/g;

// The catalog's figures are rounded, so more digits would claim a precision that they lack.
function roundToTwoDigits(value: number): number {
  return Number(value.toPrecision(2));
}

function formatAsMetric(value: number, imperialUnit: string): string {
  switch (imperialUnit) {
    case "ft":
      return joinQuantity(formatLength(roundToTwoDigits(value * METERS_PER_FOOT), "metric"));
    case "mi": {
      const distanceKm = roundToTwoDigits((value * METERS_PER_MILE) / 1000);
      return `${distanceKm < 1 ? distanceKm.toFixed(1) : distanceKm} km`;
    }
    default:
      return joinQuantity(formatSpeed(value * MPS_PER_MPH, "metric"));
  }
}

/** Rewrites the ft, mi and mph figures of a story, note or notice in `units`. */
export function convertMeasurements(text: string, units: UnitSystem): string {
  if (units === "imperial") return text;
  return text.replace(MEASUREMENT_PATTERN, (_match, digits: string, imperialUnit: string) =>
    formatAsMetric(Number(digits.replaceAll(",", "")), imperialUnit),
  );
}
