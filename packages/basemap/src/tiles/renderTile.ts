import type { Bounds } from "@slipface/shared/geo";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp, { type JpegOptions, type Sharp } from "sharp";
import { runInArena } from "../grid/arena";
import { interpolateValue, computeSmoothstep } from "../grid/interpolation";
import { projectBounds } from "../grid/mercator";
import { getCellWindow, intersectWindows, type PixelWindow } from "../grid/pixelWindow";
import { releaseBuffer } from "../grid/releaseBuffer";
import { getWorldGrid, getWorldWindow, TILE_SIZE_PX, type Tile } from "../grid/tileGrid";
import { BACKGROUND_COLOR } from "../shading/palette";
import { shadeTerrain } from "../shading/shadeTerrain";
import type { Pyramid } from "../terrain/pyramid";
import { createTerrainReader } from "../terrain/terrainReader";

const EDGE_FADE_PX = 12;

interface TileTask {
  pyramids: readonly Pyramid[];
  bounds: Bounds;
  tile: Tile;
}

export interface WriteTileTask extends TileTask {
  encoding: JpegOptions;
  outputDirectory: string;
}

export interface MeasureTileTask extends TileTask {
  encodings: readonly JpegOptions[];
}

/** Fades the pixels of `window` into the background color along the edges of `boundsWindow`. */
function fadeEdges(
  pixels: Uint8ClampedArray,
  window: PixelWindow,
  boundsWindow: PixelWindow,
): void {
  function computeOpacities(start: number, length: number, boundsLength: number): Float32Array {
    return Float32Array.from({ length }, (_, index) =>
      computeSmoothstep(0, EDGE_FADE_PX, Math.min(start + index + 1, boundsLength - start - index)),
    );
  }
  const columnOpacities = computeOpacities(
    window.left - boundsWindow.left,
    window.width,
    boundsWindow.width,
  );
  const rowOpacities = computeOpacities(
    window.top - boundsWindow.top,
    window.height,
    boundsWindow.height,
  );
  if (Math.min(...columnOpacities, ...rowOpacities) === 1) return;
  for (let row = 0; row < window.height; row++) {
    for (let column = 0; column < window.width; column++) {
      const opacity = (rowOpacities[row] ?? 0) * (columnOpacities[column] ?? 0);
      if (opacity === 1) continue;
      const offset = 3 * (row * window.width + column);
      pixels[offset] = interpolateValue(BACKGROUND_COLOR.red, pixels[offset] ?? 0, opacity);
      pixels[offset + 1] = interpolateValue(
        BACKGROUND_COLOR.green,
        pixels[offset + 1] ?? 0,
        opacity,
      );
      pixels[offset + 2] = interpolateValue(
        BACKGROUND_COLOR.blue,
        pixels[offset + 2] ?? 0,
        opacity,
      );
    }
  }
}

/**
 * Shades the part of a tile that is inside the bounds, and fills the rest with the background.
 * Passes that image to `encodeImage`, then releases its pixels.
 */
async function renderTile<Result>(
  { pyramids, bounds, tile }: TileTask,
  encodeImage: (image: Sharp) => Promise<Result>,
): Promise<Result> {
  const tileWindow = getCellWindow(tile, TILE_SIZE_PX);
  const boundsWindow = getWorldWindow(projectBounds(bounds), tile.zoom);
  const window = intersectWindows(tileWindow, boundsWindow) ?? tileWindow;
  const grid = getWorldGrid(window, tile.zoom);
  const pixels = runInArena(() => shadeTerrain(createTerrainReader(pyramids), grid));
  fadeEdges(pixels, window, boundsWindow);
  const { width, height } = window;
  const left = window.left - tileWindow.left;
  const top = window.top - tileWindow.top;
  const image = sharp(pixels, { raw: { width, height, channels: 3 } }).extend({
    left,
    top,
    right: TILE_SIZE_PX - left - width,
    bottom: TILE_SIZE_PX - top - height,
    background: { r: BACKGROUND_COLOR.red, g: BACKGROUND_COLOR.green, b: BACKGROUND_COLOR.blue },
  });
  const result = await encodeImage(image);
  releaseBuffer(pixels.buffer);
  return result;
}

/** Writes `{z}/{x}/{y}.jpg` and returns its size in bytes. */
export async function writeTile(task: WriteTileTask): Promise<number> {
  const { zoom, column, row } = task.tile;
  const directory = path.join(task.outputDirectory, String(zoom), String(column));
  await mkdir(directory, { recursive: true });
  const { size } = await renderTile(task, (image) =>
    image.jpeg(task.encoding).toFile(path.join(directory, `${row}.jpg`)),
  );
  return size;
}

/** Returns the tile's size in bytes under each of `encodings`. */
export async function measureTile(task: MeasureTileTask): Promise<number[]> {
  const files = await renderTile(task, (image) =>
    Promise.all(task.encodings.map((encoding) => image.clone().jpeg(encoding).toBuffer())),
  );
  return files.map((file) => file.length);
}
