import type { TerrainReader } from "../terrain/types";
import { SUNSET } from "./lighting";
import { renderPicture } from "./renderPicture";
import type { View } from "./types";

const PICTURE_SIZE = { width: 1200, height: 2400 };
const VIEW: View = {
  origin: { lat: 32.955, lon: -115.11 },
  camera: { headingDeg: 160, distanceM: 1200, heightM: 300, focalRatio: 2.2, horizonRatio: 0.4 },
  lighting: SUNSET,
  sunAzimuthDeg: 240,
  verticalExaggeration: 1.5,
  cloudCover: 0,
  hasMarker: false,
  seed: "first-launch",
};

export async function renderFirstLaunchPicture(
  terrain: TerrainReader,
  outputPath: string,
): Promise<void> {
  await renderPicture(terrain, VIEW, PICTURE_SIZE).toFile(outputPath);
}
