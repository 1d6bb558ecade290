import { computeBounds, offsetPosition, type Bounds } from "@slipface/shared/geo";
import { projectPosition, type MercatorGrid } from "../../src/grid/mercator";
import { SILENT_PROGRESS } from "../../src/progress";
import { createGeoTiffSource, type GeoTiffFiles } from "../../src/sources/geotiff/geoTiffSource";
import type { Coverage, RasterSource } from "../../src/sources/types";
import { buildPyramids } from "../../src/terrain/buildPyramids";
import { createTerrainReader } from "../../src/terrain/terrainReader";
import type { TerrainReader } from "../../src/terrain/types";
import * as tasks from "../../src/workers/tasks";
import { createTemporaryDirectory } from "./files";

/** A value at a position given in meters east and north of ORIGIN. */
export type Surface<Value = number> = (eastM: number, northM: number) => Value;
export type Rgb = readonly [red: number, green: number, blue: number];

/** In the dunes, away from the edges of the download blocks. */
export const ORIGIN = { lat: 32.9339, lon: -115.1113 };
const ORIGIN_POINT = projectPosition(ORIGIN);
const METERS_PER_UNIT = Math.cos((ORIGIN.lat * Math.PI) / 180);

export function buildBounds(radiusM: number): Bounds {
  return computeBounds([
    offsetPosition(ORIGIN, -radiusM, -radiusM),
    offsetPosition(ORIGIN, radiusM, radiusM),
  ]);
}

/** Returns a square grid whose center is `eastM` and `northM` from ORIGIN. */
export function buildGrid({
  sizePx = 100,
  resolutionM = 4,
  eastM = 0,
  northM = 0,
} = {}): MercatorGrid {
  const radiusM = (sizePx * resolutionM) / 2;
  return {
    minX: ORIGIN_POINT.x + (eastM - radiusM) / METERS_PER_UNIT,
    maxY: ORIGIN_POINT.y + (northM + radiusM) / METERS_PER_UNIT,
    pixelSize: resolutionM / METERS_PER_UNIT,
    width: sizePx,
    height: sizePx,
  };
}

function getEastM({ minX, pixelSize }: MercatorGrid, column: number): number {
  return (minX + (column + 0.5) * pixelSize - ORIGIN_POINT.x) * METERS_PER_UNIT;
}

function getNorthM({ maxY, pixelSize }: MercatorGrid, row: number): number {
  return (maxY - (row + 0.5) * pixelSize - ORIGIN_POINT.y) * METERS_PER_UNIT;
}

export function sampleGrid(grid: MercatorGrid, getValue: Surface): Float32Array {
  const values = new Float32Array(grid.width * grid.height);
  for (let row = 0; row < grid.height; row++) {
    const northM = getNorthM(grid, row);
    for (let column = 0; column < grid.width; column++) {
      values[row * grid.width + column] = getValue(getEastM(grid, column), northM);
    }
  }
  return values;
}

export function samplePhotograph(grid: MercatorGrid, getColor: Surface<Rgb>): Uint8Array {
  const pixels = new Uint8Array(3 * grid.width * grid.height);
  let offset = 0;
  for (let row = 0; row < grid.height; row++) {
    const northM = getNorthM(grid, row);
    for (let column = 0; column < grid.width; column++) {
      const color = getColor(getEastM(grid, column), northM);
      for (let channel = 0; channel < 3; channel++) pixels[offset++] = color[channel];
    }
  }
  return pixels;
}

export async function loadTerrain(
  source: RasterSource,
  coverage: Coverage,
): Promise<TerrainReader> {
  const rasters = await source.loadRasters(coverage, SILENT_PROGRESS);
  return createTerrainReader(
    await buildPyramids(rasters, createTemporaryDirectory(), tasks, SILENT_PROGRESS),
  );
}

export function loadGeoTiffTerrain(
  files: GeoTiffFiles,
  bounds = buildBounds(200),
): Promise<TerrainReader> {
  return loadTerrain(createGeoTiffSource(files), { bounds, maxZoom: 14 });
}

export function readHeightM(terrain: TerrainReader, eastM = 0, northM = 0): number {
  return terrain.readElevation(buildGrid({ sizePx: 1, resolutionM: 2, eastM, northM })).heightsM[0];
}

export function readColor(terrain: TerrainReader, eastM = 0, northM = 0): number[] {
  const { red, green, blue } = terrain.readGroundColors(
    buildGrid({ sizePx: 1, resolutionM: 2, eastM, northM }),
  );
  return [red[0], green[0], blue[0]].map(Math.round);
}
