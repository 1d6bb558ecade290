import { RADIANS_PER_DEGREE, type LatLon } from "@slipface/shared/geo";
import { blurGrid } from "../grid/blur";
import { computeSmoothstep } from "../grid/interpolation";
import { computeMetersPerUnit, projectPosition, type MercatorGrid } from "../grid/mercator";
import { createValidityMask } from "../grid/missingValues";
import type { TerrainReader } from "../terrain/types";
import type { LocalPoint } from "./types";

const MISSING_DATA_FEATHER_CELLS = 8;

/** A square grid near `origin`. Arrays on it are row-major, from the northwest corner. */
export interface LocalGrid {
  origin: LatLon;
  center: LocalPoint;
  cellSizeM: number;
  /** Cells along each side. */
  size: number;
}

export function computePointAtBearing(bearingDeg: number, distanceM: number): LocalPoint {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return { eastM: distanceM * Math.sin(bearingRad), northM: distanceM * Math.cos(bearingRad) };
}

export function convertToLocalPoint(origin: LatLon, position: LatLon): LocalPoint {
  const originPoint = projectPosition(origin);
  const { x, y } = projectPosition(position);
  const metersPerUnit = computeMetersPerUnit(originPoint.y);
  return {
    eastM: (x - originPoint.x) * metersPerUnit,
    northM: (y - originPoint.y) * metersPerUnit,
  };
}

export function convertToMercatorGrid({
  origin,
  center,
  cellSizeM,
  size,
}: LocalGrid): MercatorGrid {
  const { x, y } = projectPosition(origin);
  const metersPerUnit = computeMetersPerUnit(y);
  const radiusM = (size * cellSizeM) / 2;
  return {
    minX: x + (center.eastM - radiusM) / metersPerUnit,
    maxY: y + (center.northM + radiusM) / metersPerUnit,
    pixelSize: cellSizeM / metersPerUnit,
    width: size,
    height: size,
  };
}

/** Returns the fractional column at `eastM`; cell centers are integers. */
export function computeColumn(grid: LocalGrid, eastM: number): number {
  return (eastM - grid.center.eastM) / grid.cellSizeM + (grid.size - 1) / 2;
}

/** Returns the fractional row at `northM`; cell centers are integers. */
export function computeRow(grid: LocalGrid, northM: number): number {
  return (grid.center.northM - northM) / grid.cellSizeM + (grid.size - 1) / 2;
}

export function computeCellCenter(
  { center, cellSizeM, size }: LocalGrid,
  index: number,
): LocalPoint {
  return {
    eastM: center.eastM + ((index % size) - (size - 1) / 2) * cellSizeM,
    northM: center.northM - (Math.floor(index / size) - (size - 1) / 2) * cellSizeM,
  };
}

/** Reads heights without NaN: the ground ramps to sea level where the data ends. */
export function readHeights(terrain: TerrainReader, grid: LocalGrid): Float32Array {
  const { heightsM } = terrain.readElevation(convertToMercatorGrid(grid));
  if (!heightsM.includes(NaN)) return heightsM;
  const coverage = blurGrid(createValidityMask(heightsM), grid.size, MISSING_DATA_FEATHER_CELLS);
  return heightsM.map((heightM, index) =>
    Number.isNaN(heightM) ? 0 : heightM * computeSmoothstep(0.5, 1, coverage[index] ?? 0),
  );
}
