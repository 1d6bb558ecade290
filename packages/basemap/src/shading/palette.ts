import { clampValue, interpolateValue } from "../grid/interpolation";

/** An sRGB color with channels from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

function createColor(hex: number): Color {
  return { red: hex >> 16, green: (hex >> 8) & 0xff, blue: hex & 0xff };
}

/** Fills tiles outside the bounds. The map uses the same color as its background. */
export const BACKGROUND_COLOR = createColor(0xcdbda3);
export const SAND_COLOR = createColor(0xe9c896);
export const SHADOW_COLOR = createColor(0x744226);
export const HIGHLIGHT_COLOR = createColor(0xfff6de);
export const SLIP_FACE_COLOR = createColor(0xc4521c);

/** The reflectance assumed where none was measured: open desert. */
export const DEFAULT_REFLECTANCE = 0.15;

const DARKEST_STOP = { reflectance: 0.05, color: createColor(0xb3a78f) };
/** From fields, water and dark rock, through gravel, to dune sand. */
const REFLECTANCE_STOPS = [
  { reflectance: 0.11, color: createColor(0xc3b49a) },
  { reflectance: 0.16, color: createColor(0xcfbc9d) },
  { reflectance: 0.205, color: createColor(0xdcc39c) },
  { reflectance: 0.24, color: SAND_COLOR },
  { reflectance: 0.28, color: createColor(0xefcf9d) },
];

/** Returns the relief palette's color for ground of a reflectance from 0 to 1. */
export function getReliefColor(reflectance: number): Color {
  let lower = DARKEST_STOP;
  for (const upper of REFLECTANCE_STOPS) {
    if (reflectance < upper.reflectance) {
      const range = upper.reflectance - lower.reflectance;
      const fraction = clampValue((reflectance - lower.reflectance) / range, 0, 1);
      return {
        red: interpolateValue(lower.color.red, upper.color.red, fraction),
        green: interpolateValue(lower.color.green, upper.color.green, fraction),
        blue: interpolateValue(lower.color.blue, upper.color.blue, fraction),
      };
    }
    lower = upper;
  }
  return lower.color;
}
