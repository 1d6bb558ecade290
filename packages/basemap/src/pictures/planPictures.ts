import { PLACES, type Place } from "@slipface/catalog";
import { isInsideBounds } from "@slipface/shared/geo";
import path from "node:path";
import type { CliOptions } from "../options";
import { FIRST_LAUNCH_VIEW } from "./firstLaunchView";
import type { PictureFormat, View } from "./types";

const PLACE_FORMAT = { width: 1080, height: 810, maxByteCount: 75_000 };
const FIRST_LAUNCH_FORMAT = { width: 1200, height: 2000, maxByteCount: 240_000 };

export interface PlannedPicture {
  /** Names the picture's argument in error messages, such as `--pictures out`. */
  label: string;
  /** A fixed view, or a place whose view is composed from the terrain. */
  content: { view: View } | { place: Pick<Place, "id" | "lat" | "lon"> };
  format: PictureFormat;
  outputPath: string;
}

type PictureOptions = Pick<CliOptions, "bounds" | "pictures" | "firstLaunchPicture">;

function planFirstLaunchPicture({ bounds, firstLaunchPicture }: PictureOptions): PlannedPicture[] {
  if (firstLaunchPicture === undefined) return [];
  const label = `--first-launch-picture ${firstLaunchPicture}`;
  const { origin } = FIRST_LAUNCH_VIEW;
  if (!isInsideBounds(origin, bounds)) {
    throw new Error(`${label}: expected --bounds that contain ${origin.lat}, ${origin.lon}`);
  }
  const content = { view: FIRST_LAUNCH_VIEW };
  return [{ label, content, format: FIRST_LAUNCH_FORMAT, outputPath: firstLaunchPicture }];
}

function planPlacePictures(
  { bounds, pictures }: PictureOptions,
  places: readonly Place[],
): PlannedPicture[] {
  if (pictures === false) return [];
  return places
    .filter((place) => place.photoCredit === undefined && isInsideBounds(place, bounds))
    .map((place) => ({
      label: `--pictures ${pictures}`,
      content: { place },
      format: PLACE_FORMAT,
      outputPath: path.join(pictures, place.photoAsset),
    }));
}

/** Lists the pictures that `options` request. A place that has a photograph gets none. */
export function planPictures(options: PictureOptions, places = PLACES): PlannedPicture[] {
  return [...planFirstLaunchPicture(options), ...planPlacePictures(options, places)];
}
