import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import {
  copyOverlap,
  getCellWindow,
  listCells,
  type Cell,
  type PixelWindow,
} from "../grid/pixelWindow";
import type { Raster } from "../sources/types";

export const CHUNK_SIZE_PX = 256;

/**
 * A raster decoded to uncompressed chunk files, in its own CRS. Each level has half the resolution
 * of the one before, so a read at any scale touches few pixels and memory does not grow with area.
 */
export interface Pyramid extends Pick<
  Raster,
  "kind" | "georeference" | "resolutionM" | "featherM" | "metadata"
> {
  directory: string;
  levelCount: number;
}

/** One band at one level of a pyramid. */
export interface PyramidBand {
  pyramid: Pyramid;
  level: number;
  bandIndex: number;
}

export function listBands(pyramid: Pyramid, level: number): PyramidBand[] {
  const bandIndexes = pyramid.kind === "photograph" ? [0, 1, 2] : [0];
  return bandIndexes.map((bandIndex) => ({ pyramid, level, bandIndex }));
}

function getChunkPath({ pyramid, level, bandIndex }: PyramidBand, { column, row }: Cell): string {
  return path.join(pyramid.directory, `${level}-${column}-${row}-${bandIndex}.raw`);
}

/** Stores a photograph as bytes, with 0 for a missing pixel, and other kinds as Float32. */
export function writeChunk(band: PyramidBand, chunk: Cell, values: Float32Array): void {
  if (band.pyramid.kind !== "photograph") {
    writeFileSync(getChunkPath(band, chunk), values);
    return;
  }
  const bytes = new Uint8ClampedArray(values.length);
  // Math.max keeps NaN, which a clamped array stores as 0.
  for (let index = 0; index < bytes.length; index++)
    bytes[index] = Math.max(1, values[index] ?? NaN);
  writeFileSync(getChunkPath(band, chunk), bytes);
}

function readChunk(band: PyramidBand, chunk: Cell): Float32Array | null {
  const chunkPath = getChunkPath(band, chunk);
  if (!existsSync(chunkPath)) return null;
  const bytes = readFileSync(chunkPath);
  if (band.pyramid.kind !== "photograph") {
    return new Float32Array(bytes.buffer, bytes.byteOffset, CHUNK_SIZE_PX ** 2);
  }
  const values = new Float32Array(bytes);
  for (let index = 0; index < values.length; index++) if (values[index] === 0) values[index] = NaN;
  return values;
}

/** Returns the pixels of `window`, with NaN for missing ones, or null when it touches no chunk. */
export function readWindow(band: PyramidBand, window: PixelWindow): Float32Array | null {
  let values: Float32Array | null = null;
  for (const chunk of listCells(window, CHUNK_SIZE_PX)) {
    const chunkValues = readChunk(band, chunk);
    if (chunkValues === null) continue;
    values ??= new Float32Array(window.width * window.height).fill(NaN);
    copyOverlap(chunkValues, getCellWindow(chunk, CHUNK_SIZE_PX), values, window);
  }
  return values;
}
