import { writeArrayBuffer } from "geotiff";
import type { PixelWindow } from "../src/grid/pixelWindow";
import { readFirstBand } from "../src/sources/readFirstBand";
import { readTiff } from "../src/sources/tiff";
import { writeTemporaryFile } from "./support/files";
import { encodeGeoTiff } from "./support/geoTiff";
import { buildGrid } from "./support/terrain";

async function readSamples(file: Buffer, window: PixelWindow): Promise<number[]> {
  return [...(await readTiff(writeTemporaryFile(file), (image) => readFirstBand(image, window)))];
}

test("reads a window that starts inside one strip and ends in a shorter last strip", async () => {
  const file = encodeGeoTiff({
    samples: Float32Array.from({ length: 25 }, (_, index) => index),
    grid: buildGrid({ sizePx: 5 }),
    rowsPerStrip: 2,
  });

  const samples = await readSamples(file, { left: 2, top: 1, width: 2, height: 4 });

  expect(samples).toEqual([7, 8, 12, 13, 17, 18, 22, 23]);
});

test("reads the first of two interleaved integer bands", async () => {
  const file = writeArrayBuffer(Uint16Array.of(300, 1, 400, 2), { width: 2, height: 1 });

  const samples = await readSamples(Buffer.from(file), { left: 0, top: 0, width: 2, height: 1 });

  expect(samples).toEqual([300, 400]);
});
