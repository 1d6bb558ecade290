import { RADIANS_PER_DEGREE } from "@slipface/shared/geo";
import { clampValue, interpolateValue } from "../grid/interpolation";
import { computePointAtBearing, type LocalGrid } from "./localGrid";

type GridShape = Pick<LocalGrid, "size" | "cellSizeM">;

export interface SunPosition {
  azimuthDeg: number;
  altitudeDeg: number;
}

/**
 * Applies a morphological erosion of `radiusM`. Gridding rounds a dune's crest; erosion moves both
 * faces inward until they meet in an edge again, and keeps their slopes.
 */
export function sharpenCrests(
  heightsM: Float32Array,
  { size, cellSizeM }: GridShape,
  radiusM: number,
): Float32Array {
  // The upwind scheme is stable for steps of up to half a cell.
  const stepCount = Math.ceil((2 * radiusM) / cellSizeM);
  const stepCells = radiusM / cellSizeM / stepCount;
  const erodedM = heightsM.slice();
  const previousM = new Float32Array(heightsM.length);
  for (let step = 0; step < stepCount; step++) {
    previousM.set(erodedM);
    for (let index = size; index < erodedM.length - size; index++) {
      const heightM = previousM[index] ?? 0;
      const rowDropM =
        heightM - Math.min(heightM, previousM[index - 1] ?? 0, previousM[index + 1] ?? 0);
      const columnDropM =
        heightM - Math.min(heightM, previousM[index - size] ?? 0, previousM[index + size] ?? 0);
      erodedM[index] =
        heightM - stepCells * Math.sqrt(rowDropM * rowDropM + columnDropM * columnDropM);
    }
  }
  return erodedM;
}

/** Returns direct light relative to level ground; it is negative on slopes that face away from `sun`. */
export function computeIrradiance(
  heightsM: Float32Array,
  { size, cellSizeM }: GridShape,
  sun: SunPosition,
): Float32Array {
  const toSun = computePointAtBearing(
    sun.azimuthDeg,
    1 / Math.tan(sun.altitudeDeg * RADIANS_PER_DEGREE),
  );
  const irradiance = new Float32Array(heightsM.length);
  for (let index = size; index < heightsM.length - size; index++) {
    const eastSlope = ((heightsM[index + 1] ?? 0) - (heightsM[index - 1] ?? 0)) / (2 * cellSizeM);
    const northSlope =
      ((heightsM[index - size] ?? 0) - (heightsM[index + size] ?? 0)) / (2 * cellSizeM);
    const normalLength = Math.sqrt(1 + eastSlope * eastSlope + northSlope * northSlope);
    irradiance[index] = (1 - eastSlope * toSun.eastM - northSlope * toSun.northM) / normalLength;
  }
  return irradiance;
}

/**
 * Returns the height of each cell above the shadow that other terrain casts; negative means shaded.
 * One sweep away from `sun` carries the top of the shadow from each grid line to the next.
 */
export function computeShadowClearancesM(
  heightsM: Float32Array,
  { size, cellSizeM }: GridShape,
  sun: SunPosition,
): Float32Array {
  const { eastM, northM } = computePointAtBearing(sun.azimuthDeg, 1);
  const columnAxis = { stride: 1, toSun: eastM };
  const rowAxis = { stride: size, toSun: -northM };
  const [major, minor] =
    Math.abs(eastM) > Math.abs(northM) ? [columnAxis, rowAxis] : [rowAxis, columnAxis];
  const shiftCells = minor.toSun / Math.abs(major.toSun);
  const dropM =
    (cellSizeM / Math.abs(major.toSun)) * Math.tan(sun.altitudeDeg * RADIANS_PER_DEGREE);

  const shadowTopsM = heightsM.slice();
  const clearancesM = new Float32Array(heightsM.length).fill(dropM);
  for (let step = 1; step < size; step++) {
    const lineStart = (major.toSun > 0 ? size - 1 - step : step) * major.stride;
    const sunwardStart = lineStart + Math.sign(major.toSun) * major.stride;
    for (let offset = 0; offset < size; offset++) {
      const diagonalOffset = clampValue(offset + Math.sign(shiftCells), 0, size - 1);
      const straightTopM = shadowTopsM[sunwardStart + offset * minor.stride] ?? 0;
      const diagonalTopM = shadowTopsM[sunwardStart + diagonalOffset * minor.stride] ?? 0;
      const shadowTopM = interpolateValue(straightTopM, diagonalTopM, Math.abs(shiftCells)) - dropM;
      const index = lineStart + offset * minor.stride;
      const heightM = heightsM[index] ?? 0;
      clearancesM[index] = heightM - shadowTopM;
      shadowTopsM[index] = Math.max(heightM, shadowTopM);
    }
  }
  return clearancesM;
}
