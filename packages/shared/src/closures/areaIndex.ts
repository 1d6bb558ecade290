import type { LatLon } from "../geo";
import {
  buildEdgeIndex,
  findFirstCrossingFraction,
  isInsideRings,
  type EdgeIndex,
} from "./edgeIndex";
import type { ClosureArea, HazardLine } from "./types";

interface IndexedFeature<Feature> {
  feature: Feature;
  edges: EdgeIndex;
}

export interface AreaIndex {
  closures: IndexedFeature<ClosureArea>[];
  hazards: IndexedFeature<HazardLine>[];
}

/** What a straight line meets, each list in the order met. */
export interface Crossings {
  closures: ClosureArea[];
  hazards: HazardLine[];
}

export function buildAreaIndex(
  closures: readonly ClosureArea[],
  hazards: readonly HazardLine[],
): AreaIndex {
  return {
    closures: closures.map((feature) => ({ feature, edges: buildEdgeIndex(feature.polygon) })),
    hazards: hazards.map((feature) => ({ feature, edges: buildEdgeIndex(feature.paths) })),
  };
}

export function findContainingClosures(area: AreaIndex, position: LatLon): ClosureArea[] {
  return area.closures
    .filter(({ edges }) => isInsideRings(edges, position))
    .map(({ feature }) => feature);
}

function sortByFraction<Feature>(
  features: IndexedFeature<Feature>[],
  findFraction: (edges: EdgeIndex) => number | null,
): Feature[] {
  const matches: { feature: Feature; fraction: number }[] = [];
  for (const { feature, edges } of features) {
    const fraction = findFraction(edges);
    if (fraction !== null) matches.push({ feature, fraction });
  }
  return matches
    .sort((left, right) => left.fraction - right.fraction)
    .map(({ feature }) => feature);
}

/** Lists what the segment `from`-`to` meets. A segment wholly inside a closure meets that closure. */
export function findCrossings(area: AreaIndex, from: LatLon, to: LatLon): Crossings {
  return {
    closures: sortByFraction(area.closures, (edges) =>
      isInsideRings(edges, from) ? 0 : findFirstCrossingFraction(edges, from, to),
    ),
    hazards: sortByFraction(area.hazards, (edges) => findFirstCrossingFraction(edges, from, to)),
  };
}
