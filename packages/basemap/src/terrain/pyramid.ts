import { closeSync, existsSync, openSync, readSync, writeFileSync } from "node:fs";
import path from "node:path";
import { allocateValues } from "../grid/arena";
import {
  copyOverlap,
  getCellWindow,
  listCells,
  type Cell,
  type PixelWindow,
} from "../grid/pixelWindow";
import type { Raster } from "../sources/types";

export const CHUNK_SIZE_PX = 256;

const chunkBuffers = {
  bytes: new Uint8Array(CHUNK_SIZE_PX ** 2),
  values: new Float32Array(CHUNK_SIZE_PX ** 2),
};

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

function readFileInto(filePath: string, target: Float32Array | Uint8Array): void {
  const descriptor = openSync(filePath, "r");
  try {
    readSync(descriptor, target);
  } finally {
    closeSync(descriptor);
  }
}

/** The result is valid until the next call. */
function readChunk(band: PyramidBand, chunk: Cell): Float32Array | null {
  const chunkPath = getChunkPath(band, chunk);
  if (!existsSync(chunkPath)) return null;
  const { bytes, values } = chunkBuffers;
  if (band.pyramid.kind !== "photograph") {
    readFileInto(chunkPath, values);
    return values;
  }
  readFileInto(chunkPath, bytes);
  for (let index = 0; index < values.length; index++) values[index] = bytes[index] || Number.NaN;
  return values;
}

/** Returns the pixels of `window`, with NaN for missing ones, or null when it touches no chunk. */
export function readWindow(band: PyramidBand, window: PixelWindow): Float32Array | null {
  let values: Float32Array | null = null;
  for (const chunk of listCells(window, CHUNK_SIZE_PX)) {
    const chunkValues = readChunk(band, chunk);
    if (chunkValues === null) continue;
    values ??= allocateValues(window.width * window.height).fill(NaN);
    copyOverlap(chunkValues, getCellWindow(chunk, CHUNK_SIZE_PX), values, window);
  }
  return values;
}
