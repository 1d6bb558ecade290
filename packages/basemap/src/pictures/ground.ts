import type { Road } from "@slipface/catalog";
import { computeSmoothstep } from "../grid/interpolation";
import { sampleGrid, type Cascade } from "./cascades";
import { decodeColor, mixColors } from "./color";
import { createGroundTexture } from "./groundTexture";
import { createRoadSampler } from "./roads";
import type { Lighting, LinearColor, LocalPoint, View } from "./types";

const SCRUB_COLOR = decodeColor(112, 122, 84);
const GRAVEL_COLOR = decodeColor(170, 142, 118);
/** Half the height of a shadow's soft edge, as a fraction of the cell size. */
const PENUMBRA_CELLS = 0.08;
/** Direct light approaches this multiple of the light on level ground, so steep faces keep their hue. */
const MAX_DIRECT_LIGHT = 2.6;

export type GroundShader = (cascade: Cascade, point: LocalPoint) => LinearColor;

function compressIrradiance(irradiance: number): number {
  if (irradiance <= 0) return 0;
  return (MAX_DIRECT_LIGHT * irradiance) / (MAX_DIRECT_LIGHT - 1 + irradiance);
}

function applyLighting(
  albedo: LinearColor,
  { sunColor, ambientColor }: Lighting,
  direct: number,
  ambient: number,
): LinearColor {
  return {
    red: albedo.red * (direct * sunColor.red + ambient * ambientColor.red),
    green: albedo.green * (direct * sunColor.green + ambient * ambientColor.green),
    blue: albedo.blue * (direct * sunColor.blue + ambient * ambientColor.blue),
  };
}

export function createGroundShader(view: View, roads: readonly Road[]): GroundShader {
  const sampleRoad = createRoadSampler(roads, view);
  const texture = createGroundTexture(view);

  return (cascade, point) => {
    const { grid, colors } = cascade;
    const red = sampleGrid(colors.red, grid, point);
    const blue = sampleGrid(colors.blue, grid, point);
    const sourceColor = decodeColor(red, sampleGrid(colors.green, grid, point), blue);
    // A photograph already shows its gravel, scrub and roads.
    const isPhotograph =
      colors.photographWeights !== null && sampleGrid(colors.photographWeights, grid, point) > 0.5;
    // In the relief palette, sand is more saturated than the gravel on which scrub grows.
    const grayness = isPhotograph ? 0 : blue / red;
    const soilColor = mixColors(
      sourceColor,
      GRAVEL_COLOR,
      0.6 * computeSmoothstep(0.76, 0.85, grayness),
    );
    const scrub = texture.sampleScrub(point, computeSmoothstep(0.64, 0.76, grayness));
    const roadColor = isPhotograph ? undefined : sampleRoad(point);
    const albedo = roadColor ?? mixColors(soilColor, SCRUB_COLOR, scrub.coverage);

    const irradiance = sampleGrid(cascade.irradiance, grid, point) + texture.sampleRipples(point);
    const clearanceCells = sampleGrid(cascade.shadowClearancesM, grid, point) / grid.cellSizeM;
    const sunVisibility =
      computeSmoothstep(-PENUMBRA_CELLS, PENUMBRA_CELLS, clearanceCells) *
      (roadColor ? 1 : 1 - scrub.shadow);
    // The sky is brighter toward the sun, which keeps the relief visible inside shadows.
    const ambient =
      sampleGrid(cascade.ambientFactors, grid, point) *
      Math.max(1 + 0.1 * Math.min(irradiance, 1.5), 0.6);
    return applyLighting(
      albedo,
      view.lighting,
      compressIrradiance(irradiance) * sunVisibility,
      ambient,
    );
  };
}
