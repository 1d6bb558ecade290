import { mkdir } from "node:fs/promises";
import path from "node:path";
import type { Cell } from "../grid/pixelWindow";
import { runStage, SILENT_PROGRESS, type Progress } from "../progress";
import type { Raster } from "../sources/types";
import { TASK_CONCURRENCY, type TaskRunner } from "../workers/taskRunner";
import type { Pyramid } from "./pyramid";

/** Close to the pixel size of the minimum zoom. */
const TOP_LEVEL_RESOLUTION_M = 350;

function createPyramid(
  { kind, georeference, resolutionM, featherM, metadata }: Raster,
  directory: string,
): Pyramid {
  const overviewCount = Math.max(0, Math.ceil(Math.log2(TOP_LEVEL_RESOLUTION_M / resolutionM)));
  return {
    kind,
    georeference,
    resolutionM,
    featherM,
    metadata,
    directory,
    levelCount: 1 + overviewCount,
  };
}

/** Lists the chunks of the next coarser level that cover `childChunks`. */
function listParentChunks(childChunks: readonly Cell[]): Cell[] {
  const chunks = childChunks.map(({ column, row }) => ({ column: column >> 1, row: row >> 1 }));
  return [...new Map(chunks.map((chunk) => [`${chunk.column},${chunk.row}`, chunk])).values()];
}

async function writeOverviews(raster: Raster, pyramid: Pyramid, tasks: TaskRunner): Promise<void> {
  let chunks = raster.blocks.flatMap((block) => block.chunks);
  for (let level = 1; level < pyramid.levelCount; level++) {
    chunks = listParentChunks(chunks);
    await runStage(chunks, (chunk) => tasks.writeOverviewChunk({ pyramid, level, chunk }), {
      label: `Overview ${level}`,
      concurrency: TASK_CONCURRENCY,
      progress: SILENT_PROGRESS,
    });
  }
}

/**
 * Decodes each raster to a pyramid under `scratchDirectory`. A raster with no valid pixel, such as a
 * photograph of Mexico, gives no pyramid; it is an error when that leaves no elevation.
 */
export async function buildPyramids(
  rasters: readonly Raster[],
  scratchDirectory: string,
  tasks: TaskRunner,
  progress: Progress,
): Promise<Pyramid[]> {
  const pyramids: Pyramid[] = [];
  for (const [index, raster] of rasters.entries()) {
    const { blocks, ...header } = raster;
    const pyramid = createPyramid(raster, path.join(scratchDirectory, String(index)));
    await mkdir(pyramid.directory, { recursive: true });
    const blockValidities = await runStage(
      blocks,
      (block) => tasks.importBlock({ raster: header, block, pyramid }),
      {
        label: `Reading ${raster.kind}`,
        concurrency: TASK_CONCURRENCY,
        progress,
      },
    );
    if (!blockValidities.includes(true)) {
      progress.logMessage(`Warning: ${raster.label} has no valid pixel and is ignored.`);
      continue;
    }
    await writeOverviews(raster, pyramid, tasks);
    pyramids.push(pyramid);
  }
  if (!pyramids.some(({ kind }) => kind === "elevation")) {
    const labels = rasters.filter(({ kind }) => kind === "elevation").map(({ label }) => label);
    throw new Error(`${labels.join(", ")}: every height is nodata or out of range`);
  }
  return pyramids;
}
