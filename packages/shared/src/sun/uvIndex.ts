import { getPosition } from "suncalc";
import { RADIANS_PER_DEGREE, type LatLon } from "../geo";

export type UvCategory = "low" | "moderate" | "high" | "veryHigh" | "extreme";

/** Estimates the clear-sky UV index at 300 DU of ozone: 12.5 cos(zenith)^2.42 (Madronich 2007). */
export function estimateUvIndex(epochMs: number, { lat, lon }: LatLon): number {
  const altitudeDeg = getPosition(new Date(epochMs), lat, lon).altitude;
  const cosZenith = Math.sin(altitudeDeg * RADIANS_PER_DEGREE);
  return 12.5 * Math.max(0, cosZenith) ** 2.42;
}

/** Returns the World Health Organization's exposure category, which is defined on the rounded index. */
export function getUvCategory(uvIndex: number): UvCategory {
  const roundedIndex = Math.round(uvIndex);
  if (roundedIndex <= 2) return "low";
  if (roundedIndex <= 5) return "moderate";
  if (roundedIndex <= 7) return "high";
  return roundedIndex <= 10 ? "veryHigh" : "extreme";
}
