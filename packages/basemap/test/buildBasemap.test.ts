import { PLACES } from "@slipface/catalog";
import { computeBounds, offsetPosition, type LatLon } from "@slipface/shared/geo";
import { mkdirSync, readdirSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { buildBasemap } from "../src/buildBasemap";
import { listTiles } from "../src/grid/tileGrid";
import { parseOptions, type CliOptions } from "../src/options";
import { FIRST_LAUNCH_VIEW } from "../src/pictures/firstLaunchView";
import type { WritePictureTask } from "../src/pictures/writePicture";
import { SILENT_PROGRESS } from "../src/progress";
import * as tasks from "../src/workers/tasks";
import {
  createEarlierBasemap,
  createTemporaryDirectory,
  readDirectory,
  writeTemporaryFile,
} from "./support/files";
import { GEO_KEYS, writeSurface } from "./support/geoTiff";
import { encodeGeoTiffHeader } from "./support/geoTiffHeader";
import { buildBounds, buildGrid } from "./support/terrain";

jest.setTimeout(60_000);

const GRID = buildGrid();
const ELEVATION_PATH = writeSurface(GRID, (eastM) => 100 + eastM / 10);

function buildOptions(overrides: Partial<CliOptions> = {}): CliOptions {
  const options = parseOptions(["--elevation", ELEVATION_PATH, "--output", createEarlierBasemap()]);
  return { ...options, bounds: buildBounds(150), maxZoom: 10, ...overrides };
}

function buildOptionsAround(center: LatLon): CliOptions {
  return buildOptions({
    bounds: computeBounds([offsetPosition(center, -20, -20), offsetPosition(center, 20, 20)]),
    elevation: [writeSurface(buildGrid({ resolutionM: 1000 }), () => 100)],
  });
}

/** A picture of the real size takes seconds. */
function writeSmallPicture(task: WritePictureTask): Promise<void> {
  return tasks.writePicture({ ...task, format: { ...task.format, width: 40, height: 30 } });
}

function runBuild(options: CliOptions): Promise<unknown> {
  return buildBasemap(options, { ...tasks, writePicture: writeSmallPicture }, SILENT_PROGRESS);
}

function readMetadata({ output }: CliOptions): unknown {
  return JSON.parse(readFileSync(path.join(output, "metadata.json"), "utf8"));
}

test("replaces the earlier basemap with a relief pyramid", async () => {
  const options = buildOptions();

  await runBuild(options);

  expect(readdirSync(options.output).sort()).toEqual(["10", "7", "8", "9", "metadata.json"]);
  expect(readMetadata(options)).toMatchObject({
    kind: "relief",
    minZoom: 7,
    maxZoom: 10,
    resolutionM: 64,
  });
});

test("fills a 512 px tile with the background color outside the bounds", async () => {
  const options = buildOptions();
  const [{ zoom, column, row }] = listTiles(options.bounds, options.maxZoom);

  await runBuild(options);

  const pixels = await sharp(path.join(options.output, `${zoom}/${column}/${row}.jpg`))
    .raw()
    .toBuffer();
  expect(pixels).toHaveLength(3 * 512 * 512);
  expect([...pixels.subarray(0, 3)]).toEqual(
    [0xcd, 0xbd, 0xa3].map((value) => expect.closeTo(value, -0.5)),
  );
});

test("takes a source's credit from a --credits file, also with a byte order mark", async () => {
  const credit = { name: "Survey", acquired: "2020", credit: "County" };
  const options = buildOptions({
    credits: writeTemporaryFile(`\uFEFF${JSON.stringify([credit])}`, "credits.json"),
  });

  await runBuild(options);

  expect(readMetadata(options)).toMatchObject({
    sources: [{ role: "elevation", resolutionM: 4, ...credit }],
  });
});

test("renders the picture of a place inside the bounds", async () => {
  const [place] = PLACES;
  const pictures = createTemporaryDirectory();

  await runBuild({ ...buildOptionsAround(place), pictures });

  expect(readdirSync(pictures)).toContain(place.photoAsset);
});

test("renders the first-launch picture into a new directory", async () => {
  const firstLaunchPicture = path.join(createTemporaryDirectory(), "assets/first-launch.jpg");

  await runBuild({ ...buildOptionsAround(FIRST_LAUNCH_VIEW.origin), firstLaunchPicture });

  expect(await sharp(firstLaunchPicture).metadata()).toMatchObject({ format: "jpeg" });
});

test("names a --pictures path that is a file", async () => {
  const pictures = writeTemporaryFile("");

  await expect(runBuild({ ...buildOptionsAround(PLACES[0]), pictures })).rejects.toThrow(
    `--pictures ${pictures}: `,
  );
});

test.each([
  ["is missing", path.join(createTemporaryDirectory(), "missing.tif"), "ENOENT"],
  ["is a directory", createTemporaryDirectory(), "the file is not a readable TIFF"],
  [
    "is one strip too large for memory",
    writeTemporaryFile(
      encodeGeoTiffHeader("float32", { grid: buildGrid({ sizePx: 6000 }), rowsPerStrip: 6000 }),
    ),
    "one strip holds 144 MB",
  ],
  ["is empty", writeTemporaryFile(""), "the file is not a readable TIFF"],
  ["is text", writeTemporaryFile("<html>Not found</html>"), "the file is not a readable TIFF"],
  [
    "is truncated",
    writeTemporaryFile(readFileSync(ELEVATION_PATH).subarray(0, 9000)),
    "the file is truncated",
  ],
  [
    "has no CRS",
    writeSurface(GRID, () => 1, { geoKeys: {} }),
    "the file has no coordinate reference system",
  ],
  [
    "has an unknown CRS",
    writeSurface(GRID, () => 1, { geoKeys: { [GEO_KEYS.projectedCrs]: 1234 } }),
    "the coordinate reference system is not supported",
  ],
  [
    "lies elsewhere",
    writeSurface(buildGrid({ eastM: 5000 }), () => 1),
    "the raster does not overlap --bounds",
  ],
  [
    "has no valid height",
    writeSurface(GRID, () => -9999),
    "every height is nodata or out of range",
  ],
])(
  "names an --elevation file that %s, and leaves the earlier basemap whole",
  async (_, filePath, expectedReason) => {
    const options = buildOptions({ elevation: [filePath] });

    await expect(runBuild(options)).rejects.toThrow(`--elevation ${filePath}: ${expectedReason}`);
    expect(readDirectory(options.output)).toEqual({ "metadata.json": "earlier" });
  },
);

test.each(["imagery", "credits"])("names an unreadable --%s file", async (name) => {
  const filePath = writeTemporaryFile("[]");

  await expect(runBuild(buildOptions({ [name]: filePath }))).rejects.toThrow(
    `--${name} ${filePath}: `,
  );
});

test("refuses to replace an --output directory that is not a basemap", async () => {
  const output = path.dirname(writeTemporaryFile("keep", "notes.txt"));

  await expect(runBuild(buildOptions({ output }))).rejects.toThrow(/--output .* found notes\.txt/);
  expect(readDirectory(output)).toEqual({ "notes.txt": "keep" });
});

test("restores the basemap that an interrupted replacement had moved aside", async () => {
  const options = buildOptions({ elevation: [writeSurface(GRID, () => NaN)] });
  mkdirSync(`${options.output}.partial`);
  renameSync(options.output, `${options.output}.partial/previous`);

  await expect(runBuild(options)).rejects.toThrow("--elevation");
  expect(readDirectory(options.output)).toEqual({ "metadata.json": "earlier" });
});
