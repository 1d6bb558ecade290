import { readFileSync } from "node:fs";
import { decodeBlock } from "../../src/sources/decodeBlock";
import type { RasterKind } from "../../src/sources/types";
import { parseAcquisitionPeriod } from "../../src/sources/usgs/acquisitionDates";
import { createImageRequest, downloadImage } from "../../src/sources/usgs/exportImage";
import { createTemporaryDirectory } from "../support/files";
import { buildGrid } from "../support/terrain";
import { startUsgsServer } from "../support/usgsServer";
import { getReferencePath } from "./referenceData";

jest.setTimeout(60_000);

function readRecordedJson(name: string) {
  return JSON.parse(readFileSync(getReferencePath(`usgs/${name}`), "utf8"));
}

/** Replays a recorded response through the client, and decodes what it cached. */
async function replayImage(
  name: string,
  kind: RasterKind,
  sizePx: number,
): Promise<Float32Array[]> {
  const body = readFileSync(getReferencePath(`usgs/${name}`));
  const { baseUrl } = await startUsgsServer({ sendResponse: ({ response }) => response.end(body) });
  const format = kind === "photograph" ? "jpeg" : "tiff";
  const request = createImageRequest(
    baseUrl,
    format,
    buildGrid({ sizePx }),
    createTemporaryDirectory(),
  );
  await downloadImage(request, { timeoutMs: 30_000, retryCount: 0, retryDelayMs: 0 });
  const fileWindow = { left: 0, top: 0, width: sizePx, height: sizePx };
  return decodeBlock(
    { kind, sampleConversion: { scale: 1, offset: 0 } },
    { ...request, fileWindow },
  );
}

// The expected values are from GDAL 3.6: gdallocationinfo and gdalinfo -stats.
test("reads the heights of a recorded 3DEP image", async () => {
  const [heightsM] = await replayImage("dem.tif", "elevation", 513);

  expect(heightsM[476 * 513 + 95]).toBeCloseTo(642.303, 2);
});

test("treats the 4,376 m summit of that image as outside the valid range", async () => {
  const [heightsM] = await replayImage("dem.tif", "elevation", 513);

  expect(heightsM[269 * 513 + 262]).toBeNaN();
});

test("reads the colors of a recorded NAIP image", async () => {
  const bands = await replayImage("aerial-0-0.jpg", "photograph", 2048);

  const means = bands.map((band) => band.reduce((sum, value) => sum + (value || 0)) / band.length);

  expect(means).toEqual([64.29, 78.95, 76.08].map((mean) => expect.closeTo(mean, 1)));
});

test("reports the service's own words for an image that is too large", async () => {
  await expect(replayImage("error-size-limit.transcribed.json", "elevation", 1)).rejects.toThrow(
    "The requested image exceeds the size limit.",
  );
});

test("reads the acquisition period of a recorded NAIP catalog", () => {
  expect(parseAcquisitionPeriod(readRecordedJson("naip-catalogue.json"))).toBe(
    "August 2017 to September 2017",
  );
});

test.each([
  ["dem.tif", "tiff"],
  ["aerial-0-0.jpg", "jpeg"],
] as const)("sends every parameter of the recorded request for %s", (name, format) => {
  const recordedRequests: { file: string; url: string }[] = readRecordedJson("requests.json");
  const recordedUrl = new URL(String(recordedRequests.find(({ file }) => file === name)?.url));

  const { url } = createImageRequest("http://127.0.0.1", format, buildGrid(), "unused");

  expect([...url.searchParams.keys()]).toEqual(
    expect.arrayContaining([...recordedUrl.searchParams.keys()]),
  );
});
