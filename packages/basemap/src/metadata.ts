import { basemapMetadataSchema, type BasemapMetadata } from "@slipface/shared/basemap";
import { readFile } from "node:fs/promises";
import { z } from "zod";
import { wrapError } from "./errors";
import { computeZoomResolutionM, MIN_ZOOM } from "./grid/tileGrid";
import type { Coverage, Raster } from "./sources/types";
import type { Pyramid } from "./terrain/pyramid";

const creditsSchema = z.array(
  basemapMetadataSchema.shape.sources.element.omit({ role: true }).partial().strict(),
);

function roundResolutionM(resolutionM: number): number {
  return Number(resolutionM.toPrecision(2));
}

/** Overrides each raster's metadata with the entry of the same index in a `--credits` file. */
export async function applyCredits(
  rasters: readonly Raster[],
  creditsPath: string,
): Promise<Raster[]> {
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    const text = new TextDecoder().decode(await readFile(creditsPath));
    const { data: credits, error } = creditsSchema
      .length(rasters.length)
      .safeParse(JSON.parse(text));
    if (error) throw new Error(z.prettifyError(error));
    return rasters.map((raster, index) => ({
      ...raster,
      metadata: { ...raster.metadata, ...credits[index] },
    }));
  } catch (error) {
    throw wrapError(`--credits ${creditsPath}`, error);
  }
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
