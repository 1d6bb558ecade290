import { findCrossings, type Crossings } from "@slipface/shared/closures";
import type { LatLon } from "@slipface/shared/geo";
import { AREA_INDEX } from "../services/closures/areaIndex";
import { resolveDestination, type Destination } from "../services/guidance/resolveDestination";
import { useAppStore } from "./useAppStore";
import { useFix } from "./useFix";
import { useServices } from "./useServices";

/** Returns where straight-line guidance leads, or null when it is not running. */
export function useDestination(): Destination | null {
  // These are the stores that resolveDestination reads.
  useAppStore("guidance", (guidance) => guidance.target);
  useAppStore("camp", (state) => state.camp);
  useAppStore("waypoints", (state) => state.waypoints);
  return resolveDestination(useServices());
}

export function useHasArrived(): boolean {
  return useAppStore("guidance", (guidance) => guidance.arrivedAtMs !== null);
}

/** Returns what the straight line from the rider to `destination` crosses. */
export function useCrossings(destination: LatLon): Crossings {
  const { fix } = useFix();
  return fix ? findCrossings(AREA_INDEX, fix, destination) : { closures: [], hazards: [] };
}
