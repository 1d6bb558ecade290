import Flatbush from "flatbush";
import {
  computeBounds,
  convertToLatLon,
  findIntersectionFraction,
  offsetPosition,
  projectOntoSegment,
  type Bounds,
  type LatLon,
  type LonLatPair,
} from "../geo";

type Edge = readonly [start: LatLon, end: LatLon];

/** The edges of a polygon's rings, or of a line's paths, in a spatial index. */
export interface EdgeIndex {
  edges: Edge[];
  tree: Flatbush;
}

function listEdges(path: readonly LonLatPair[]): Edge[] {
  const vertices = path.map(convertToLatLon);
  return vertices.flatMap((start, index): Edge[] => {
    const end = vertices[index + 1];
    return end ? [[start, end]] : [];
  });
}

export function buildEdgeIndex(paths: readonly (readonly LonLatPair[])[]): EdgeIndex {
  const edges = paths.flatMap(listEdges);
  const tree = new Flatbush(edges.length);
  for (const edge of edges) {
    const { west, south, east, north } = computeBounds(edge);
    tree.add(west, south, east, north);
  }
  tree.finish();
  return { edges, tree };
}

function findEdges({ edges, tree }: EdgeIndex, { west, south, east, north }: Bounds): Edge[] {
  const isDisjoint = west > tree.maxX || east < tree.minX || south > tree.maxY || north < tree.minY;
  if (isDisjoint) return [];
  return tree
    .search(west, south, east, north)
    .map((edgeIndex) => edges[edgeIndex])
    .filter((edge) => edge !== undefined);
}

/** Even-odd test along a ray to the east, so a position in a hole is outside. */
export function isInsideRings(rings: EdgeIndex, { lat, lon }: LatLon): boolean {
  let isInside = false;
  for (const [start, end] of findEdges(rings, { west: lon, south: lat, east: 180, north: lat })) {
    if (start.lat > lat === end.lat > lat) continue;
    const crossingLon =
      start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
    if (crossingLon > lon) isInside = !isInside;
  }
  return isInside;
}

export function isNearEdge(index: EdgeIndex, position: LatLon, radiusM: number): boolean {
  const searchBounds = computeBounds([
    offsetPosition(position, -radiusM, -radiusM),
    offsetPosition(position, radiusM, radiusM),
  ]);
  return findEdges(index, searchBounds).some(
    ([start, end]) => projectOntoSegment(position, start, end).distanceM < radiusM,
  );
}

/** Returns the fraction of the segment `from`-`to` at which it first meets an edge, or null. */
export function findFirstCrossingFraction(
  index: EdgeIndex,
  from: LatLon,
  to: LatLon,
): number | null {
  let firstFraction: number | null = null;
  for (const [start, end] of findEdges(index, computeBounds([from, to]))) {
    const fraction = findIntersectionFraction(from, to, start, end);
    if (fraction !== null) firstFraction = Math.min(fraction, firstFraction ?? 1);
  }
  return firstFraction;
}
