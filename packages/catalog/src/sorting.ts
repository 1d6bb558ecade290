import { computeDistanceM, type LatLon } from "@slipface/shared/geo";
import { getPlacePosition } from "./places";
import type { Place } from "./types";

// Pads numbers so that "Wash 2" precedes "Wash 10". Intl.Collator is slow on Hermes.
function buildSortKey(name: string): string {
  return name
    .toLowerCase()
    .replaceAll("'", "")
    .replace(/\d+/g, (digits) => digits.padStart(4, "0"));
}

export function sortPlacesByName(places: readonly Place[]): Place[] {
  return places
    .map((place) => ({ place, sortKey: buildSortKey(place.name) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ place }) => place);
}

/** Sorts nearest first, measuring from `origin` to each place's position at `nowMs`. */
export function sortPlacesByDistance(
  places: readonly Place[],
  origin: LatLon,
  nowMs: number,
): Place[] {
  return places
    .map((place) => ({
      place,
      distanceM: computeDistanceM(origin, getPlacePosition(place, nowMs)),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ place }) => place);
}
