import { allocateValues } from "../grid/arena";
import { computeSmoothstep } from "../grid/interpolation";
import { convertToSlope, getSlope, type Gradients } from "./surface";

/** Lidar resolves a slip face at its true angle; a coarser survey rounds it off. */
const LIDAR_RESOLUTION_M = 3;
const LIDAR_SLOPES = { start: convertToSlope(26), full: convertToSlope(32) };
const SURVEY_SLOPES = { start: convertToSlope(20), full: convertToSlope(29) };
/** Between these source resolutions the weight fades out: the grid cannot show a slip face. */
const FINE_RESOLUTION_M = 10;
const COARSE_RESOLUTION_M = 15;

/** Returns how clearly each pixel is a slip face, from 0 to 1. Null `sandWeights` means all sand. */
export function computeSlipFaceWeights(
  gradients: Gradients,
  sourceResolutionsM: Float32Array,
  sandWeights: Float32Array | null,
): Float32Array {
  const weights = allocateValues(sourceResolutionsM.length);
  for (let index = 0; index < weights.length; index++) {
    const slope = getSlope(gradients, index);
    if (slope <= SURVEY_SLOPES.start) continue;
    const resolutionM = sourceResolutionsM[index] ?? 0;
    const { start, full } = resolutionM <= LIDAR_RESOLUTION_M ? LIDAR_SLOPES : SURVEY_SLOPES;
    const detailWeight = 1 - computeSmoothstep(FINE_RESOLUTION_M, COARSE_RESOLUTION_M, resolutionM);
    weights[index] =
      computeSmoothstep(start, full, slope) * detailWeight * (sandWeights?.[index] ?? 1);
  }
  return weights;
}
