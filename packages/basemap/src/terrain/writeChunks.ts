import { wrapError } from "../errors";
import { allocateValues, runInArena } from "../grid/arena";
import { hasValidValue } from "../grid/missingValues";
import { copyOverlap, getCellWindow, type Cell } from "../grid/pixelWindow";
import { releaseBuffer } from "../grid/releaseBuffer";
import { decodeBlock } from "../sources/decodeBlock";
import type { Raster, RasterBlock } from "../sources/types";
import { CHUNK_SIZE_PX, listBands, readWindow, writeChunk, type Pyramid } from "./pyramid";

export interface ImportBlockTask {
  raster: Pick<Raster, "label" | "kind" | "sampleConversion">;
  block: RasterBlock;
  pyramid: Pyramid;
}

export interface OverviewChunkTask {
  pyramid: Pyramid;
  level: number;
  chunk: Cell;
}

/** Decodes a block into chunks of level 0, and tells whether they hold a valid pixel. */
export async function importBlock({ raster, block, pyramid }: ImportBlockTask): Promise<boolean> {
  const bands = await decodeBlock(raster, block).catch((error: unknown) => {
    throw wrapError(`${raster.label}: cannot decode the pixels`, error);
  });
  const values = new Float32Array(CHUNK_SIZE_PX ** 2);
  let hasValidPixel = false;
  for (const [bandIndex, blockValues] of bands.entries()) {
    for (const chunk of block.chunks) {
      values.fill(NaN);
      copyOverlap(blockValues, block.rasterWindow, values, getCellWindow(chunk, CHUNK_SIZE_PX));
      writeChunk({ pyramid, level: 0, bandIndex }, chunk, values);
      hasValidPixel ||= hasValidValue(values);
    }
  }
  for (const { buffer } of [...bands, values]) releaseBuffer(buffer);
  return hasValidPixel;
}

/** Returns the mean of the valid values, or NaN when both are missing. */
function averageValidValues(first: number, second: number): number {
  if (Number.isNaN(first)) return second;
  return Number.isNaN(second) ? first : (first + second) / 2;
}

/** Reduces a square of four chunks to one, by averaging each 2 x 2 pixels. */
function halveResolution(values: Float32Array): Float32Array {
  const width = 2 * CHUNK_SIZE_PX;
  const halved = allocateValues(CHUNK_SIZE_PX ** 2);
  for (let row = 0; row < CHUNK_SIZE_PX; row++) {
    for (let column = 0; column < CHUNK_SIZE_PX; column++) {
      const top = 2 * (row * width + column);
      const bottom = top + width;
      halved[row * CHUNK_SIZE_PX + column] = averageValidValues(
        averageValidValues(values[top] ?? NaN, values[top + 1] ?? NaN),
        averageValidValues(values[bottom] ?? NaN, values[bottom + 1] ?? NaN),
      );
    }
  }
  return halved;
}

/** Writes one chunk of `level` from the four chunks beneath it. */
export function writeOverviewChunk({ pyramid, level, chunk }: OverviewChunkTask): void {
  const window = getCellWindow(chunk, 2 * CHUNK_SIZE_PX);
  runInArena(() => {
    for (const band of listBands(pyramid, level)) {
      const values = readWindow({ ...band, level: level - 1 }, window);
      if (values !== null) writeChunk(band, chunk, halveResolution(values));
    }
  });
}
