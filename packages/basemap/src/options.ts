import { AREA_BOUNDS } from "@slipface/catalog";
import type { Bounds } from "@slipface/shared/geo";
import { Command, InvalidArgumentError, Option } from "commander";
import path from "node:path";
import { countTiles } from "./grid/tileGrid";

const MAX_MERCATOR_LATITUDE = 85;
/** An APK holds 65,535 entries. */
const MAX_TILE_COUNT = 50_000;
const AERIAL_TILE_DIRECTORY = "packages/basemap/tiles/aerial";
const AERIAL_PICTURE_DIRECTORY = "packages/catalog/pictures/aerial";

export interface CliOptions {
  elevation?: string[];
  imagery?: string;
  credits?: string;
  bounds: Bounds;
  maxZoom: number;
  output: string;
  pictures: string | false;
  firstLaunchPicture?: string;
  baseUrl?: string;
  cache: string;
  timeoutMs: number;
  retries: number;
}

/** The defaults of these options depend on other options. */
type ParsedOptions = Omit<CliOptions, "maxZoom" | "output" | "pictures"> & Partial<CliOptions>;

function parseBounds(text: string): Bounds {
  const numbers = text.split(",").map((part) => (part.trim() === "" ? NaN : Number(part)));
  if (numbers.length !== 4 || !numbers.every(Number.isFinite)) {
    throw new InvalidArgumentError(
      "Expected four numbers in decimal degrees: west,south,east,north.",
    );
  }
  const [west = 0, south = 0, east = 0, north = 0] = numbers;
  if (Math.max(Math.abs(west), Math.abs(east)) > 180) {
    throw new InvalidArgumentError("Expected west and east from -180 to 180.");
  }
  if (Math.max(Math.abs(south), Math.abs(north)) > MAX_MERCATOR_LATITUDE) {
    throw new InvalidArgumentError(
      `Expected south and north from -${MAX_MERCATOR_LATITUDE} to ${MAX_MERCATOR_LATITUDE}.`,
    );
  }
  if (west >= east || south >= north) {
    throw new InvalidArgumentError("Expected west less than east, and south less than north.");
  }
  return { west, south, east, north };
}

function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
  };
}

function parseBaseUrl(text: string): string {
  if (URL.canParse(text) && /^https?:\/\//i.test(text)) return text;
  throw new InvalidArgumentError("Expected an http:// or https:// URL.");
}

function createCommand(): Command {
  return new Command("npm run basemap --")
    .description(
      "Renders shaded map tiles. Without --elevation, it downloads aerial photographs and lidar from the USGS.",
    )
    .option("--elevation <FILE...>", "GeoTIFFs of heights, in any order and CRS")
    .option("--imagery <FILE>", "a GeoTIFF of reflectance (one band) or a photograph (three)")
    .option("--credits <FILE>", "JSON with the name, date and credit of each GeoTIFF")
    .addOption(
      new Option("--bounds <W,S,E,N>", "the area, in decimal degrees")
        .argParser(parseBounds)
        .default(AREA_BOUNDS, "the Imperial Sand Dunes"),
    )
    .option(
      "--max-zoom <N>",
      "the most detailed zoom (default: 15, or 14 with --elevation)",
      createIntegerParser(9, 17),
    )
    .option(
      "--output <DIRECTORY>",
      `the basemap to create or replace (default without --elevation: ${AERIAL_TILE_DIRECTORY})`,
    )
    .option(
      "--pictures <DIRECTORY>",
      `also render the place pictures (default without --output: ${AERIAL_PICTURE_DIRECTORY})`,
    )
    .option("--no-pictures", "do not render the place pictures")
    .option("--first-launch-picture <FILE>", "also render the picture of the app's first screen")
    .addOption(
      new Option("--base-url <URL>", "a mirror of the USGS services")
        .env("USGS_BASE_URL")
        .argParser(parseBaseUrl),
    )
    .option("--cache <DIRECTORY>", "the download cache", ".cache/usgs")
    .option(
      "--timeout-ms <N>",
      "the limit for one request",
      createIntegerParser(1, 3_600_000),
      120_000,
    )
    .option("--retries <N>", "the retry count for one request", createIntegerParser(0, 10), 5)
    .exitOverride()
    .configureOutput({ outputError: () => undefined });
}

/** A build replaces the output directory, and with it anything else that was written there. */
function assertOutsideOutput({ output, pictures, firstLaunchPicture, cache }: CliOptions): void {
  const paths = { pictures, "first-launch-picture": firstLaunchPicture, cache };
  for (const [name, value] of Object.entries(paths)) {
    if (value && (path.resolve(value) + path.sep).startsWith(path.resolve(output) + path.sep)) {
      throw new Error(`--${name} ${value} must be outside --output ${output}`);
    }
  }
}

/** Throws an error that names the invalid argument. After --help, it throws one with exitCode 0. */
export function parseOptions(commandArguments: readonly string[]): CliOptions {
  const options = createCommand().parse(commandArguments, { from: "user" }).opts<ParsedOptions>();
  const { elevation, bounds, output, pictures, maxZoom = elevation ? 14 : 15 } = options;
  for (const name of ["imagery", "credits"] as const) {
    if (!elevation && options[name] !== undefined)
      throw new Error(`--${name} requires --elevation`);
  }
  if (elevation && output === undefined) throw new Error("--elevation requires --output");
  const tileCount = countTiles(bounds, maxZoom);
  if (tileCount > MAX_TILE_COUNT) {
    throw new Error(
      `--bounds at --max-zoom ${maxZoom} needs ${tileCount} tiles; the limit is ${MAX_TILE_COUNT}`,
    );
  }
  const resolvedOptions: CliOptions = {
    ...options,
    maxZoom,
    output: output ?? AERIAL_TILE_DIRECTORY,
    pictures: pictures ?? (output === undefined ? AERIAL_PICTURE_DIRECTORY : false),
  };
  assertOutsideOutput(resolvedOptions);
  return resolvedOptions;
}
