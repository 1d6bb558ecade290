import { PLACES } from "@slipface/catalog";
import { buildEdgeIndex, isInsideRings, isNearEdge } from "@slipface/shared/closures";
import { computeDistanceM, type LatLon, type LonLatPair } from "@slipface/shared/geo";

/** A generous outline of the dune field, estimated from the sand in the reflectance raster. */
const DUNE_OUTLINE: readonly LonLatPair[] = [
  [-115.355, 33.19],
  [-115.31, 33.165],
  [-115.22, 33.09],
  [-115.09, 33.02],
  [-114.98, 32.935],
  [-114.89, 32.825],
  [-114.84, 32.77],
  [-114.77, 32.725],
  [-114.77, 32.68],
  [-114.925, 32.68],
  [-114.965, 32.745],
  [-115.035, 32.812],
  [-115.118, 32.895],
  [-115.19, 32.965],
  [-115.268, 33.055],
  [-115.33, 33.125],
  [-115.355, 33.19],
];
const DUNE_EDGES = buildEdgeIndex([DUNE_OUTLINE]);
const PLACE_RADIUS_M = 800;

/** Tells whether the circle around `center` touches the dunes or the surroundings of a catalog place. */
export function isNearDetailArea(center: LatLon, radiusM: number): boolean {
  return (
    isInsideRings(DUNE_EDGES, center) ||
    isNearEdge(DUNE_EDGES, center, radiusM) ||
    PLACES.some((place) => computeDistanceM(place, center) < PLACE_RADIUS_M + radiusM)
  );
}
