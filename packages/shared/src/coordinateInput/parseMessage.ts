import type { RawPosition } from "./types";

/**
 * Two decimal angles with a comma between them. Three decimals tell them from other numbers. The
 * leading delimiter excludes a pair inside a URL, which can be the center of a view instead of a pin.
 */
const DECIMAL_PAIR_PATTERN = /(?:^|[\s(:])(-?\d{1,3}\.\d{3,}),\s*(-?\d{1,3}\.\d{3,})/g;

/** Reads decimal degrees from a text message or a satellite messenger's report. Null if it has none. */
export function parseMessage(text: string): RawPosition | null {
  const [match, otherMatch] = text.matchAll(DECIMAL_PAIR_PATTERN);
  if (otherMatch) return { cause: "multiplePositions" };
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null;
}
