// Resampling with a cubic B-spline. Its second derivative is continuous, so an enlarged grid shades
// smoothly; bilinear and Catmull-Rom kernels show the source pixels in a hillshade.

import { allocateValues } from "../grid/arena";

/** The weight that restores the detail which the kernel smooths away. */
const PREFILTER_WEIGHT = 0.25;
/** The source pixels needed around a position: the kernel's 2, the prefilter's 1, and 1 for rounding. */
export const KERNEL_MARGIN_PX = 4;

/** Evaluates the spline of four consecutive values, `fraction` of the way from the second to the third. */
function evaluateSpline(
  values: Float32Array,
  start: number,
  stride: number,
  fraction: number,
): number {
  const first = values[start] ?? 0;
  const second = values[start + stride] ?? 0;
  const third = values[start + 2 * stride] ?? 0;
  const fourth = values[start + 3 * stride] ?? 0;
  const constant = first + 4 * second + third;
  const linear = 3 * (third - first);
  const quadratic = 3 * (first + third) - 6 * second;
  const cubic = fourth - first + 3 * (second - third);
  return (constant + fraction * (linear + fraction * (quadratic + fraction * cubic))) * (1 / 6);
}

/** Sharpens `values` so that the spline nearly passes through them. The outermost pixels are invalid. */
export function applyPrefilter(values: Float32Array, width: number): Float32Array {
  const filtered = allocateValues(values.length);
  for (let index = width; index < values.length - width; index++) {
    const value = values[index] ?? 0;
    const neighborSum =
      (values[index - 1] ?? 0) +
      (values[index + 1] ?? 0) +
      (values[index - width] ?? 0) +
      (values[index + width] ?? 0);
    filtered[index] = Number.isNaN(neighborSum)
      ? value
      : value + PREFILTER_WEIGHT * (4 * value - neighborSum);
  }
  return filtered;
}

/** Samples at each pair of `columns[i]` and `rows[i]`. Integer positions are pixel centers. */
export function samplePoints(
  values: Float32Array,
  width: number,
  columns: Float32Array,
  rows: Float32Array,
): Float32Array {
  const samples = allocateValues(columns.length);
  const rowSamples = new Float32Array(4);
  for (let index = 0; index < samples.length; index++) {
    const x = columns[index] ?? 0;
    const y = rows[index] ?? 0;
    const column = Math.floor(x);
    const row = Math.floor(y);
    for (let tap = 0; tap < 4; tap++) {
      rowSamples[tap] = evaluateSpline(values, (row - 1 + tap) * width + column - 1, 1, x - column);
    }
    samples[index] = evaluateSpline(rowSamples, 0, 1, y - row);
  }
  return samples;
}

/** Samples every row of `values` at `columns`. */
export function sampleColumns(
  values: Float32Array,
  width: number,
  columns: Float32Array,
): Float32Array {
  const rowCount = values.length / width;
  const wholeColumns = Int32Array.from(columns, Math.floor);
  const samples = allocateValues(columns.length * rowCount);
  for (let row = 0; row < rowCount; row++) {
    for (let index = 0; index < columns.length; index++) {
      const column = wholeColumns[index] ?? 0;
      const fraction = (columns[index] ?? 0) - column;
      samples[row * columns.length + index] = evaluateSpline(
        values,
        row * width + column - 1,
        1,
        fraction,
      );
    }
  }
  return samples;
}

/** Samples every column of `values` at `rows`. */
export function sampleRows(values: Float32Array, width: number, rows: Float32Array): Float32Array {
  const samples = allocateValues(width * rows.length);
  for (let index = 0; index < rows.length; index++) {
    const row = Math.floor(rows[index] ?? 0);
    const fraction = (rows[index] ?? 0) - row;
    for (let column = 0; column < width; column++) {
      samples[index * width + column] = evaluateSpline(
        values,
        (row - 1) * width + column,
        width,
        fraction,
      );
    }
  }
  return samples;
}
