import { blurGrid } from "../grid/blur";
import { clampValue, interpolateValue } from "../grid/interpolation";
import type { GroundColors, TerrainReader } from "../terrain/types";
import {
  computeColumn,
  computePointAtBearing,
  computeRow,
  convertToMercatorGrid,
  readHeights,
  type LocalGrid,
} from "./localGrid";
import { computeIrradiance, computeShadowClearancesM, sharpenCrests } from "./relief";
import type { LocalPoint, View } from "./types";

export const MAX_DEPTH_M = 70_000;
const CASCADE_COUNT = 5;
/** The first cascade's depth as a multiple of the camera's distance. */
const FIRST_DEPTH_RATIO = 1.4;
/** Each cascade fades into the next one beyond this fraction of its depth. */
export const BLEND_START_RATIO = 0.85;
/** Extends each grid past the frustum, for shadows cast from outside it. */
const GRID_MARGIN_FACTOR = 1.1;
const CREST_RADIUS_M = 12;
const OCCLUSION_RADIUS_CELLS = 12;

/** Lit terrain for one depth range of a view. Each cascade is larger and coarser than the last. */
export interface Cascade {
  grid: LocalGrid;
  maxDepthM: number;
  /** Includes the view's vertical exaggeration. */
  heightsM: Float32Array;
  irradiance: Float32Array;
  shadowClearancesM: Float32Array;
  /** Diffuse light relative to open ground: less in bowls, more on crests. */
  ambientFactors: Float32Array;
  colors: GroundColors;
}

function computeAmbientFactors(heightsM: Float32Array, grid: LocalGrid): Float32Array {
  const radiusM = OCCLUSION_RADIUS_CELLS * grid.cellSizeM;
  return blurGrid(heightsM, grid.size, OCCLUSION_RADIUS_CELLS).map((meanHeightM, index) =>
    clampValue(1 + ((heightsM[index] ?? 0) - meanHeightM) / radiusM, 0.6, 1.3),
  );
}

/** Returns a grid around the part of the frustum between `minDepthM` and `maxDepthM`. */
function fitGrid(
  { origin, camera }: View,
  minDepthM: number,
  maxDepthM: number,
  size: number,
): LocalGrid {
  const diameterM = Math.hypot(maxDepthM - minDepthM, maxDepthM / camera.focalRatio);
  return {
    origin,
    center: computePointAtBearing(
      camera.headingDeg,
      (minDepthM + maxDepthM) / 2 - camera.distanceM,
    ),
    cellSizeM: (GRID_MARGIN_FACTOR * diameterM) / size,
    size,
  };
}

function buildCascade(
  terrain: TerrainReader,
  view: View,
  grid: LocalGrid,
  maxDepthM: number,
): Cascade {
  const sun = { azimuthDeg: view.sunAzimuthDeg, altitudeDeg: view.lighting.sunAltitudeDeg };
  const heightsM = sharpenCrests(readHeights(terrain, grid), grid, CREST_RADIUS_M).map(
    (heightM) => heightM * view.verticalExaggeration,
  );
  return {
    grid,
    maxDepthM,
    heightsM,
    irradiance: computeIrradiance(heightsM, grid, sun),
    shadowClearancesM: computeShadowClearancesM(heightsM, grid, sun),
    ambientFactors: computeAmbientFactors(heightsM, grid),
    colors: terrain.readGroundColors(convertToMercatorGrid(grid)),
  };
}

/** Returns the cascades from nearest to farthest, each `size` cells square. */
export function buildCascades(
  terrain: TerrainReader,
  view: View,
  size: number,
): [Cascade, ...Cascade[]] {
  const firstDepthM = FIRST_DEPTH_RATIO * view.camera.distanceM;
  const depthFactor = (MAX_DEPTH_M / firstDepthM) ** (1 / (CASCADE_COUNT - 1));
  const fartherCascades = Array.from({ length: CASCADE_COUNT - 1 }, (_, index) => {
    const previousDepthM = firstDepthM * depthFactor ** index;
    const maxDepthM = previousDepthM * depthFactor;
    const grid = fitGrid(view, BLEND_START_RATIO * previousDepthM, maxDepthM, size);
    return buildCascade(terrain, view, grid, maxDepthM);
  });
  const firstGrid = fitGrid(view, 0, firstDepthM, size);
  return [buildCascade(terrain, view, firstGrid, firstDepthM), ...fartherCascades];
}

/** Interpolates `values` bilinearly at `point`, which must lie inside `grid`. */
export function sampleGrid(values: Float32Array, grid: LocalGrid, point: LocalPoint): number {
  const column = computeColumn(grid, point.eastM);
  const row = computeRow(grid, point.northM);
  const westColumn = Math.floor(column);
  const northRow = Math.floor(row);
  const north = northRow * grid.size + westColumn;
  const south = north + grid.size;
  return interpolateValue(
    interpolateValue(values[north] ?? 0, values[north + 1] ?? 0, column - westColumn),
    interpolateValue(values[south] ?? 0, values[south + 1] ?? 0, column - westColumn),
    row - northRow,
  );
}
