import sharp, { type Sharp } from "sharp";
import { ROADS } from "@slipface/catalog";
import type { TerrainReader } from "../terrain/types";
import { CHANNEL_COUNT, renderView } from "./renderView";
import type { Camera, ImageSize, View } from "./types";

const SUPERSAMPLING_FACTOR = 2;
const JPEG_QUALITY = 80;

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

/** Returns an antialiased JPEG pipeline for `view`. */
export function renderPicture(terrain: TerrainReader, view: View, size: ImageSize): Sharp {
  const width = size.width * SUPERSAMPLING_FACTOR;
  const height = size.height * SUPERSAMPLING_FACTOR;
  const pixels = renderView(terrain, ROADS, view, { width, height });
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .resize(size)
    .sharpen({ sigma: 0.7 })
    .composite(view.hasMarker ? [{ input: drawMarker(view.camera, size) }] : [])
    .jpeg({ quality: JPEG_QUALITY, mozjpeg: true });
}
