import { clampValue, interpolateValue } from "../grid/interpolation";
import { computeGroundResolutionM, expandGrid, type MercatorGrid } from "../grid/mercator";
import type { GroundColors, TerrainReader } from "../terrain/types";
import { flattenLighting } from "./flattenLighting";
import { HIGHLIGHT_COLOR, SAND_COLOR, SHADOW_COLOR, SLIP_FACE_COLOR, type Color } from "./palette";
import { computeSlipFaceWeights } from "./slipFaces";
import { computeGradients, computeMeanHeightsM } from "./surface";
import { computeTones } from "./tones";

/** A sigma of 30 m at the dunes. It is in Web Mercator units so that all tiles of a zoom share it. */
const BLUR_RADIUS = 43;
const MIN_BLUR_RADIUS_PX = 3;
const MAX_BLUR_RADIUS_PX = 36;
const SLIP_FACE_OPACITY = 0.75;

/** Shadows and slip faces multiply the ground color, which keeps a photograph's detail in them. */
interface ChannelTint {
  shadowFactor: number;
  slipFaceFactor: number;
  highlight: number;
}

function createTint(channel: keyof Color): ChannelTint {
  return {
    shadowFactor: SHADOW_COLOR[channel] / SAND_COLOR[channel],
    slipFaceFactor: SLIP_FACE_COLOR[channel] / SAND_COLOR[channel],
    highlight: HIGHLIGHT_COLOR[channel],
  };
}

const RED_TINT = createTint("red");
const GREEN_TINT = createTint("green");
const BLUE_TINT = createTint("blue");

function shadeChannel(
  ground: number,
  tint: ChannelTint,
  tone: number,
  slipFaceOpacity: number,
): number {
  const shaded =
    tone > 0
      ? interpolateValue(ground, tint.highlight, tone)
      : interpolateValue(ground, ground * tint.shadowFactor, -tone);
  return interpolateValue(shaded, ground * tint.slipFaceFactor, slipFaceOpacity);
}

/** Shades `colors`, and returns the pixels inside the margin as interleaved RGB. */
function composePixels(
  { red, green, blue }: GroundColors,
  tones: Float32Array,
  slipFaceWeights: Float32Array,
  { width, height }: MercatorGrid,
  marginPx: number,
): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(3 * width * height);
  let offset = 0;
  for (let row = 0; row < height; row++) {
    const start = (row + marginPx) * (width + 2 * marginPx) + marginPx;
    for (let index = start; index < start + width; index++) {
      const tone = tones[index] ?? 0;
      const opacity = SLIP_FACE_OPACITY * (slipFaceWeights[index] ?? 0);
      pixels[offset++] = shadeChannel(red[index] ?? 0, RED_TINT, tone, opacity);
      pixels[offset++] = shadeChannel(green[index] ?? 0, GREEN_TINT, tone, opacity);
      pixels[offset++] = shadeChannel(blue[index] ?? 0, BLUE_TINT, tone, opacity);
    }
  }
  return pixels;
}

/**
 * Returns the shaded terrain on `grid` as interleaved RGB. It reads a margin around the grid, so a
 * pixel has the same color in any grid that contains it, and tiles have no seams.
 */
export function shadeTerrain(terrain: TerrainReader, grid: MercatorGrid): Uint8ClampedArray {
  const radiusPx = clampValue(
    Math.round(BLUR_RADIUS / grid.pixelSize),
    MIN_BLUR_RADIUS_PX,
    MAX_BLUR_RADIUS_PX,
  );
  const marginPx = 2 * radiusPx;
  const paddedGrid = expandGrid(grid, marginPx);
  const elevation = terrain.readElevation(paddedGrid);
  const colors = terrain.readGroundColors(paddedGrid);

  const gradients = computeGradients(elevation.heightsM, paddedGrid);
  const meanHeightsM = computeMeanHeightsM(elevation.heightsM, paddedGrid.width, radiusPx);
  const tones = computeTones(elevation, gradients, meanHeightsM, computeGroundResolutionM(grid));
  const sandWeights = flattenLighting(colors, gradients, paddedGrid.width, radiusPx);
  const slipFaceWeights = computeSlipFaceWeights(
    gradients,
    elevation.sourceResolutionsM,
    sandWeights,
  );
  return composePixels(colors, tones, slipFaceWeights, grid, marginPx);
}
