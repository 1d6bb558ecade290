import { RADIANS_PER_DEGREE } from "@slipface/shared/geo";
import { allocateValues } from "../grid/arena";
import { blurGrid } from "../grid/blur";
import { computeMetersPerUnit, type MercatorGrid } from "../grid/mercator";
import { createValidityMask, hasMissingValue, replaceMissingValues } from "../grid/missingValues";

/** Meters of rise for each meter of ground, toward the east and toward the north. */
export interface Gradients {
  east: Float32Array;
  north: Float32Array;
}

/** Takes central differences. The grid's outermost pixels, and those beside a missing height, are level. */
export function computeGradients(heightsM: Float32Array, grid: MercatorGrid): Gradients {
  const { width, height, maxY, pixelSize } = grid;
  const east = allocateValues(heightsM.length);
  const north = allocateValues(heightsM.length);
  for (let row = 1; row < height - 1; row++) {
    // Without the cos(latitude) factor, a 33° face at the dunes would measure 28.6°.
    const scale = 1 / (2 * pixelSize * computeMetersPerUnit(maxY - (row + 0.5) * pixelSize));
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const eastRiseM = (heightsM[index + 1] ?? 0) - (heightsM[index - 1] ?? 0);
      const northRiseM = (heightsM[index - width] ?? 0) - (heightsM[index + width] ?? 0);
      if (Number.isNaN(eastRiseM + northRiseM)) continue;
      east[index] = eastRiseM * scale;
      north[index] = northRiseM * scale;
    }
  }
  return { east, north };
}

export function convertToSlope(angleDeg: number): number {
  return Math.tan(angleDeg * RADIANS_PER_DEGREE);
}

/** Returns the tangent of the slope angle at a pixel. */
export function getSlope({ east, north }: Gradients, index: number): number {
  const eastGradient = east[index] ?? 0;
  const northGradient = north[index] ?? 0;
  return Math.sqrt(eastGradient * eastGradient + northGradient * northGradient);
}

/** Returns the mean of the valid heights around each pixel. Crests lie above it, and bowls below. */
export function computeMeanHeightsM(
  heightsM: Float32Array,
  width: number,
  radiusPx: number,
): Float32Array {
  if (!hasMissingValue(heightsM)) return blurGrid(heightsM, width, radiusPx);
  const means = blurGrid(replaceMissingValues(heightsM, 0), width, radiusPx);
  const validShares = blurGrid(createValidityMask(heightsM), width, radiusPx);
  for (let index = 0; index < means.length; index++) {
    means[index] = (means[index] ?? 0) / (validShares[index] ?? 1);
  }
  return means;
}
