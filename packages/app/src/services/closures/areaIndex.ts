import { CLOSURES, HAZARD_LINES } from "@slipface/catalog";
import { buildAreaIndex, type AreaIndex } from "@slipface/shared/closures";

export const AREA_INDEX: AreaIndex = buildAreaIndex(CLOSURES, HAZARD_LINES);

/** Joins the distinct names of closures or hazard lines; one wilderness can be several polygons. */
export function joinFeatureNames(features: readonly { name: string }[]): string {
  return [...new Set(features.map(({ name }) => name))].join(", ");
}
