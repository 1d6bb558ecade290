import { RADIANS_PER_DEGREE } from "@slipface/shared/geo";
import { allocateValues } from "../grid/arena";
import type { Elevation } from "../terrain/types";
import { convertToSlope, type Gradients } from "./surface";

const CONTRAST = 1.45;
/** The lighting of a slope of about 1°. */
const NOISE_LIGHTING = 0.035;
/** The lighting of one meter above the mean height, up to a pixel size of RELIEF_PIXEL_SIZE_M. */
const RELIEF_LIGHTING_PER_M = 0.08;
const RELIEF_PIXEL_SIZE_M = 8;
const MAX_RELIEF_LIGHTING = 0.45;

const LIGHT_ALTITUDE_DEG = 40;
const LIGHTS = [
  { azimuthDeg: 330, weight: 0.6 },
  { azimuthDeg: 285, weight: 0.25 },
  { azimuthDeg: 15, weight: 0.15 },
];

/** Lambertian lights add linearly, so they reduce to one vector. Its vertical component is 1. */
function sumLights(getComponent: (azimuthRad: number) => number): number {
  const components = LIGHTS.map(
    ({ azimuthDeg, weight }) => weight * getComponent(azimuthDeg * RADIANS_PER_DEGREE),
  );
  return (
    components.reduce((sum, component) => sum + component) / convertToSlope(LIGHT_ALTITUDE_DEG)
  );
}

const LIGHT_EAST = sumLights(Math.sin);
const LIGHT_NORTH = sumLights(Math.cos);

/** Compresses `value` smoothly into the range from -`limit` to `limit`. */
function applySoftClip(value: number, limit: number): number {
  return (value * limit) / Math.sqrt(limit * limit + value * value);
}

/** Fades the faint lighting of nearly level ground, which is mostly a survey's noise and sheet edges. */
function suppressNoise(lighting: number): number {
  const square = lighting * lighting;
  return (lighting * square) / (square + NOISE_LIGHTING * NOISE_LIGHTING);
}

/** Returns 0 for level ground, a negative number in shadow and a positive one facing the light. */
function computeHillshade(
  gradients: Gradients,
  sourceResolutionsM: Float32Array,
  pixelSizeM: number,
): Float32Array {
  const lighting = allocateValues(sourceResolutionsM.length);
  for (let index = 0; index < lighting.length; index++) {
    const resolutionM = Math.max(sourceResolutionsM[index] ?? 0, pixelSizeM);
    // Coarse pixels average slopes away, so they get more relief: 1.9x at 4 m and 3x at 48 m.
    const exaggeration = 1.45 + 0.22 * Math.sqrt(resolutionM);
    const east = (gradients.east[index] ?? 0) * exaggeration;
    const north = (gradients.north[index] ?? 0) * exaggeration;
    lighting[index] =
      (1 - east * LIGHT_EAST - north * LIGHT_NORTH) / Math.sqrt(1 + east * east + north * north) -
      1;
  }
  return lighting;
}

/** Darkens bowls and lightens crests, by their height above `meanHeightsM`. */
function addReliefLighting(
  lighting: Float32Array,
  heightsM: Float32Array,
  meanHeightsM: Float32Array,
  pixelSizeM: number,
): void {
  // Zoomed out, the mean spans more ground and the heights above it are larger.
  const lightingPerM =
    RELIEF_LIGHTING_PER_M / Math.sqrt(Math.max(1, pixelSizeM / RELIEF_PIXEL_SIZE_M));
  for (let index = 0; index < lighting.length; index++) {
    const reliefM = (heightsM[index] ?? 0) - (meanHeightsM[index] ?? 0);
    lighting[index] =
      (lighting[index] ?? 0) + applySoftClip(reliefM * lightingPerM, MAX_RELIEF_LIGHTING);
  }
}

/** Converts each lighting in `values` to a tone. */
function applyToneCurve(values: Float32Array): void {
  for (let index = 0; index < values.length; index++) {
    const lighting = values[index] ?? NaN;
    values[index] = Number.isNaN(lighting)
      ? 0
      : applySoftClip(CONTRAST * suppressNoise(lighting), 1);
  }
}

/** Returns each pixel's tone, from -1 (full shadow) to 1 (full highlight), and 0 for a missing height. */
export function computeTones(
  { heightsM, sourceResolutionsM }: Elevation,
  gradients: Gradients,
  meanHeightsM: Float32Array,
  pixelSizeM: number,
): Float32Array {
  const values = computeHillshade(gradients, sourceResolutionsM, pixelSizeM);
  addReliefLighting(values, heightsM, meanHeightsM, pixelSizeM);
  applyToneCurve(values);
  return values;
}
