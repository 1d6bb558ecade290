import { computeDistanceM } from "@slipface/shared/geo";
import type { LocationFix } from "@slipface/shared/location";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";

const OUTDATED_DISTANCE_M = 400;

interface SortOrder {
  /** The fix that the list is sorted from. */
  sortFix: LocationFix | null;
  /** True when the rider is no longer at `sortFix`. */
  isOutdated: boolean;
  refreshOrder: () => void;
  /** Stops the first fix from reordering the list. Call it when the rider touches the list. */
  lockOrder: () => void;
}

/**
 * Keeps rows from moving during a touch: the order changes only when the screen gains focus, on
 * `refreshOrder`, and on the first fix if the list has not been touched.
 */
export function useSortOrder(): SortOrder {
  const locationStore = useServices().stores.location;
  const [sortFix, setSortFix] = useState(locationStore.getState().fix);
  const isLockedRef = useRef(false);
  const isOutdated = useAppStore(
    "location",
    ({ fix }) =>
      fix !== null && (sortFix === null || computeDistanceM(sortFix, fix) > OUTDATED_DISTANCE_M),
  );

  const refreshOrder = useCallback(() => {
    const { fix } = locationStore.getState();
    isLockedRef.current = fix !== null;
    setSortFix(fix);
  }, [locationStore]);

  useFocusEffect(
    useCallback(() => {
      refreshOrder();
      return locationStore.subscribe(({ fix }) => {
        if (fix && !isLockedRef.current) refreshOrder();
      });
    }, [locationStore, refreshOrder]),
  );

  function lockOrder(): void {
    isLockedRef.current = true;
  }

  return { sortFix, isOutdated, refreshOrder, lockOrder };
}
