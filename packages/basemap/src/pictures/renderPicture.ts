import sharp, { type Sharp } from "sharp";
import { ROADS } from "@slipface/catalog";
import { runInArena } from "../grid/arena";
import type { TerrainReader } from "../terrain/types";
import { CHANNEL_COUNT, renderView } from "./renderView";
import type { Camera, ImageSize, PictureFormat, View } from "./types";

const SUPERSAMPLING_FACTOR = 2;
const JPEG_QUALITIES = [93, 90, 87, 84, 80, 76, 72, 66, 60, 50, 40, 25];

function drawMarker(camera: Camera, { width, height }: ImageSize): Buffer {
  const originRow =
    camera.horizonRatio * height + (camera.focalRatio * width * camera.heightM) / camera.distanceM;
  return Buffer.from(`<svg width="${width}" height="${height}">
    <g transform="translate(${width / 2} ${originRow}) scale(${width / 1000})">
      <ellipse rx="13" ry="4" opacity="0.3" />
      <path d="M0 0 L-16 -27 A20 20 0 1 1 16 -27 Z" fill="#15803d" stroke="#fff" stroke-width="3.5" stroke-linejoin="round" />
      <circle cy="-39" r="7" fill="#fff" />
    </g>
  </svg>`);
}

async function encodeJpeg(image: Sharp, maxByteCount: number): Promise<Buffer> {
  // Evaluates the pipeline once, and not for each quality.
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await sharp(data, { raw }).jpeg({ quality, mozjpeg: true }).toBuffer();
    if (jpeg.length <= maxByteCount) return jpeg;
  }
  throw new Error(`the picture exceeds maxByteCount ${maxByteCount} at the lowest JPEG quality`);
}

/** Returns an antialiased JPEG of `view`, at the highest quality that fits `format.maxByteCount`. */
export function renderPicture(
  terrain: TerrainReader,
  view: View,
  format: PictureFormat,
): Promise<Buffer> {
  const width = format.width * SUPERSAMPLING_FACTOR;
  const height = format.height * SUPERSAMPLING_FACTOR;
  const pixels = runInArena(() => renderView(terrain, ROADS, view, { width, height }));
  const image = sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .resize(format.width, format.height)
    .sharpen({ sigma: 0.7, m1: 0.4, m2: 0.6 })
    .composite(view.hasMarker ? [{ input: drawMarker(view.camera, format) }] : []);
  return encodeJpeg(image, format.maxByteCount);
}
