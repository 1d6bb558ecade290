import type { Road } from "@slipface/catalog";
import { EARTH_RADIUS_M } from "@slipface/shared/geo";
import { interpolateValue, computeSmoothstep } from "../grid/interpolation";
import type { TerrainReader } from "../terrain/types";
import {
  BLEND_START_RATIO,
  buildCascades,
  MAX_DEPTH_M,
  sampleGrid,
  type Cascade,
} from "./cascades";
import { encodeChannel, mixColors } from "./color";
import { createGroundShader, type GroundShader } from "./ground";
import { computePointAtBearing } from "./localGrid";
import { applyHaze, createSkyShader, type SkyShader } from "./sky";
import type { ImageSize, LinearColor, LocalPoint, View } from "./types";

export const CHANNEL_COUNT = 3;
/** The depth of the first sample as a fraction of the camera's distance. */
const MIN_DEPTH_RATIO = 0.1;
const DEPTH_STEP_CELLS = 1.5;
const CASCADE_CELLS_PER_COLUMN = 0.32;

interface DepthStep {
  depthM: number;
  cascade: Cascade;
  nextCascade: Cascade;
  nextWeight: number;
}

interface Scene {
  view: View;
  size: ImageSize;
  cameraElevationM: number;
  depthSteps: DepthStep[];
  shadeGround: GroundShader;
  shadeSky: SkyShader;
}

function listDepthSteps(cascades: Cascade[], minDepthM: number): DepthStep[] {
  const depthSteps = [];
  let depthM = minDepthM;
  for (const [index, cascade] of cascades.entries()) {
    const nextCascade = cascades[index + 1] ?? cascade;
    for (; depthM < cascade.maxDepthM; depthM += DEPTH_STEP_CELLS * cascade.grid.cellSizeM) {
      const nextWeight = computeSmoothstep(BLEND_START_RATIO, 1, depthM / cascade.maxDepthM);
      depthSteps.push({ depthM, cascade, nextCascade, nextWeight });
    }
  }
  return depthSteps;
}

function sampleHeightM({ cascade, nextCascade, nextWeight }: DepthStep, point: LocalPoint): number {
  const heightM = sampleGrid(cascade.heightsM, cascade.grid, point);
  if (nextWeight === 0) return heightM;
  return interpolateValue(
    heightM,
    sampleGrid(nextCascade.heightsM, nextCascade.grid, point),
    nextWeight,
  );
}

function sampleColor({ shadeGround }: Scene, step: DepthStep, point: LocalPoint): LinearColor {
  const color = shadeGround(step.cascade, point);
  if (step.nextWeight === 0) return color;
  return mixColors(color, shadeGround(step.nextCascade, point), step.nextWeight);
}

function writePixel(pixels: Uint8ClampedArray, pixelIndex: number, color: LinearColor): void {
  pixels[pixelIndex * CHANNEL_COUNT] = encodeChannel(color.red);
  pixels[pixelIndex * CHANNEL_COUNT + 1] = encodeChannel(color.green);
  pixels[pixelIndex * CHANNEL_COUNT + 2] = encodeChannel(color.blue);
}

/** Marches from near to far, and fills `column` upward wherever the ground rises above what is drawn. */
function renderColumn(scene: Scene, column: number, pixels: Uint8ClampedArray): void {
  const { view, size } = scene;
  const { camera } = view;
  const x = (column + 0.5) / size.width - 0.5;
  const forward = computePointAtBearing(camera.headingDeg, 1);
  const sideways = computePointAtBearing(camera.headingDeg + 90, x / camera.focalRatio);
  const focalLengthPx = camera.focalRatio * size.width;
  const horizonRow = camera.horizonRatio * size.height;

  function computeGroundPoint(depthM: number): LocalPoint {
    return {
      eastM: forward.eastM * (depthM - camera.distanceM) + sideways.eastM * depthM,
      northM: forward.northM * (depthM - camera.distanceM) + sideways.northM * depthM,
    };
  }

  function projectRow(heightM: number, depthM: number): number {
    const curvatureDropM = (depthM * depthM) / (2 * EARTH_RADIUS_M);
    return (
      horizonRow + (focalLengthPx * (scene.cameraElevationM - heightM + curvatureDropM)) / depthM
    );
  }

  let row = size.height - 1;
  let previousRow = Infinity;
  let previousDepthM = 0;
  for (const step of scene.depthSteps) {
    const groundRow = projectRow(sampleHeightM(step, computeGroundPoint(step.depthM)), step.depthM);
    for (; row >= 0 && row >= groundRow; row--) {
      const fraction = (row - groundRow) / (previousRow - groundRow);
      const depthM = interpolateValue(step.depthM, previousDepthM, fraction);
      const color = sampleColor(scene, step, computeGroundPoint(depthM));
      writePixel(pixels, row * size.width + column, applyHaze(color, depthM, view));
    }
    previousRow = groundRow;
    previousDepthM = step.depthM;
  }
  const skyBaseRow = projectRow(0, MAX_DEPTH_M);
  for (; row >= 0; row--) {
    const color = scene.shadeSky(x, Math.max(1 - row / skyBaseRow, 0));
    writePixel(pixels, row * size.width + column, color);
  }
}

/** Returns row-major RGB pixels, one sample each. */
export function renderView(
  terrain: TerrainReader,
  roads: readonly Road[],
  view: View,
  size: ImageSize,
): Uint8ClampedArray {
  const cascades = buildCascades(terrain, view, Math.round(CASCADE_CELLS_PER_COLUMN * size.width));
  const [{ heightsM, grid }] = cascades;
  const scene = {
    view,
    size,
    cameraElevationM: sampleGrid(heightsM, grid, { eastM: 0, northM: 0 }) + view.camera.heightM,
    depthSteps: listDepthSteps(cascades, MIN_DEPTH_RATIO * view.camera.distanceM),
    shadeGround: createGroundShader(view, roads),
    shadeSky: createSkyShader(view),
  };
  const pixels = new Uint8ClampedArray(size.width * size.height * CHANNEL_COUNT);
  for (let column = 0; column < size.width; column++) renderColumn(scene, column, pixels);
  return pixels;
}
