// Generates rides at 1 Hz. Positions are given in meters east and north of RIDE_ORIGIN.
import { offsetPosition, type LatLon } from "../../src/geo";
import type { LocationFix } from "../../src/location";

const RIDE_ORIGIN: LatLon = { lat: 32.96, lon: -115.13 };
export const RIDE_START_MS = Date.parse("2027-01-09T16:00:00Z");

export interface RideOptions {
  durationS: number;
  /** A constant, or a function of the seconds since the start. */
  speedMps?: number | ((elapsedS: number) => number);
  computeAltitudeM?: (distanceM: number) => number | null;
  origin?: LatLon;
  startMs?: number;
}

/** Returns the `durationS + 1` exact fixes of a ride due east. */
export function buildRide({
  durationS,
  speedMps = 10,
  computeAltitudeM = () => 100,
  origin = RIDE_ORIGIN,
  startMs = RIDE_START_MS,
}: RideOptions): LocationFix[] {
  let distanceM = 0;
  return Array.from({ length: durationS + 1 }, (_, elapsedS) => {
    const currentSpeedMps = typeof speedMps === "number" ? speedMps : speedMps(elapsedS);
    if (elapsedS > 0) distanceM += currentSpeedMps;
    return {
      ...offsetPosition(origin, distanceM, 0),
      t: startMs + elapsedS * 1000,
      altM: computeAltitudeM(distanceM),
      speedMps: currentSpeedMps,
      courseDeg: 90,
      accuracyM: 5,
    };
  });
}

/** Returns the altitude profile of sinusoidal dunes, starting in a valley at 100 m. */
export function createDuneProfile(
  heightM: number,
  wavelengthM: number,
): (distanceM: number) => number {
  return (distanceM) => 100 + heightM * Math.sin((Math.PI * distanceM) / wavelengthM) ** 2;
}

export function moveFix(fix: LocationFix, eastM: number, northM: number): LocationFix {
  return { ...fix, ...offsetPosition(fix, eastM, northM) };
}

/** Returns `fixes` with the fields from `computeChange` applied to the fix at `fixIndex`. */
export function changeFix(
  fixes: readonly LocationFix[],
  fixIndex: number,
  computeChange: (fix: LocationFix) => Partial<LocationFix>,
): LocationFix[] {
  return fixes.map((fix, index) => (index === fixIndex ? { ...fix, ...computeChange(fix) } : fix));
}
