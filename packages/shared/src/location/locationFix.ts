import type { LatLon } from "../geo";

/** The worst horizontal accuracy that is trusted for recording, marking camp and closure edges. */
export const MAX_FIX_ACCURACY_M = 30;
export const STALE_FIX_AGE_MS = 30_000;
const MAX_MARKING_FIX_AGE_MS = 10_000;

export interface LocationFix extends LatLon {
  /** Epoch milliseconds. */
  t: number;
  /** Meters above sea level. */
  altM: number | null;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
  accuracyM: number;
}

export function isFixStale(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.t > STALE_FIX_AGE_MS;
}

/** Tests whether `fix` is recent and accurate enough to store as the rider's position without confirmation. */
export function isFixMarkable(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.t < MAX_MARKING_FIX_AGE_MS && fix.accuracyM <= MAX_FIX_ACCURACY_M;
}

/** A fix up to this much older than the last one is a repeated or late delivery, not a clock step. */
const MAX_REDELIVERY_AGE_MS = 600_000;

export function isRedelivery(
  previous: Pick<LocationFix, "t">,
  fix: Pick<LocationFix, "t">,
): boolean {
  const ageMs = previous.t - fix.t;
  return ageMs >= 0 && ageMs <= MAX_REDELIVERY_AGE_MS;
}
