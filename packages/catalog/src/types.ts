import type { LatLon, LonLatPair } from "@slipface/shared/geo";

export type PlaceCategory = "camp" | "poi" | "vendor" | "food" | "ranger";

/** A period during which a place operates from another catalog place. */
export interface PlaceRelocation {
  placeId: string;
  /** ISO timestamp, inclusive. */
  startsAt: string;
  /** ISO timestamp, exclusive. */
  endsAt: string;
  /** Shown to the rider during the period. */
  notice: string;
}

export interface Place extends LatLon {
  id: string;
  name: string;
  /** Other names that riders use; search matches them too. */
  aliases: readonly string[];
  category: PlaceCategory;
  elevationFt: number;
  /** The likely error of `lat` and `lon`. */
  positionAccuracyM: number;
  /** "estimated" means that no source gives a coordinate and we derived one. */
  positionConfidence: "high" | "medium" | "low" | "estimated";
  /** Tells the rider why the position is approximate, or that it represents a large area. */
  positionNote?: string;
  /** Measurements are written in ft, mi and mph; `convertMeasurements` translates them. */
  story: string;
  /** A hazard or restriction at the place. */
  notice?: string;
  /** The closure that contains the place. */
  closureId?: string;
  relocation?: PlaceRelocation;
  /** A file name in the pictures directory. */
  photoAsset: string;
  /** Present only when `photoAsset` is a photograph instead of a rendered terrain view. */
  photoCredit?: string;
  essential: boolean;
  essentialOrder: number | null;
  /** The publishers of the position and of the story's facts. */
  sources: readonly string[];
}

export interface Road {
  id: string;
  name: string;
  kind: "highway" | "road" | "railway";
  paths: readonly (readonly LonLatPair[])[];
}

/** Text for riders about one bundled dataset. */
export interface DataCredit {
  subject: string;
  credit: string;
  date: string;
}
