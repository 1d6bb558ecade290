import { allocateValues } from "../grid/arena";
import type { PixelTransform } from "../grid/georeference";
import { interpolateValue } from "../grid/interpolation";
import type { MercatorGrid } from "../grid/mercator";
import { sampleColumns, samplePoints, sampleRows } from "./bSpline";

/** The exact transformation is computed at this interval and interpolated between, as in GDAL. */
const MESH_STEP_PX = 64;
const MAX_SKEW_PX = 0.001;

/** Resamples one band of a source window onto a grid. */
export type Resampler = (values: Float32Array) => Float32Array;

/** Converts a pixel of the grid to a position in the source, where integers are pixel centers. */
type PixelLocator = (column: number, row: number) => { column: number; row: number };

function locateAllPixels(
  { width, height }: MercatorGrid,
  locatePixel: PixelLocator,
): { columns: Float32Array; rows: Float32Array } {
  const columns = allocateValues(width * height);
  const rows = allocateValues(width * height);
  for (let top = 0; top < height; top += MESH_STEP_PX) {
    for (let left = 0; left < width; left += MESH_STEP_PX) {
      const right = Math.min(left + MESH_STEP_PX, width);
      const bottom = Math.min(top + MESH_STEP_PX, height);
      const topLeft = locatePixel(left, top);
      const topRight = locatePixel(right, top);
      const bottomLeft = locatePixel(left, bottom);
      const bottomRight = locatePixel(right, bottom);
      for (let row = top; row < bottom; row++) {
        const rowFraction = (row - top) / (bottom - top);
        const startColumn = interpolateValue(topLeft.column, bottomLeft.column, rowFraction);
        const endColumn = interpolateValue(topRight.column, bottomRight.column, rowFraction);
        const startRow = interpolateValue(topLeft.row, bottomLeft.row, rowFraction);
        const endRow = interpolateValue(topRight.row, bottomRight.row, rowFraction);
        for (let column = left; column < right; column++) {
          const columnFraction = (column - left) / (right - left);
          columns[row * width + column] = interpolateValue(startColumn, endColumn, columnFraction);
          rows[row * width + column] = interpolateValue(startRow, endRow, columnFraction);
        }
      }
    }
  }
  return { columns, rows };
}

/** Returns the source position of each of `pixelCount` pixels along one axis. */
function locateAlongAxis(pixelCount: number, locateIndex: (index: number) => number): Float32Array {
  const positions = allocateValues(pixelCount);
  for (let start = 0; start < pixelCount; start += MESH_STEP_PX) {
    const end = Math.min(start + MESH_STEP_PX, pixelCount);
    const startPosition = locateIndex(start);
    const endPosition = locateIndex(end);
    for (let index = start; index < end; index++) {
      positions[index] = interpolateValue(
        startPosition,
        endPosition,
        (index - start) / (end - start),
      );
    }
  }
  return positions;
}

/** `transformPoint` leads to the pixels of a source window that is `sourceWidth` wide. */
export function createResampler(
  grid: MercatorGrid,
  transformPoint: PixelTransform,
  sourceWidth: number,
): Resampler {
  const { minX, maxY, pixelSize, width, height } = grid;
  function locatePixel(column: number, row: number): ReturnType<PixelLocator> {
    const pixel = transformPoint({
      x: minX + (column + 0.5) * pixelSize,
      y: maxY - (row + 0.5) * pixelSize,
    });
    return { column: pixel.column - 0.5, row: pixel.row - 0.5 };
  }

  const origin = locatePixel(0, 0);
  const isAxisAligned =
    Math.abs(locatePixel(0, height).column - origin.column) < MAX_SKEW_PX &&
    Math.abs(locatePixel(width, 0).row - origin.row) < MAX_SKEW_PX;
  if (!isAxisAligned) {
    const { columns, rows } = locateAllPixels(grid, locatePixel);
    return (values) => samplePoints(values, sourceWidth, columns, rows);
  }
  // A geographic or Mercator source is resampled one axis at a time, with half the reads.
  const columns = locateAlongAxis(width, (column) => locatePixel(column, 0).column);
  const rows = locateAlongAxis(height, (row) => locatePixel(0, row).row);
  return (values) => sampleRows(sampleColumns(values, sourceWidth, columns), width, rows);
}
