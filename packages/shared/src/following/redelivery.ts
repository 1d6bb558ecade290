import type { LocationFix } from "../location";

/** A fix up to this much older than the last one is a repeated or late delivery, not a clock step. */
const MAX_REDELIVERY_AGE_MS = 600_000;

export function isRedelivery(previous: Pick<LocationFix, "t">, fix: LocationFix): boolean {
  const ageMs = previous.t - fix.t;
  return ageMs >= 0 && ageMs <= MAX_REDELIVERY_AGE_MS;
}
