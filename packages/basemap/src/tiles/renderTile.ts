import type { Bounds } from "@slipface/shared/geo";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp, { type JpegOptions, type Sharp } from "sharp";
import { lerp, smoothstep } from "../grid/interpolation";
import { projectBounds, type MercatorGrid } from "../grid/mercator";
import { getTileGrid, type Tile } from "../grid/tileGrid";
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

/** Fades `pixels` into the background color at the edge of `bounds`, and fills the rest with it. */
function maskOutsideBounds(pixels: Uint8ClampedArray, grid: MercatorGrid, bounds: Bounds): void {
  const { minX, minY, maxX, maxY } = projectBounds(bounds);
  const fadeWidth = EDGE_FADE_PX * grid.pixelSize;
  const columnOpacities = Float32Array.from({ length: grid.width }, (_, column) => {
    const x = grid.minX + (column + 0.5) * grid.pixelSize;
    return smoothstep(0, fadeWidth, Math.min(x - minX, maxX - x));
  });
  for (let row = 0; row < grid.height; row++) {
    const y = grid.maxY - (row + 0.5) * grid.pixelSize;
    const rowOpacity = smoothstep(0, fadeWidth, Math.min(y - minY, maxY - y));
    for (let column = 0; column < grid.width; column++) {
      const opacity = rowOpacity * (columnOpacities[column] ?? 0);
      if (opacity === 1) continue;
      const offset = 3 * (row * grid.width + column);
      pixels[offset] = lerp(BACKGROUND_COLOR.red, pixels[offset] ?? 0, opacity);
      pixels[offset + 1] = lerp(BACKGROUND_COLOR.green, pixels[offset + 1] ?? 0, opacity);
      pixels[offset + 2] = lerp(BACKGROUND_COLOR.blue, pixels[offset + 2] ?? 0, opacity);
    }
  }
}

function renderTile({ pyramids, bounds, tile }: TileTask): Sharp {
  const grid = getTileGrid(tile);
  const pixels = shadeTerrain(createTerrainReader(pyramids), grid);
  maskOutsideBounds(pixels, grid, bounds);
  return sharp(pixels, { raw: { width: grid.width, height: grid.height, channels: 3 } });
}

/** Writes `{z}/{x}/{y}.jpg` and returns its size in bytes. */
export async function writeTile(task: WriteTileTask): Promise<number> {
  const { zoom, column, row } = task.tile;
  const directory = path.join(task.outputDirectory, String(zoom), String(column));
  await mkdir(directory, { recursive: true });
  const { size } = await renderTile(task)
    .jpeg(task.encoding)
    .toFile(path.join(directory, `${row}.jpg`));
  return size;
}

/** Returns the tile's size in bytes under each of `encodings`. */
export async function measureTile(task: MeasureTileTask): Promise<number[]> {
  const image = renderTile(task);
  const files = await Promise.all(
    task.encodings.map((encoding) => image.clone().jpeg(encoding).toBuffer()),
  );
  return files.map((file) => file.length);
}
