import { interpolateValue } from "../grid/interpolation";
import type { LinearColor } from "./types";

// A gamma of 2 is near enough to sRGB for lighting, and costs one multiplication or square root.
const HIGHLIGHT_THRESHOLD = 0.7;

/** Converts a channel from 0 to 255 into linear light. */
export function decodeChannel(value: number): number {
  return (value / 255) ** 2;
}

/** Converts linear light into a channel from 0 to 255, and compresses highlights instead of clipping. */
export function encodeChannel(light: number): number {
  if (light <= HIGHLIGHT_THRESHOLD) return 255 * Math.sqrt(light);
  const headroom = 1 - HIGHLIGHT_THRESHOLD;
  return 255 * Math.sqrt(1 - headroom * Math.exp((HIGHLIGHT_THRESHOLD - light) / headroom));
}

export function decodeColor(red: number, green: number, blue: number): LinearColor {
  return { red: decodeChannel(red), green: decodeChannel(green), blue: decodeChannel(blue) };
}

export function mixColors(start: LinearColor, end: LinearColor, fraction: number): LinearColor {
  return {
    red: interpolateValue(start.red, end.red, fraction),
    green: interpolateValue(start.green, end.green, fraction),
    blue: interpolateValue(start.blue, end.blue, fraction),
  };
}
