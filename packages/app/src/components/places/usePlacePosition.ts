import { getPlacePosition, type Place } from "@slipface/catalog";
import type { LatLon } from "@slipface/shared/geo";
import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "../../hooks/useAppStore";

/** Returns where `place` is now. The object changes only when a relocation starts or ends. */
export function usePlacePosition(place: Place): LatLon {
  return useAppStore(
    "session",
    useShallow(({ nowMs }) => getPlacePosition(place, nowMs)),
  );
}
