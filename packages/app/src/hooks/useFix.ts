import { computeOffset, type LatLon, type Offset } from "@slipface/shared/geo";
import { isFixStale, type LocationFix } from "@slipface/shared/location";
import { useAppStoreWhileFocused } from "./useAppStore";

export interface CurrentFix {
  fix: LocationFix | null;
  /** The age of a stale fix; null while the fix is fresh or missing. */
  staleAgeMs: number | null;
  isStale: boolean;
}

/** Re-renders on every fix while the screen is focused, so call it in the smallest component that needs it. */
export function useFix(): CurrentFix {
  const fix = useAppStoreWhileFocused("location", (location) => location.fix);
  const staleAgeMs = useAppStoreWhileFocused("session", ({ nowMs }) =>
    fix && isFixStale(fix, nowMs) ? nowMs - fix.t : null,
  );
  return { fix, staleAgeMs, isStale: staleAgeMs !== null };
}

/** Returns the live distance and bearing from the rider to `position`; `offset` is null without a fix. */
export function useOffsetTo(position: LatLon): CurrentFix & { offset: Offset | null } {
  const currentFix = useFix();
  return { ...currentFix, offset: currentFix.fix && computeOffset(currentFix.fix, position) };
}
