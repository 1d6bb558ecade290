import { readdirSync } from "node:fs";
import { SILENT_PROGRESS } from "../src/progress";
import { DEFAULT_REFLECTANCE, getReliefColor } from "../src/shading/palette";
import { computeGradients, getSlope } from "../src/shading/surface";
import type { RasterSource } from "../src/sources/types";
import { createUsgsSource, type UsgsOptions } from "../src/sources/usgs/usgsSource";
import { createTemporaryDirectory } from "./support/files";
import { encodeGeoTiff } from "./support/geoTiff";
import { buildBounds, buildGrid, loadTerrain, readColor, readHeightM } from "./support/terrain";
import { FACE, SAND, startUsgsServer, type Exchange, type UsgsServer } from "./support/usgsServer";

jest.setTimeout(60_000);

const COARSE_COVERAGE = { bounds: buildBounds(250), maxZoom: 12 };

function createSource({ baseUrl }: UsgsServer, overrides: Partial<UsgsOptions> = {}): RasterSource {
  const policy = { timeoutMs: 30_000, retryCount: 2, retryDelayMs: 0 };
  return createUsgsSource({
    baseUrl,
    cacheDirectory: createTemporaryDirectory(),
    ...policy,
    ...overrides,
  });
}

function loadRasters(server: UsgsServer, overrides: Partial<UsgsOptions> = {}) {
  return createSource(server, overrides).loadRasters(COARSE_COVERAGE, SILENT_PROGRESS);
}

/** Starts a server that answers the first `failureCount` requests for `operation` with `sendFailure`. */
function startFailingServer(
  sendFailure: (exchange: Exchange) => unknown,
  { failureCount = Infinity, operation = "3DEPElevation" } = {},
) {
  let sentCount = 0;
  return startUsgsServer({
    sendResponse(exchange) {
      const isFailure = exchange.url.pathname.includes(operation) && sentCount++ < failureCount;
      return isFailure ? sendFailure(exchange) : exchange.response.end(exchange.body);
    },
  });
}

function countElevationRequests({ requestUrls }: UsgsServer): number {
  return requestUrls.filter(({ pathname }) => pathname.includes("3DEPElevation")).length;
}

function sendHalfOfBody({ response, body }: Exchange): void {
  response.end(body.subarray(0, body.length / 2));
}

const FAILURES: {
  name: string;
  sendFailure: (exchange: Exchange) => unknown;
  expectedMessage: string;
}[] = [
  {
    name: "JSON in a 200",
    sendFailure: ({ response }) =>
      response.setHeader("Content-Type", "image/tiff").end('{"error":{"code":500}}'),
    expectedMessage: 'expected a TIFF image, received {"error":{"code":500}}',
  },
  {
    name: "HTML in a 200",
    sendFailure: ({ response }) => response.end("<html>\n  <h1>Maintenance</h1>"),
    expectedMessage: "received <html> <h1>Maintenance</h1>",
  },
  { name: "a truncated body", sendFailure: sendHalfOfBody, expectedMessage: "truncated" },
  {
    name: "a connection lost in the body",
    sendFailure: ({ response, body }) =>
      response.write(body.subarray(0, 100), () => response.destroy()),
    expectedMessage: "failed on attempt 3",
  },
  {
    name: "an image of another size",
    sendFailure: ({ response }) =>
      response.end(encodeGeoTiff({ samples: new Float32Array(4), grid: buildGrid({ sizePx: 2 }) })),
    expectedMessage: "expected 1152 x 1152 pixels, received 2 x 2",
  },
  {
    name: "a 502",
    sendFailure: ({ response }) => response.writeHead(502).end(),
    expectedMessage: "HTTP 502",
  },
];

