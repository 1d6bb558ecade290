import { allocateValues } from "./arena";
import { clampValue } from "./interpolation";

function blurRows(
  values: Float32Array,
  blurred: Float32Array,
  width: number,
  radiusPx: number,
): void {
  const scale = 1 / (2 * radiusPx + 1);
  for (let first = 0; first < values.length; first += width) {
    const last = first + width - 1;
    let sum = 0;
    for (let offset = -radiusPx; offset <= radiusPx; offset++) {
      sum += values[clampValue(first + offset, first, last)] ?? 0;
    }
    for (let index = first; index <= last; index++) {
      blurred[index] = sum * scale;
      const added = values[Math.min(index + radiusPx + 1, last)] ?? 0;
      const removed = values[Math.max(index - radiusPx, first)] ?? 0;
      sum += added - removed;
    }
  }
}

function blurColumns(
  values: Float32Array,
  blurred: Float32Array,
  width: number,
  radiusPx: number,
): void {
  const scale = 1 / (2 * radiusPx + 1);
  const lastRow = values.length / width - 1;
  // One running sum for each column keeps the reads in memory order.
  const sums = new Float64Array(width);
  for (let row = -radiusPx; row < radiusPx; row++) {
    const start = clampValue(row, 0, lastRow) * width;
    for (let column = 0; column < width; column++) {
      sums[column] = (sums[column] ?? 0) + (values[start + column] ?? 0);
    }
  }
  for (let row = 0; row <= lastRow; row++) {
    const addedStart = Math.min(row + radiusPx, lastRow) * width;
    const removedStart = Math.max(row - radiusPx, 0) * width;
    for (let column = 0; column < width; column++) {
      const sum = (sums[column] ?? 0) + (values[addedStart + column] ?? 0);
      blurred[row * width + column] = sum * scale;
      sums[column] = sum - (values[removedStart + column] ?? 0);
    }
  }
}

/**
 * Approximates a Gaussian blur with a sigma of 0.82 * `radiusPx` by two box blurs. Each result
 * depends on the values within 2 * `radiusPx`. `radiusPx` is an integer, and `values` holds no NaN.
 */
export function blurGrid(values: Float32Array, width: number, radiusPx: number): Float32Array {
  const horizontal = allocateValues(values.length);
  const blurred = allocateValues(values.length);
  blurRows(values, horizontal, width, radiusPx);
  blurColumns(horizontal, blurred, width, radiusPx);
  blurRows(blurred, horizontal, width, radiusPx);
  blurColumns(horizontal, blurred, width, radiusPx);
  return blurred;
}
