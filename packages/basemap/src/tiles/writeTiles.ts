import type { JpegOptions } from "sharp";
import { listTiles } from "../grid/tileGrid";
import { runStage, type Progress } from "../progress";
import type { Coverage } from "../sources/types";
import type { Pyramid } from "../terrain/pyramid";
import { TASK_CONCURRENCY, type TaskRunner } from "../workers/taskRunner";

const BYTES_PER_MB = 1_000_000;
const AERIAL_TARGET_SIZE_MB = 60;
/** Keeps the app under the 200 MB limit of a Google Play base module. */
const MAX_SIZE_MB = 150;
/** A prime, so that the samples do not line up in one column of tiles. */
const SAMPLE_INTERVAL = 23;

/** Relief's smooth gradients would show bands at a lower quality. Table 3 is mozjpeg's default. */
const RELIEF_ENCODING: JpegOptions = { quality: 88, quantizationTable: 3 };
const SMALLEST_AERIAL_ENCODING: JpegOptions = { quality: 50, mozjpeg: true };
const AERIAL_ENCODINGS = [85, 78, 70, 60].map((quality) => ({
  ...SMALLEST_AERIAL_ENCODING,
  quality,
}));

interface TileJob extends Coverage {
  pyramids: readonly Pyramid[];
  outputDirectory: string;
  tasks: Pick<TaskRunner, "measureTile" | "writeTile">;
  progress: Progress;
}

export interface TileSummary {
  tileCount: number;
  sizeMb: number;
}

/** Encodes a sample of the tiles, and returns the best quality whose estimated total meets the target. */
async function selectAerialEncoding({
  pyramids,
  bounds,
  maxZoom,
  tasks,
  progress,
}: TileJob): Promise<JpegOptions> {
  const tiles = listTiles(bounds, maxZoom);
  const samples = await runStage(
    tiles.filter((_, index) => index % SAMPLE_INTERVAL === 0),
    (tile) => tasks.measureTile({ pyramids, bounds, tile, encodings: AERIAL_ENCODINGS }),
    { label: "Estimating size", concurrency: TASK_CONCURRENCY, progress },
  );
  const encoding = AERIAL_ENCODINGS.find((_, index) => {
    const sampledBytes = samples.reduce((sum, sizesBytes) => sum + (sizesBytes[index] ?? 0), 0);
    return (sampledBytes / samples.length) * tiles.length <= AERIAL_TARGET_SIZE_MB * BYTES_PER_MB;
  });
  return encoding ?? SMALLEST_AERIAL_ENCODING;
}

/** Renders the full pyramid of tiles into `outputDirectory`. */
export async function writeTiles(job: TileJob): Promise<TileSummary> {
  const { pyramids, bounds, maxZoom, outputDirectory, tasks, progress } = job;
  const isAerial = pyramids.some(({ kind }) => kind === "photograph");
  const encoding = isAerial ? await selectAerialEncoding(job) : RELIEF_ENCODING;
  const sizesBytes = await runStage(
    listTiles(bounds, maxZoom),
    (tile) => tasks.writeTile({ pyramids, bounds, tile, encoding, outputDirectory }),
    { label: "Rendering tiles", concurrency: TASK_CONCURRENCY, progress },
  );
  const sizeMb = sizesBytes.reduce((sum, sizeBytes) => sum + sizeBytes, 0) / BYTES_PER_MB;
  if (sizeMb > MAX_SIZE_MB) {
    throw new Error(
      `The tiles total ${sizeMb.toFixed(1)} MB, above the limit of ${MAX_SIZE_MB} MB; reduce --bounds or --max-zoom`,
    );
  }
  return { tileCount: sizesBytes.length, sizeMb };
}
