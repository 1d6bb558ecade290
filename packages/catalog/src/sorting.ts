import { computeDistanceM, type LatLon } from "@slipface/shared/geo";
import { getPlacePosition } from "./places";
import type { Place } from "./types";

// Pads numbers so that "Wash 2" precedes "Wash 10". Intl.Collator is slow on Hermes.
function buildNameKey(name: string): string {
  return name
    .toLowerCase()
    .replaceAll("'", "")
    .replace(/\d+/g, (digits) => digits.padStart(4, "0"));
}

/** A stable ascending sort that computes each key once. */
export function sortByKey<Item>(
  items: readonly Item[],
  computeKey: (item: Item) => string | number,
): Item[] {
  return items
    .map((item) => ({ item, key: computeKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return sortByKey(items, ({ name }) => buildNameKey(name));
}

/** Sorts nearest first, measuring from `origin` to each place's position at `nowMs`. */
export function sortPlacesByDistance(
  places: readonly Place[],
  origin: LatLon,
  nowMs: number,
): Place[] {
  return sortByKey(places, (place) => computeDistanceM(origin, getPlacePosition(place, nowMs)));
}
