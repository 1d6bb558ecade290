import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { PLACES, type Place } from "@slipface/catalog";
import { isInsideBounds, type Bounds } from "@slipface/shared/geo";
import type { TerrainReader } from "../terrain/types";
import { composeView } from "./composeView";
import { renderPicture } from "./renderPicture";
import type { PictureFormat } from "./types";
import { VIEW_OVERRIDES } from "./viewOverrides";

const PLACE_PICTURE_FORMAT = { width: 1080, height: 810, maxByteCount: 75_000 };

export type PicturedPlace = Pick<Place, "id" | "lat" | "lon" | "photoAsset" | "photoCredit">;

export interface PlacePictureOptions {
  terrain: TerrainReader;
  bounds: Bounds;
  outputDirectory: string;
  places?: readonly PicturedPlace[];
  format?: PictureFormat;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

/** Writes a picture for each place inside `bounds` that has no photograph, and returns the file names. */
export async function renderPlacePictures({
  terrain,
  bounds,
  outputDirectory,
  places = PLACES,
  format = PLACE_PICTURE_FORMAT,
  onProgress,
}: PlacePictureOptions): Promise<string[]> {
  const renderedPlaces = places.filter(
    (place) => place.photoCredit === undefined && isInsideBounds(place, bounds),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, place] of renderedPlaces.entries()) {
    const view = { ...composeView(terrain, place, place.id), ...VIEW_OVERRIDES[place.id] };
    const jpeg = await renderPicture(terrain, view, format);
    await writeFile(path.join(outputDirectory, place.photoAsset), jpeg);
    onProgress?.(index + 1, renderedPlaces.length);
  }
  return renderedPlaces.map((place) => place.photoAsset);
}
