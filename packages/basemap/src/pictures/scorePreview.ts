import { computeSmoothstep } from "../grid/interpolation";
import type { TerrainReader } from "../terrain/types";
import { CHANNEL_COUNT, renderView } from "./renderView";
import type { View } from "./types";

const PREVIEW_SIZE = { width: 200, height: 150 };
/** Sunlit ground is brighter than this in the red channel. */
const MAX_SHADOW_LEVEL = 140;
/** Caps the reward for one edge, so that many edges beat a few hard ones. */
const MAX_EDGE_CONTRAST = 40;
const EDGE_SPAN_PX = 3;

/** Scores the ground in the thumbnail's square: high for local contrast, low when mostly in shadow. */
export function scorePreview(terrain: TerrainReader, view: View): number {
  const { width, height } = PREVIEW_SIZE;
  const pixels = renderView(terrain, [], view, PREVIEW_SIZE);
  const firstRow = Math.ceil(view.camera.horizonRatio * height);
  let contrastSum = 0;
  let shadowCount = 0;
  for (let row = firstRow; row < height; row++) {
    for (let column = (width - height) / 2; column < (width + height) / 2; column++) {
      const index = (row * width + column) * CHANNEL_COUNT;
      const level = pixels[index] ?? 0;
      const neighborLevel = pixels[index + EDGE_SPAN_PX * CHANNEL_COUNT] ?? 0;
      contrastSum += Math.min(Math.abs(level - neighborLevel), MAX_EDGE_CONTRAST);
      if (level < MAX_SHADOW_LEVEL) shadowCount++;
    }
  }
  const pixelCount = (height - firstRow) * height;
  return (contrastSum / pixelCount) * (1 - computeSmoothstep(0.3, 0.8, shadowCount / pixelCount));
}
