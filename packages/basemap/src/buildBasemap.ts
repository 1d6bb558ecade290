import { writeFile } from "node:fs/promises";
import path from "node:path";
import { createMetadata } from "./metadata";
import type { CliOptions } from "./options";
import { stageOutput } from "./outputDirectory";
import { renderFirstLaunchPicture } from "./pictures/renderFirstLaunchPicture";
import { renderPlacePictures } from "./pictures/renderPlacePictures";
import type { Progress, ProgressStage } from "./progress";
import { createGeoTiffSource } from "./sources/geotiff/geoTiffSource";
import type { Raster } from "./sources/types";
import { buildPyramids } from "./terrain/buildPyramids";
import { createTerrainReader } from "./terrain/terrainReader";
import type { TerrainReader } from "./terrain/types";
import { writeTiles, type TileSummary } from "./tiles/writeTiles";
import type { TaskRunner } from "./workers/taskRunner";

const RETRY_DELAY_MS = 2000;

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

async function renderPictures(
  terrain: TerrainReader,
  { bounds, pictures, firstLaunchPicture }: CliOptions,
  progress: Progress,
): Promise<void> {
  if (firstLaunchPicture !== undefined) await renderFirstLaunchPicture(terrain, firstLaunchPicture);
  if (pictures === false) return;
  let stage: ProgressStage | undefined;
  try {
    await renderPlacePictures({
      terrain,
      bounds,
      outputDirectory: pictures,
      onProgress(_completedCount, totalCount) {
        stage ??= progress.startStage("Rendering pictures", totalCount);
        stage.increment();
      },
    });
  } finally {
    stage?.stop();
  }
}

/** Builds a basemap beside `options.output`, and replaces that directory only when every step succeeded. */
export async function buildBasemap(
  options: CliOptions,
  tasks: TaskRunner,
  progress: Progress,
): Promise<TileSummary> {
  const coverage = { bounds: options.bounds, maxZoom: options.maxZoom };
  const rasters = await loadRasters(options, progress);
  const output = stageOutput(options.output);
  try {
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
    await renderPictures(createTerrainReader(pyramids), options, progress);
    output.publish();
    return summary;
  } finally {
    output.remove();
  }
}
