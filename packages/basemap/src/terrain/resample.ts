import type { PixelTransform } from "../grid/georeference";
import { lerp } from "../grid/interpolation";
import type { MercatorGrid } from "../grid/mercator";

/** The exact transformation is computed at this interval and interpolated between, as in GDAL. */
const MESH_STEP_PX = 64;
/** The weight that restores the detail which the B-spline kernel smooths away. */
const PREFILTER_WEIGHT = 0.25;
/** The source pixels needed around a position: the kernel's 2, the prefilter's 1, and 1 for rounding. */
export const KERNEL_MARGIN_PX = 4;

/** For each pixel of a grid, the fractional pixel coordinates of its center in a source array. */
export interface SamplePositions {
  columns: Float32Array;
  rows: Float32Array;
}

export function computeSamplePositions(
  grid: MercatorGrid,
  transformPoint: PixelTransform,
): SamplePositions {
  const { minX, maxY, pixelSize, width, height } = grid;
  function transformPixel(column: number, row: number): ReturnType<PixelTransform> {
    return transformPoint({
      x: minX + (column + 0.5) * pixelSize,
      y: maxY - (row + 0.5) * pixelSize,
    });
  }
  const columns = new Float32Array(width * height);
  const rows = new Float32Array(width * height);
  for (let top = 0; top < height; top += MESH_STEP_PX) {
    for (let left = 0; left < width; left += MESH_STEP_PX) {
      const right = Math.min(left + MESH_STEP_PX, width);
      const bottom = Math.min(top + MESH_STEP_PX, height);
      const topLeft = transformPixel(left, top);
      const topRight = transformPixel(right, top);
      const bottomLeft = transformPixel(left, bottom);
      const bottomRight = transformPixel(right, bottom);
      for (let row = top; row < bottom; row++) {
        const rowFraction = (row - top) / (bottom - top);
        const startColumn = lerp(topLeft.column, bottomLeft.column, rowFraction);
        const endColumn = lerp(topRight.column, bottomRight.column, rowFraction);
        const startRow = lerp(topLeft.row, bottomLeft.row, rowFraction);
        const endRow = lerp(topRight.row, bottomRight.row, rowFraction);
        for (let column = left; column < right; column++) {
          const columnFraction = (column - left) / (right - left);
          columns[row * width + column] = lerp(startColumn, endColumn, columnFraction);
          rows[row * width + column] = lerp(startRow, endRow, columnFraction);
        }
      }
    }
  }
  return { columns, rows };
}

function prefilterAxis(values: Float32Array, stride: number): Float32Array {
  const filtered = values.slice();
  for (let index = stride; index < values.length - stride; index++) {
    const value = values[index] ?? 0;
    const curvature = 2 * value - (values[index - stride] ?? 0) - (values[index + stride] ?? 0);
    if (!Number.isNaN(curvature)) filtered[index] = value + PREFILTER_WEIGHT * curvature;
  }
  return filtered;
}

/** Sharpens `values` so that `sampleBSpline` nearly passes through them. The outermost pixels are invalid. */
export function prefilterBSpline(values: Float32Array, width: number): Float32Array {
  return prefilterAxis(prefilterAxis(values, 1), width);
}

/**
 * Samples `values` with a cubic B-spline. Its second derivative is continuous, so an enlarged grid
 * shades smoothly; bilinear and Catmull-Rom kernels show the source pixels in a hillshade.
 */
export function sampleBSpline(
  values: Float32Array,
  width: number,
  { columns, rows }: SamplePositions,
): Float32Array {
  const samples = new Float32Array(columns.length);
  for (let index = 0; index < samples.length; index++) {
    const x = (columns[index] ?? 0) - 0.5;
    const y = (rows[index] ?? 0) - 0.5;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const weight0 = computeOuterWeight(column + 1 - x);
    const weight1 = computeInnerWeight(x - column);
    const weight2 = computeInnerWeight(column + 1 - x);
    const weight3 = computeOuterWeight(x - column);
    const start = (row - 1) * width + column - 1;
    samples[index] =
      computeOuterWeight(row + 1 - y) * sumFour(values, start, weight0, weight1, weight2, weight3) +
      computeInnerWeight(y - row) *
        sumFour(values, start + width, weight0, weight1, weight2, weight3) +
      computeInnerWeight(row + 1 - y) *
        sumFour(values, start + 2 * width, weight0, weight1, weight2, weight3) +
      computeOuterWeight(y - row) *
        sumFour(values, start + 3 * width, weight0, weight1, weight2, weight3);
  }
  return samples;
}

/** The kernel at `distance` from 0 to 1. */
function computeInnerWeight(distance: number): number {
  return 2 / 3 - distance * distance * (1 - 0.5 * distance);
}

/** The kernel at a distance of 2 - `overlap`, for `overlap` from 0 to 1. */
function computeOuterWeight(overlap: number): number {
  return overlap * overlap * overlap * (1 / 6);
}

function sumFour(
  values: Float32Array,
  start: number,
  weight0: number,
  weight1: number,
  weight2: number,
  weight3: number,
): number {
  return (
    weight0 * (values[start] ?? 0) +
    weight1 * (values[start + 1] ?? 0) +
    weight2 * (values[start + 2] ?? 0) +
    weight3 * (values[start + 3] ?? 0)
  );
}
