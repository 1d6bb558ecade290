import type { MapLine } from "@slipface/map";

const NO_LINES: readonly MapLine[] = [];

export function useRecordingLines(): readonly MapLine[] {
  return NO_LINES;
}
