import { RADIANS_PER_DEGREE } from "@slipface/shared/geo";
import { clamp, lerp, smoothstep } from "../grid/interpolation";
import { computeGroundResolutionM, expandGrid, type MercatorGrid } from "../grid/mercator";
import type { TerrainReader } from "../terrain/types";
import { flattenLighting } from "./flattenLighting";
import { HIGHLIGHT_COLOR, SAND_COLOR, SHADOW_COLOR, SLIP_FACE_COLOR, type Color } from "./palette";
import { computeGradients, computeMeanHeightsM, convertToSlope, getSlope } from "./surface";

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

/** A sigma of 30 m at the dunes. It is in Web Mercator units so that all tiles of a zoom share one radius. */
const BLUR_RADIUS = 43;
const MIN_BLUR_RADIUS_PX = 3;
const MAX_BLUR_RADIUS_PX = 36;
const TONE_PER_RELIEF_M = 0.075;
const MAX_RELIEF_TONE = 0.45;
const SHADOW_STRENGTH = 1.15;
const HIGHLIGHT_STRENGTH = 1.7;
const SLIP_FACE_OPACITY = 0.8;

/** Lidar resolves a slip face at its true angle; a coarser survey rounds it off. */
const LIDAR_RESOLUTION_M = 3;
const LIDAR_SLIP_FACE_SLOPES = { start: convertToSlope(26), full: convertToSlope(31) };
const SURVEY_SLIP_FACE_SLOPES = { start: convertToSlope(20), full: convertToSlope(29) };
/** Between these source resolutions the tint fades out: the grid cannot show a slip face. */
const SLIP_FACE_RESOLUTIONS_M = { fine: 10, coarse: 16 };

interface ChannelStyle {
  shadowFactor: number;
  highlight: number;
  slipFaceFactor: number;
}

/** Shadows and slip faces multiply the ground color, which keeps a photograph's detail in them. */
function createChannelStyle(channel: keyof Color): ChannelStyle {
  return {
    shadowFactor: SHADOW_COLOR[channel] / SAND_COLOR[channel],
    highlight: HIGHLIGHT_COLOR[channel],
    slipFaceFactor: SLIP_FACE_COLOR[channel] / SAND_COLOR[channel],
  };
}

const RED_STYLE = createChannelStyle("red");
const GREEN_STYLE = createChannelStyle("green");
const BLUE_STYLE = createChannelStyle("blue");

/** Compresses `value` smoothly into the range from -`limit` to `limit`. */
function softClip(value: number, limit: number): number {
  return (value * limit) / Math.sqrt(limit * limit + value * value);
}

/** Returns 0 for level ground, a negative number in shadow and a positive one facing the light. */
function computeHillshade(
  eastGradient: number,
  northGradient: number,
  resolutionM: number,
): number {
  // Coarse pixels average slopes away, so they get more relief: 1.6x at 4 m and 3.3x at 48 m.
  const exaggeration = 0.9 + 0.35 * Math.sqrt(resolutionM);
  const east = eastGradient * exaggeration;
  const north = northGradient * exaggeration;
  return (
    (1 - east * LIGHT_EAST - north * LIGHT_NORTH) / Math.sqrt(1 + east * east + north * north) - 1
  );
}

function computeSlipFaceWeight(slope: number, sourceResolutionM: number): number {
  const { start, full } =
    sourceResolutionM <= LIDAR_RESOLUTION_M ? LIDAR_SLIP_FACE_SLOPES : SURVEY_SLIP_FACE_SLOPES;
  if (slope <= start) return 0;
  const { fine, coarse } = SLIP_FACE_RESOLUTIONS_M;
  return smoothstep(start, full, slope) * (1 - smoothstep(fine, coarse, sourceResolutionM));
}

function shadeChannel(
  ground: number,
  tone: number,
  slipFaceWeight: number,
  style: ChannelStyle,
): number {
  const shaded =
    tone < 0 ? ground * lerp(1, style.shadowFactor, -tone) : lerp(ground, style.highlight, tone);
  return lerp(shaded, ground * style.slipFaceFactor, SLIP_FACE_OPACITY * slipFaceWeight);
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
  const { heightsM, sourceResolutionsM } = terrain.readElevation(paddedGrid);
  const colors = terrain.readGroundColors(paddedGrid);
  const gradients = computeGradients(heightsM, paddedGrid);
  const meanHeightsM = computeMeanHeightsM(heightsM, paddedGrid.width, radiusPx);
  const sandWeights = flattenLighting(colors, gradients, paddedGrid.width, radiusPx);
  const pixelSizeM = computeGroundResolutionM(grid);
  // A wider blur finds more relief, so each meter of it counts for less.
  const tonePerReliefM = TONE_PER_RELIEF_M * Math.sqrt(BLUR_RADIUS / (radiusPx * grid.pixelSize));

  const pixels = new Uint8ClampedArray(3 * grid.width * grid.height);
  for (let row = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++) {
      const index = (row + marginPx) * paddedGrid.width + column + marginPx;
      const reliefM = (heightsM[index] ?? 0) - (meanHeightsM[index] ?? 0);
      let tone = 0;
      let slipFaceWeight = 0;
      if (!Number.isNaN(reliefM)) {
        const sourceResolutionM = sourceResolutionsM[index] ?? 0;
        const resolutionM = Math.max(sourceResolutionM, pixelSizeM);
        const lighting =
          computeHillshade(gradients.east[index] ?? 0, gradients.north[index] ?? 0, resolutionM) +
          softClip(reliefM * tonePerReliefM, MAX_RELIEF_TONE);
        tone = softClip(lighting * (lighting < 0 ? SHADOW_STRENGTH : HIGHLIGHT_STRENGTH), 1);
        slipFaceWeight =
          computeSlipFaceWeight(getSlope(gradients, index), sourceResolutionM) *
          (sandWeights?.[index] ?? 1);
      }
      const offset = 3 * (row * grid.width + column);
      pixels[offset] = shadeChannel(colors.red[index] ?? 0, tone, slipFaceWeight, RED_STYLE);
      pixels[offset + 1] = shadeChannel(
        colors.green[index] ?? 0,
        tone,
        slipFaceWeight,
        GREEN_STYLE,
      );
      pixels[offset + 2] = shadeChannel(colors.blue[index] ?? 0, tone, slipFaceWeight, BLUE_STYLE);
    }
  }
  return pixels;
}
