import type { LatLon } from "@slipface/shared/geo";
import placeRecords from "../data/places.json";
import type { Place, PlaceRelocation } from "./types";

// The tests validate the file against a schema, so the app does not pay for that at start-up.
export const PLACES = placeRecords as readonly Place[];

export const ESSENTIAL_PLACES: readonly Place[] = PLACES.filter((place) => place.essential).sort(
  (first, second) => (first.essentialOrder ?? 0) - (second.essentialOrder ?? 0),
);

const PLACES_BY_ID = new Map(PLACES.map((place) => [place.id, place]));

export function findPlace(id: string): Place | undefined {
  return PLACES_BY_ID.get(id);
}

export function isPositionApproximate({ positionConfidence }: Place): boolean {
  return positionConfidence === "low" || positionConfidence === "estimated";
}

/** Returns the place's relocation if `nowMs` is within its period. */
export function findActiveRelocation(
  { relocation }: Place,
  nowMs: number,
): PlaceRelocation | undefined {
  if (!relocation) return undefined;
  const isActive =
    nowMs >= Date.parse(relocation.startsAt) && nowMs < Date.parse(relocation.endsAt);
  return isActive ? relocation : undefined;
}

/** Returns the position that guidance leads to at `nowMs`: the temporary site during a relocation. */
export function getPlacePosition(place: Place, nowMs: number): LatLon {
  const relocation = findActiveRelocation(place, nowMs);
  const temporarySite = relocation && findPlace(relocation.placeId);
  const { lat, lon } = temporarySite ?? place;
  return { lat, lon };
}
