import { allocateValues } from "../grid/arena";
import { blurGrid } from "../grid/blur";
import { clampValue, interpolateValue, computeSmoothstep } from "../grid/interpolation";
import type { GroundColors } from "../terrain/types";
import { convertToSlope, getSlope, type Gradients } from "./surface";

/** Roads and camps lie on level ground, which is left as photographed. */
const LEVEL_SLOPE = convertToSlope(3);
const DUNE_SLOPE = convertToSlope(9);
/** The mean luminance of the surroundings tells sand from rock, fields and scrub. */
const ROCK_LUMINANCE = 120;
const SAND_LUMINANCE = 155;
const FLATTENING_STRENGTH = 0.85;
/** A larger difference from the surroundings is an object, such as a bush, and not lighting. */
const MAX_GAIN = 1.35;

function computeLuminances({ red, green, blue }: GroundColors): Float32Array {
  const luminances = allocateValues(red.length);
  for (let index = 0; index < luminances.length; index++) {
    // ITU-R BT.601 luma.
    luminances[index] =
      0.299 * (red[index] ?? 0) + 0.587 * (green[index] ?? 0) + 0.114 * (blue[index] ?? 0);
  }
  return luminances;
}

/**
 * Weakens a photograph's own lighting on sloping sand, by changing `colors`. Its southern sun would
 * otherwise cancel the northwestern light of the hillshade. Returns how much each pixel looks like
 * sand, from 0 to 1, or null when `colors` holds no photograph.
 */
export function flattenLighting(
  colors: GroundColors,
  gradients: Gradients,
  width: number,
  radiusPx: number,
): Float32Array | null {
  const { red, green, blue, photographWeights } = colors;
  if (photographWeights === null) return null;
  const luminances = computeLuminances(colors);
  const meanLuminances = blurGrid(luminances, width, radiusPx);
  const sandWeights = allocateValues(luminances.length);
  for (let index = 0; index < luminances.length; index++) {
    const meanLuminance = meanLuminances[index] ?? 0;
    const sandWeight = computeSmoothstep(ROCK_LUMINANCE, SAND_LUMINANCE, meanLuminance);
    const slopeWeight = computeSmoothstep(LEVEL_SLOPE, DUNE_SLOPE, getSlope(gradients, index));
    const weight = FLATTENING_STRENGTH * sandWeight * slopeWeight * (photographWeights[index] ?? 0);
    const fullGain = meanLuminance / Math.max(1, luminances[index] ?? 0);
    const gain = interpolateValue(1, clampValue(fullGain, 1 / MAX_GAIN, MAX_GAIN), weight);
    red[index] = (red[index] ?? 0) * gain;
    green[index] = (green[index] ?? 0) * gain;
    blue[index] = (blue[index] ?? 0) * gain;
    sandWeights[index] = sandWeight;
  }
  return sandWeights;
}
