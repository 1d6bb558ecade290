import { writeFile } from "node:fs/promises";
import type { Pyramid } from "../terrain/pyramid";
import { createTerrainReader } from "../terrain/terrainReader";
import type { TerrainReader } from "../terrain/types";
import { composeView } from "./composeView";
import type { PlannedPicture } from "./planPictures";
import { renderPicture } from "./renderPicture";
import type { View } from "./types";
import { VIEW_OVERRIDES } from "./viewOverrides";

export interface WritePictureTask extends Omit<PlannedPicture, "label"> {
  pyramids: readonly Pyramid[];
}

function resolveView(terrain: TerrainReader, content: PlannedPicture["content"]): View {
  if ("view" in content) return content.view;
  const { place } = content;
  return { ...composeView(terrain, place, place.id), ...VIEW_OVERRIDES[place.id] };
}

export async function writePicture({
  pyramids,
  content,
  format,
  outputPath,
}: WritePictureTask): Promise<void> {
  const terrain = createTerrainReader(pyramids);
  await writeFile(outputPath, await renderPicture(terrain, resolveView(terrain, content), format));
}
