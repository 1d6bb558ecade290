import type { LatLon } from "../geo";

const THOUSANDTHS_PER_DEGREE = 60_000;

/** Formats a position as "32.99000, -115.07000", which resolves about 1 m. */
export function formatDecimalDegrees({ lat, lon }: LatLon): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

function formatAngle(angleDeg: number): string {
  // Rounding before the split carries 59.9999' into the degrees.
  const thousandths = Math.round(Math.abs(angleDeg) * THOUSANDTHS_PER_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
  const minutes = (thousandths % THOUSANDTHS_PER_DEGREE) / 1000;
  return `${degrees}° ${minutes.toFixed(3).padStart(6, "0")}'`;
}

/** Formats each axis in degrees and decimal minutes: "N 32° 59.400'" and "W 115° 04.200'". */
export function formatDegreesMinutes({ lat, lon }: LatLon): { lat: string; lon: string } {
  return {
    lat: `${lat < 0 ? "S" : "N"} ${formatAngle(lat)}`,
    lon: `${lon < 0 ? "W" : "E"} ${formatAngle(lon)}`,
  };
}
