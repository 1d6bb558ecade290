import { clamp, lerp } from "../grid/interpolation";
import { computeGroundResolutionM, expandGrid, type MercatorGrid } from "../grid/mercator";
import type { TerrainReader } from "../terrain/types";
import { flattenLighting } from "./flattenLighting";
import { HIGHLIGHT_COLOR, SAND_COLOR, SHADOW_COLOR, SLIP_FACE_COLOR, type Color } from "./palette";
import { computeSlipFaceWeights } from "./slipFaces";
import { computeGradients, computeMeanHeightsM } from "./surface";
import { computeTones } from "./tones";

const CHANNELS = ["red", "green", "blue"] as const;
/** A sigma of 30 m at the dunes. It is in Web Mercator units so that all tiles of a zoom share it. */
const BLUR_RADIUS = 43;
const MIN_BLUR_RADIUS_PX = 3;
const MAX_BLUR_RADIUS_PX = 36;
const SLIP_FACE_OPACITY = 0.75;

function shadeChannel(
  values: Float32Array,
  channel: keyof Color,
  tones: Float32Array,
  slipFaceWeights: Float32Array,
): void {
  // Shadows and slip faces multiply the ground color, which keeps a photograph's detail in them.
  const shadowFactor = SHADOW_COLOR[channel] / SAND_COLOR[channel];
  const slipFaceFactor = SLIP_FACE_COLOR[channel] / SAND_COLOR[channel];
  const highlight = HIGHLIGHT_COLOR[channel];
  for (let index = 0; index < values.length; index++) {
    const ground = values[index] ?? 0;
    const tone = tones[index] ?? 0;
    const highlightWeight = (Math.abs(tone) + tone) / 2;
    const shadowWeight = highlightWeight - tone;
    const shaded = lerp(ground * lerp(1, shadowFactor, shadowWeight), highlight, highlightWeight);
    values[index] = lerp(
      shaded,
      ground * slipFaceFactor,
      SLIP_FACE_OPACITY * (slipFaceWeights[index] ?? 0),
    );
  }
}

/** Copies one channel, without its margin, into interleaved RGB. */
function interleaveChannel(
  values: Float32Array,
  channelIndex: number,
  { width, height }: MercatorGrid,
  marginPx: number,
  pixels: Uint8ClampedArray,
): void {
  for (let row = 0; row < height; row++) {
    const start = (row + marginPx) * (width + 2 * marginPx) + marginPx;
    for (let column = 0; column < width; column++) {
      pixels[3 * (row * width + column) + channelIndex] = values[start + column] ?? 0;
    }
  }
}

/**
 * Returns the shaded terrain on `grid` as interleaved RGB. It reads a margin around the grid, so a
 * pixel has the same color in any grid that contains it, and tiles have no seams.
 */
export function shadeTerrain(terrain: TerrainReader, grid: MercatorGrid): Uint8ClampedArray {
  const radiusPx = clamp(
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

  const pixels = new Uint8ClampedArray(3 * grid.width * grid.height);
  for (const [channelIndex, channel] of CHANNELS.entries()) {
    shadeChannel(colors[channel], channel, tones, slipFaceWeights);
    interleaveChannel(colors[channel], channelIndex, grid, marginPx, pixels);
  }
  return pixels;
}
