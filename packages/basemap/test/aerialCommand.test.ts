import { basemapMetadataSchema } from "@slipface/shared/basemap";
import { offsetPosition, type LatLon } from "@slipface/shared/geo";
import { existsSync, readdirSync, readFileSync, watch } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { listTiles } from "../src/grid/tileGrid";
import {
  COMMAND_TIMEOUT_MS,
  formatBounds,
  runCommand,
  type CommandResult,
} from "./support/command";
import { createEarlierBasemap, createTemporaryDirectory, readDirectory } from "./support/files";
import { buildBounds, ORIGIN } from "./support/terrain";
import { FACE, MARKER, startUsgsServer, type UsgsServer } from "./support/usgsServer";

jest.setTimeout(COMMAND_TIMEOUT_MS);

const BOUNDS = buildBounds(250);

function buildOptions(server: UsgsServer) {
  return {
    "base-url": server.baseUrl,
    bounds: formatBounds(BOUNDS),
    cache: createTemporaryDirectory(),
    output: createEarlierBasemap(),
  };
}

/** Decodes the tile that holds `position`, by the formula of OpenStreetMap's slippy map tile names. */
async function readTile(directory: string, zoom: number, { lat, lon }: LatLon) {
  const latRad = (lat * Math.PI) / 180;
  const x = ((lon + 180) / 360) * 2 ** zoom;
  const y = ((1 - Math.log(Math.tan(latRad) + 1 / Math.cos(latRad)) / Math.PI) / 2) * 2 ** zoom;
  const tilePath = path.join(directory, `${zoom}/${Math.floor(x)}/${Math.floor(y)}.jpg`);
  return {
    pixels: await sharp(tilePath).raw().toBuffer(),
    column: (x % 1) * 512,
    row: (y % 1) * 512,
  };
}

/** Returns the centroid of the pixels with little red, which only the marker has. */
function findMarker(pixels: Buffer): { column: number; row: number } {
  const indexes = [...Array(512 * 512).keys()].filter((index) => pixels[3 * index] < 95);
  return {
    column: indexes.reduce((sum, index) => sum + (index % 512) + 0.5, 0) / indexes.length,
    row: indexes.reduce((sum, index) => sum + Math.floor(index / 512) + 0.5, 0) / indexes.length,
  };
}

describe("a complete run", () => {
  let outputDirectory: string;
  let result: CommandResult;

  beforeAll(async () => {
    const options = buildOptions(await startUsgsServer());
    outputDirectory = options.output;
    result = await runCommand(options);
  });

  test("succeeds and shows the download's progress with the time left", () => {
    expect(result).toEqual({
      exitCode: 0,
      stderr: expect.stringMatching(/Downloading .* 4\/4, time left/),
    });
  });

  test("writes every tile up to zoom 15", () => {
    const tilePaths = listTiles(BOUNDS, 15).map(
      ({ zoom, column, row }) => `${zoom}/${column}/${row}.jpg`,
    );

    expect(
      tilePaths.filter((tilePath) => !existsSync(path.join(outputDirectory, tilePath))),
    ).toEqual([]);
  });

  test.each([15, 14, 13])("puts the marker within one pixel at zoom %i", async (zoom) => {
    const expected = await readTile(
      outputDirectory,
      zoom,
      offsetPosition(ORIGIN, MARKER.eastM, MARKER.northM),
    );

    const { column, row } = findMarker(expected.pixels);

    expect(Math.hypot(column - expected.column, row - expected.row)).toBeLessThan(1);
  });

  test("tints the 33° face burnt orange", async () => {
    const position = offsetPosition(ORIGIN, (FACE.startM + FACE.endM) / 2, 0);
    const { pixels, column, row } = await readTile(outputDirectory, 15, position);

    const [red, green] = pixels.subarray(3 * (512 * Math.floor(row) + Math.floor(column)));

    expect(red / green).toBeGreaterThan(1.8);
  });

  test("records the sources, dates, resolution and credit", () => {
    const credit = expect.stringContaining("U.S. Geological Survey");

    const text = readFileSync(path.join(outputDirectory, "metadata.json"), "utf8");

    expect(basemapMetadataSchema.parse(JSON.parse(text))).toMatchObject({
      kind: "aerial",
      bounds: BOUNDS,
      maxZoom: 15,
      resolutionM: 2,
      sources: [
        { role: "elevation", acquired: "2021 to 2023", credit },
        { role: "imagery", acquired: "June 2024", credit },
      ],
    });
  });

  test("removes its work directory", () => {
    expect(existsSync(`${outputDirectory}.partial`)).toBe(false);
  });
});

describe("a run that is killed after its first download", () => {
  let server: UsgsServer;
  let filesAfterKill: Record<string, string>;
  let secondResult: CommandResult;

  beforeAll(async () => {
    const killController = new AbortController();
    server = await startUsgsServer({
      sendResponse({ url, body, response }) {
        if (killController.signal.aborted || url.pathname.includes("3DEP")) response.end(body);
      },
    });
    const options = { ...buildOptions(server), "max-zoom": "12" };
    watch(options.cache, { persistent: false, signal: killController.signal }, () => {
      if (readdirSync(options.cache).some((name) => name.endsWith(".tiff"))) killController.abort();
    });
    await runCommand(options, killController.signal);
    filesAfterKill = readDirectory(options.output);
    secondResult = await runCommand(options);
  });

  test("leaves the earlier basemap whole", () => {
    expect(filesAfterKill).toEqual({ "metadata.json": "earlier" });
  });

  test("is completed by a second run that does not repeat the download", () => {
    expect(secondResult.exitCode).toBe(0);
    expect(server.requestUrls.filter(({ pathname }) => pathname.includes("3DEP"))).toHaveLength(1);
  });
});

test("names the host that it cannot reach, and leaves the earlier basemap whole", async () => {
  const server = await startUsgsServer();
  await server.close();
  const options = buildOptions(server);

  const result = await runCommand(options);

  expect(result).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining(`Cannot reach ${new URL(server.baseUrl).host}`),
  });
  expect(readDirectory(options.output)).toEqual({ "metadata.json": "earlier" });
});
