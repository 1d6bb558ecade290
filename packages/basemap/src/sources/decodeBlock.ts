import sharp from "sharp";
import type { PixelWindow } from "../grid/pixelWindow";
import { readFirstBand } from "./readFirstBand";
import { readTiff } from "./tiff";
import type { Raster, RasterBlock } from "./types";

// Land near the dunes lies below sea level, so a negative height is valid.
const VALID_RANGES = { elevation: { min: -150, max: 1500 }, reflectance: { min: 0, max: 1 } };
/** Photographs are black where they have no data, and JPEG compression adds noise to that black. */
const MAX_BLACK_LEVEL = 10;

type BlockFile = Pick<RasterBlock, "filePath" | "format" | "fileWindow">;

function listEdges({ left, top, width, height }: PixelWindow): number[] {
  return [left, top, left + width, top + height];
}

async function decodePhotograph({
  filePath,
  format,
  fileWindow,
}: BlockFile): Promise<Float32Array[]> {
  const rgb =
    format === "jpeg"
      ? await sharp(filePath).extract(fileWindow).toColorspace("srgb").raw().toBuffer()
      : await readTiff(filePath, (image) =>
          image.readRGB({ window: listEdges(fileWindow), interleave: true }),
        );
  return [0, 1, 2].map((channel) => {
    const band = new Float32Array(fileWindow.width * fileWindow.height);
    for (let index = 0; index < band.length; index++) {
      const level = Math.max(rgb[3 * index] ?? 0, rgb[3 * index + 1] ?? 0, rgb[3 * index + 2] ?? 0);
      band[index] = level > MAX_BLACK_LEVEL ? (rgb[3 * index + channel] ?? NaN) : Number.NaN;
    }
    return band;
  });
}

/** Converts each sample in `band` to a value within `validRange`, or else to NaN. */
function convertSamples(
  band: Float32Array,
  nodataSample: number,
  { scale, offset }: Raster["sampleConversion"],
  validRange: { min: number; max: number },
): void {
  const { min, max } = validRange;
  for (let index = 0; index < band.length; index++) {
    const sample = band[index] ?? NaN;
    const value = sample * scale + offset;
    band[index] = sample !== nodataSample && value >= min && value <= max ? value : Number.NaN;
  }
}

/** Returns the bands of a block in the unit of the raster's kind, with NaN for missing pixels. */
export async function decodeBlock(
  { kind, sampleConversion }: Pick<Raster, "kind" | "sampleConversion">,
  block: BlockFile,
): Promise<Float32Array[]> {
  if (kind === "photograph") return decodePhotograph(block);
  return readTiff(block.filePath, async (image) => {
    const band = await readFirstBand(image, block.fileWindow);
    const nodataSample = Math.fround(image.getGDALNoData() ?? NaN);
    convertSamples(band, nodataSample, sampleConversion, VALID_RANGES[kind]);
    return [band];
  });
}
