import type { BasemapMetadata } from "@slipface/shared/basemap";
import { computeZoomResolutionM, MIN_ZOOM } from "./grid/tileGrid";
import type { Coverage } from "./sources/types";
import type { Pyramid } from "./terrain/pyramid";

function roundResolutionM(resolutionM: number): number {
  return Number(resolutionM.toPrecision(2));
}

export function createMetadata(
  pyramids: readonly Pyramid[],
  { bounds, maxZoom }: Coverage,
): BasemapMetadata {
  // One dataset can supply several pyramids, at different resolutions.
  const sources = new Map(pyramids.map(({ metadata }) => [JSON.stringify(metadata), metadata]));
  return {
    kind: pyramids.some(({ kind }) => kind === "photograph") ? "aerial" : "relief",
    bounds,
    minZoom: MIN_ZOOM,
    maxZoom,
    resolutionM: roundResolutionM(computeZoomResolutionM(bounds, maxZoom)),
    sources: [...sources.values()].map((source) => ({
      ...source,
      resolutionM: roundResolutionM(source.resolutionM),
    })),
  };
}
