import { wrapError } from "../errors";
import { countMissingValues } from "../grid/missingValues";
import { copyOverlap, getCellWindow, type Cell } from "../grid/pixelWindow";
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

/** Decodes a block into chunks of level 0, and returns how many of their values are valid. */
export async function importBlock({ raster, block, pyramid }: ImportBlockTask): Promise<number> {
  const bands = await decodeBlock(raster, block).catch((error: unknown) => {
    throw wrapError(`${raster.label}: cannot decode the pixels`, error);
  });
  let validCount = 0;
  for (const [bandIndex, blockValues] of bands.entries()) {
    for (const chunk of block.chunks) {
      const values = new Float32Array(CHUNK_SIZE_PX ** 2).fill(NaN);
      copyOverlap(blockValues, block.rasterWindow, values, getCellWindow(chunk, CHUNK_SIZE_PX));
      writeChunk({ pyramid, level: 0, bandIndex }, chunk, values);
      validCount += values.length - countMissingValues(values);
    }
  }
  return validCount;
}

/** Reduces a square of four chunks to one. Each result is the mean of the valid values among 2 x 2. */
function halveResolution(values: Float32Array): Float32Array {
  const halved = new Float32Array(CHUNK_SIZE_PX ** 2);
  for (let row = 0; row < CHUNK_SIZE_PX; row++) {
    for (let column = 0; column < CHUNK_SIZE_PX; column++) {
      let sum = 0;
      let count = 0;
      for (let sourceRow = 2 * row; sourceRow < 2 * row + 2; sourceRow++) {
        for (let sourceColumn = 2 * column; sourceColumn < 2 * column + 2; sourceColumn++) {
          const value = values[sourceRow * 2 * CHUNK_SIZE_PX + sourceColumn] ?? NaN;
          if (Number.isNaN(value)) continue;
          sum += value;
          count++;
        }
      }
      halved[row * CHUNK_SIZE_PX + column] = count > 0 ? sum / count : NaN;
    }
  }
  return halved;
}

/** Writes one chunk of `level` from the four chunks beneath it. */
export function writeOverviewChunk({ pyramid, level, chunk }: OverviewChunkTask): void {
  for (const band of listBands(pyramid, level)) {
    const values = readWindow(
      { ...band, level: level - 1 },
      getCellWindow(chunk, 2 * CHUNK_SIZE_PX),
    );
    if (values !== null) writeChunk(band, chunk, halveResolution(values));
  }
}
