import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { wrapError } from "./errors";
import { createMetadata } from "./metadata";
import type { CliOptions } from "./options";
import { stageOutput } from "./outputDirectory";
import { planPictures, type PlannedPicture } from "./pictures/planPictures";
import { runStage, type Progress } from "./progress";
import { createGeoTiffSource } from "./sources/geotiff/geoTiffSource";
import type { Raster } from "./sources/types";
import { buildPyramids } from "./terrain/buildPyramids";
import { writeTiles, type TileSummary } from "./tiles/writeTiles";
import type { TaskRunner } from "./workers/taskRunner";

const RETRY_DELAY_MS = 2000;
/** Four pictures at once bring peak memory close to 1.5 GB. */
const PICTURE_CONCURRENCY = 3;

/** Imports the USGS client and the credits parser on demand, because zod is slow to load. */
async function loadRasters(options: CliOptions, progress: Progress): Promise<Raster[]> {
  const { elevation, imagery, credits, baseUrl, cache, timeoutMs, retries } = options;
  if (elevation === undefined) {
    const { createUsgsSource } = await import("./sources/usgs/usgsSource");
    const policy = { timeoutMs, retryCount: retries, retryDelayMs: RETRY_DELAY_MS };
    const usgsSource = createUsgsSource({ baseUrl, cacheDirectory: cache, ...policy });
    return usgsSource.loadRasters(options, progress);
  }
  const geoTiffSource = createGeoTiffSource({ elevationPaths: elevation, imageryPath: imagery });
  const rasters = await geoTiffSource.loadRasters(options, progress);
  if (credits === undefined) return rasters;
  const { applyCredits } = await import("./sources/geotiff/applyCredits");
  return applyCredits(rasters, credits);
}

async function createPictureDirectories(pictures: readonly PlannedPicture[]): Promise<void> {
  for (const { label, outputPath } of pictures) {
    await mkdir(path.dirname(outputPath), { recursive: true }).catch((error: unknown) => {
      throw wrapError(label, error);
    });
  }
}

/** Builds a basemap beside `options.output`, and replaces that directory only when every step succeeded. */
export async function buildBasemap(
  options: CliOptions,
  tasks: TaskRunner,
  progress: Progress,
): Promise<TileSummary> {
  const coverage = { bounds: options.bounds, maxZoom: options.maxZoom };
  // The output paths are checked first, so that a bad one does not fail after a long download.
  const pictures = planPictures(options);
  await createPictureDirectories(pictures);
  const output = stageOutput(options.output);
  try {
    const rasters = await loadRasters(options, progress);
    const pyramids = await buildPyramids(rasters, output.scratchDirectory, tasks, progress);
    const summary = await writeTiles({
      ...coverage,
      pyramids,
      outputDirectory: output.tileDirectory,
      tasks,
      progress,
    });
    const metadata = JSON.stringify(createMetadata(pyramids, coverage), null, 2);
    await writeFile(path.join(output.tileDirectory, "metadata.json"), `${metadata}\n`);
    await runStage(pictures, (picture) => tasks.writePicture({ ...picture, pyramids }), {
      label: "Rendering pictures",
      concurrency: PICTURE_CONCURRENCY,
      progress,
    });
    output.publishTiles();
    return summary;
  } finally {
    output.removeWorkDirectory();
  }
}
