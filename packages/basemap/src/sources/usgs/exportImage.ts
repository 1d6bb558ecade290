import { randomUUID } from "node:crypto";
import { rename, rm, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { getGridExtent, type MercatorGrid } from "../../grid/mercator";
import { readTiff } from "../tiff";
import type { RasterBlock } from "../types";
import { createOperationUrl, fetchWithRetries, getCachePath, type RequestPolicy } from "./client";

type ImageFormat = RasterBlock["format"];

const FORMAT_PARAMETERS: Record<ImageFormat, Record<string, string>> = {
  jpeg: { format: "jpg", compressionQuality: "90" },
  tiff: {
    format: "tiff",
    pixelType: "F32",
    noData: "-999999",
    renderingRule: JSON.stringify({ rasterFunction: "None" }),
  },
};
const MAGIC_NUMBERS: Record<ImageFormat, RegExp> = {
  jpeg: /^ffd8ff/,
  tiff: /^(49492a00|4d4d002a)/,
};
const BODY_EXCERPT_LENGTH = 200;

/** One image from an ArcGIS ImageServer, and the cache file that holds it. */
export interface ImageRequest {
  url: URL;
  format: ImageFormat;
  grid: MercatorGrid;
  filePath: string;
}

export function createImageRequest(
  serviceUrl: string,
  format: ImageFormat,
  grid: MercatorGrid,
  cacheDirectory: string,
): ImageRequest {
  const { minX, minY, maxX, maxY } = getGridExtent(grid);
  const url = createOperationUrl(serviceUrl, "exportImage", {
    bbox: [minX, minY, maxX, maxY].join(","),
    bboxSR: "3857",
    imageSR: "3857",
    size: `${grid.width},${grid.height}`,
    adjustAspectRatio: "false",
    ...FORMAT_PARAMETERS[format],
    interpolation: "RSP_BilinearInterpolation",
    f: "image",
  });
  return { url, format, grid, filePath: getCachePath(cacheDirectory, url, format) };
}

/** Throws when the file is truncated. */
async function readImageSize(filePath: string, format: ImageFormat): Promise<string> {
  if (format === "tiff")
    return readTiff(filePath, (image) => `${image.getWidth()} x ${image.getHeight()}`);
  const { info } = await sharp(filePath).raw().toBuffer({ resolveWithObject: true });
  return `${info.width} x ${info.height}`;
}

/** Only a complete image of the requested size enters the cache, by an atomic rename. */
async function cacheImage({ format, grid, filePath }: ImageRequest, body: Buffer): Promise<void> {
  // The services send some errors as JSON or HTML, with status 200 and an image content type.
  if (!MAGIC_NUMBERS[format].test(body.toString("hex", 0, 4))) {
    const excerpt = body.toString("utf8", 0, BODY_EXCERPT_LENGTH).replaceAll(/[\s\p{C}]+/gu, " ");
    throw new Error(
      `expected a ${format.toUpperCase()} image, received ${excerpt || "an empty body"}`,
    );
  }
  const temporaryPath = `${filePath}.${randomUUID()}.partial`;
  try {
    await writeFile(temporaryPath, body);
    const size = await readImageSize(temporaryPath, format);
    const expectedSize = `${grid.width} x ${grid.height}`;
    if (size !== expectedSize) throw new Error(`expected ${expectedSize} pixels, received ${size}`);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function downloadImage(request: ImageRequest, policy: RequestPolicy): Promise<void> {
  return fetchWithRetries(request.url, (body) => cacheImage(request, body), policy);
}
