import {
  CLOSURES,
  getPlacePosition,
  HAZARD_LINES,
  isPositionApproximate,
  PLACES,
  type Place,
} from "@slipface/catalog";
import type { WatchCatalog, WatchPlace } from "@slipface/shared/watch";

function convertRelocation(place: Place): WatchPlace["relocation"] {
  if (!place.relocation) return undefined;
  const { startsAt, endsAt, notice } = place.relocation;
  const startsAtMs = Date.parse(startsAt);
  return {
    ...getPlacePosition(place, startsAtMs),
    startsAtMs,
    endsAtMs: Date.parse(endsAt),
    notice,
  };
}

function convertPlace(place: Place): WatchPlace {
  const { id, name, lat, lon, essentialOrder, notice } = place;
  const isApproximate = isPositionApproximate(place);
  const relocation = convertRelocation(place);
  return { id, name, lat, lon, essentialOrder, isApproximate, notice, relocation };
}

/** Reduces the catalog to what the watch uses. plugins/withWatchApp.js calls it at prebuild. */
export function buildWatchCatalog(): WatchCatalog {
  return {
    places: PLACES.map(convertPlace),
    closures: CLOSURES.map(({ name, polygon }) => ({ name, paths: polygon })),
    hazards: HAZARD_LINES.map(({ name, paths }) => ({ name, paths })),
  };
}
