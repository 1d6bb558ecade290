import {
  ESSENTIAL_PLACES,
  PLACES,
  sortPlacesByDistance,
  sortByName,
  type Place,
  type PlaceCategory,
} from "@slipface/catalog";
import type { LocationFix } from "@slipface/shared/location";

export const PLACE_TABS = ["essentials", "camps", "pointsOfInterest", "services"] as const;

export type PlaceTab = (typeof PLACE_TABS)[number];

const CATEGORY_TABS: Record<PlaceCategory, PlaceTab> = {
  camp: "camps",
  poi: "pointsOfInterest",
  vendor: "services",
  food: "services",
  ranger: "services",
};

/** Essentials keep their set order; other tabs are sorted by distance from `sortFix`, or by name without one. */
export function listTabPlaces(tab: PlaceTab, sortFix: LocationFix | null): readonly Place[] {
  if (tab === "essentials") return ESSENTIAL_PLACES;
  const places = PLACES.filter((place) => CATEGORY_TABS[place.category] === tab);
  return sortFix ? sortPlacesByDistance(places, sortFix, sortFix.t) : sortByName(places);
}
