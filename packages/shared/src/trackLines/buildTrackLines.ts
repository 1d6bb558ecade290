import { findGaps } from "./findGaps";
import { simplifyLine } from "./simplifyLine";
import type { LinePoint, TrackLine } from "./types";

export const MAX_TRACK_VERTEX_COUNT = 2000;
/** Every line is a native map overlay, so their number is bounded too. */
export const MAX_GAP_LINE_COUNT = 50;
/** A gap costs four line ends; this ratio leaves half of `maxVertexCount` for the ridden shape. */
const VERTEX_BUDGET_PER_GAP = 8;

function splitAtLongestGaps<Point extends LinePoint>(
  points: readonly Point[],
  maxGapCount: number,
): TrackLine<Point>[] {
  const gaps = findGaps(points)
    .sort((left, right) => right.lengthM - left.lengthM)
    .slice(0, maxGapCount)
    .sort((left, right) => left.endIndex - right.endIndex);

  const lines: TrackLine<Point>[] = [];
  let startIndex = 0;
  for (const { endIndex } of gaps) {
    lines.push({ kind: "ridden", positions: points.slice(startIndex, endIndex) });
    lines.push({ kind: "gap", positions: points.slice(endIndex - 1, endIndex + 1) });
    startIndex = endIndex;
  }
  lines.push({ kind: "ridden", positions: points.slice(startIndex) });
  return lines.filter((line) => line.positions.length >= 2);
}

/**
 * Converts a track into connected lines, in track order, with at most `maxVertexCount` vertices in
 * total. If there are too many gaps, the shortest ones merge into the ridden lines.
 */
export function buildTrackLines<Point extends LinePoint>(
  points: readonly Point[],
  maxVertexCount = MAX_TRACK_VERTEX_COUNT,
): TrackLine<Point>[] {
  const lines = splitAtLongestGaps(
    points,
    Math.min(MAX_GAP_LINE_COUNT, Math.floor(maxVertexCount / VERTEX_BUDGET_PER_GAP)),
  );
  // Each line keeps its two ends and the same fraction of its interior vertices.
  const interiorBudget = maxVertexCount - 2 * lines.length;
  const interiorCount = lines.reduce((count, line) => count + line.positions.length - 2, 0);
  if (interiorCount <= interiorBudget) return lines;

  return lines.map(({ kind, positions }) => {
    const lineBudget = Math.floor((interiorBudget * (positions.length - 2)) / interiorCount);
    return { kind, positions: simplifyLine(positions, lineBudget + 2) };
  });
}
