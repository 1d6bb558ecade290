import { getCompassPoint, roundBearingDeg } from "../geo";

/** Formats a bearing in degrees with its compass point: "142° SE". */
export function formatBearing(bearingDeg: number): string {
  return `${roundBearingDeg(bearingDeg)}° ${getCompassPoint(bearingDeg)}`;
}
