import { mkdir } from "node:fs/promises";
import path from "node:path";
import { PLACES, type Place } from "@slipface/catalog";
import { isInsideBounds, type Bounds } from "@slipface/shared/geo";
import type { TerrainReader } from "../terrain/types";
import { composeView } from "./composeView";
import { renderPicture } from "./renderPicture";
import type { ImageSize } from "./types";

const PLACE_PICTURE_SIZE = { width: 1080, height: 810 };

export type PicturedPlace = Pick<Place, "id" | "lat" | "lon" | "photoAsset" | "photoCredit">;

export interface PlacePictureOptions {
  terrain: TerrainReader;
  bounds: Bounds;
  outputDirectory: string;
  places?: readonly PicturedPlace[];
  size?: ImageSize;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Writes a picture for each place inside `bounds` that has no photograph, and returns the file names. */
export async function renderPlacePictures({
  terrain,
  bounds,
  outputDirectory,
  places = PLACES,
  size = PLACE_PICTURE_SIZE,
  onProgress,
}: PlacePictureOptions): Promise<string[]> {
  const renderedPlaces = places.filter(
    (place) => place.photoCredit === undefined && isInsideBounds(place, bounds),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, place] of renderedPlaces.entries()) {
    const view = composeView(terrain, place, place.id);
    await renderPicture(terrain, view, size).toFile(path.join(outputDirectory, place.photoAsset));
    onProgress?.(index + 1, renderedPlaces.length);
  }
  return renderedPlaces.map((place) => place.photoAsset);
}
