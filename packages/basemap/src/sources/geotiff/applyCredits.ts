import { basemapMetadataSchema } from "@slipface/shared/basemap";
import { readFile } from "node:fs/promises";
import * as z from "zod";
import { wrapError } from "../../errors";
import type { Raster } from "../types";

const creditsSchema = z.array(
  basemapMetadataSchema.shape.sources.element.omit({ role: true }).partial().strict(),
);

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
