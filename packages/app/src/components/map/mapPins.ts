import { getPlacePosition, PLACES, type Place, type PlaceCategory } from "@slipface/catalog";
import type { MapPin } from "@slipface/map";
import type { Camp, Waypoint } from "@slipface/shared/schemas";
import { PIN_COLORS, WAYPOINT_PIN_COLORS } from "../../theme/colors";
import type { IconName } from "../ui";

// The id of each of these pins is the route that a press on it opens.

export interface PinAppearance {
  icon: IconName;
  color: string;
}

export const CAMP_PIN: PinAppearance = { icon: "flag", color: PIN_COLORS.camp };
export const ESSENTIAL_PIN: PinAppearance = { icon: "star", color: PIN_COLORS.essential };
export const CATEGORY_PINS: Record<PlaceCategory, PinAppearance> = {
  camp: { icon: "tent", color: PIN_COLORS.campground },
  poi: { icon: "image-filter-hdr", color: PIN_COLORS.landmark },
  vendor: { icon: "storefront", color: PIN_COLORS.service },
  food: { icon: "silverware-fork-knife", color: PIN_COLORS.service },
  ranger: { icon: "shield-star", color: PIN_COLORS.service },
};

export const LABEL_PRIORITY = { place: 1, essential: 2, waypoint: 3, camp: 4, destination: 5 };

export function buildPlacePin(place: Place, nowMs: number): MapPin {
  const { lat, lon } = getPlacePosition(place, nowMs);
  return {
    ...(place.essential ? ESSENTIAL_PIN : CATEGORY_PINS[place.category]),
    id: `/place/${place.id}`,
    lat,
    lon,
    label: place.name,
    labelPriority: place.essential ? LABEL_PRIORITY.essential : LABEL_PRIORITY.place,
    canCluster: true,
  };
}

export function buildPlacePins(nowMs: number): MapPin[] {
  return PLACES.map((place) => buildPlacePin(place, nowMs));
}

export function buildWaypointPin({ id, lat, lon, name, color }: Waypoint): MapPin {
  return {
    id: `/waypoint/${id}`,
    lat,
    lon,
    label: name,
    icon: "map-marker",
    color: WAYPOINT_PIN_COLORS[color],
    labelPriority: LABEL_PRIORITY.waypoint,
    canCluster: true,
  };
}

export function buildCampPin({ lat, lon }: Camp, label: string): MapPin {
  return {
    ...CAMP_PIN,
    id: "/camp",
    lat,
    lon,
    label,
    labelPriority: LABEL_PRIORITY.camp,
    canCluster: false,
  };
}
