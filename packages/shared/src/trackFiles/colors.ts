import { normalizeDegrees, RADIANS_PER_DEGREE } from "../geo";
import { WAYPOINT_COLORS, type WaypointColor } from "../schemas";

const MIN_CHROMA = 48;
/** Hue ranges in ascending order; red also takes what lies above the last one. */
const HUE_RANGES: readonly { maxHueDeg: number; color: WaypointColor }[] = [
  { maxHueDeg: 15, color: "red" },
  { maxHueDeg: 45, color: "orange" },
  { maxHueDeg: 70, color: "yellow" },
  { maxHueDeg: 160, color: "green" },
  { maxHueDeg: 195, color: "teal" },
  { maxHueDeg: 265, color: "blue" },
  { maxHueDeg: 345, color: "pink" },
];

function findNearestColor([red = 0, green = 0, blue = 0]: number[]): WaypointColor | null {
  const maxChannel = Math.max(red, green, blue);
  if (maxChannel - Math.min(red, green, blue) < MIN_CHROMA) {
    // White is KML's "no tint", and no swatch is light gray.
    return maxChannel < 160 ? "black" : null;
  }
  const hueRad = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hueDeg = normalizeDegrees(hueRad / RADIANS_PER_DEGREE);
  return HUE_RANGES.find(({ maxHueDeg }) => hueDeg < maxHueDeg)?.color ?? "red";
}

/** Returns the last three bytes of a six- or eight-digit hexadecimal color. */
function parseHexChannels(text: string): number[] | undefined {
  const match = /^#?(?:[\da-f]{2})?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i.exec(text.trim());
  return match?.slice(1).map((digits) => parseInt(digits, 16));
}

function parseRgbChannels(text: string): number[] | undefined {
  return /rgba?\(\s*(\d+)\s*,\s*(\d+)\s*,\s*(\d+)/.exec(text)?.slice(1).map(Number);
}

/** Maps "#rrggbb", "#aarrggbb", "rgba(...)" or a symbol such as "Flag, Blue" to a waypoint color. */
export function parseColor(text: string): WaypointColor | null {
  const channels = parseHexChannels(text) ?? parseRgbChannels(text);
  if (channels !== undefined) return findNearestColor(channels);
  const words = text.toLowerCase().split(/[^a-z]+/);
  return WAYPOINT_COLORS.find((color) => words.includes(color)) ?? null;
}

/** Maps KML's "aabbggrr" to a waypoint color. */
export function parseKmlColor(text: string): WaypointColor | null {
  const channels = parseHexChannels(text);
  return channels === undefined ? null : findNearestColor(channels.reverse());
}