describe.each(FAILURES)("$name", ({ sendFailure, expectedMessage }) => {
  test("is retried", async () => {
    const server = await startFailingServer(sendFailure, { failureCount: 2 });

    await loadRasters(server);

    expect(countElevationRequests(server)).toBe(3);
  });

  test("is reported and not cached when it persists", async () => {
    const server = await startFailingServer(sendFailure);
    const cacheDirectory = createTemporaryDirectory();

    await expect(loadRasters(server, { cacheDirectory })).rejects.toThrow(expectedMessage);
    expect(readdirSync(cacheDirectory)).toEqual([expect.stringMatching(/\.jpeg$/)]);
  });
});

test("rejects a truncated photograph", async () => {
  const server = await startFailingServer(sendHalfOfBody, { operation: "USGSNAIPImagery" });

  await expect(loadRasters(server)).rejects.toThrow(/premature end/i);
});

test("ends each attempt of a request that hangs at timeoutMs", async () => {
  const server = await startUsgsServer({ sendResponse: () => undefined });

  await expect(loadRasters(server, { timeoutMs: 50 })).rejects.toThrow(
    "attempt 3: timeout after 50 ms",
  );
});

test("does not retry a 404", async () => {
  const server = await startFailingServer(({ response }) => response.writeHead(404).end());

  await expect(loadRasters(server)).rejects.toThrow("attempt 1: HTTP 404");
});

test("stops after two attempts for each request when the host is unreachable", async () => {
  const server = await startUsgsServer();
  await server.close();
  const fetchSpy = jest.spyOn(globalThis, "fetch");

  await expect(loadRasters(server, { retryCount: 10 })).rejects.toThrow("ECONNREFUSED");
  expect(fetchSpy).toHaveBeenCalledTimes(4);
  fetchSpy.mockRestore();
});

test("makes no request when everything is cached", async () => {
  const server = await startUsgsServer();
  const cacheDirectory = createTemporaryDirectory();
  await loadRasters(server, { cacheDirectory });
  const requestCount = server.requestUrls.length;

  await loadRasters(server, { cacheDirectory });

  expect(server.requestUrls).toHaveLength(requestCount);
});

test("keeps the known date of the photographs when the catalog fails", async () => {
  const server = await startFailingServer(({ response }) => response.writeHead(500).end(), {
    operation: "query",
  });

  const rasters = await loadRasters(server);

  expect(rasters.find(({ kind }) => kind === "photograph")?.metadata.acquired).toBe("May 2022");
});

test("measures a 33° face as 33° within 1°", async () => {
  const terrain = await loadTerrain(createSource(await startUsgsServer()), {
    ...COARSE_COVERAGE,
    maxZoom: 15,
  });
  const grid = buildGrid({ sizePx: 3, resolutionM: 2, eastM: (FACE.startM + FACE.endM) / 2 });
  const centerIndex = 4;

  const slope = getSlope(computeGradients(terrain.readElevation(grid).heightsM, grid), centerIndex);

  expect((Math.atan(slope) * 180) / Math.PI).toBeCloseTo(FACE.angleDeg, 0);
});

test("falls back to the relief palette only where the photograph is black", async () => {
  const server = await startUsgsServer({
    getColor: (_, northM) => (northM < 0 ? [0, 0, 0] : SAND),
  });

  const terrain = await loadTerrain(createSource(server), COARSE_COVERAGE);

  expect(readColor(terrain, 0, -100)).toEqual(
    Object.values(getReliefColor(DEFAULT_REFLECTANCE)).map(Math.round),
  );
  expect(readColor(terrain, 0, 250)).toEqual(SAND.map((value) => expect.closeTo(value, -1)));
});

test.each([-999_999, NaN, 3.4e38, -151])("treats the height %d as missing", async (heightM) => {
  const server = await startUsgsServer({ getHeightM: (eastM) => (eastM > 0 ? heightM : -60) });

  const terrain = await loadTerrain(createSource(server), COARSE_COVERAGE);

  expect([readHeightM(terrain, -10), readHeightM(terrain, 50)]).toEqual([expect.closeTo(-60), NaN]);
});
