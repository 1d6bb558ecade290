// The map line of a ride in progress. A fix redraws only a short tail; the rest keeps its identity.
import {
  buildTrackLines,
  MAX_TRACK_VERTEX_COUNT,
  type LinePoint,
  type TrackLine,
} from "../trackLines";

const MAX_TAIL_VERTEX_COUNT = 60;
const MAX_HEAD_VERTEX_COUNT = MAX_TRACK_VERTEX_COUNT - MAX_TAIL_VERTEX_COUNT;
/** Simplifying to well below the limit makes simplification infrequent. */
const SIMPLIFIED_HEAD_VERTEX_COUNT = 1400;

export interface LiveLine {
  headLines: readonly TrackLine[];
  /** The newest points, starting with the last vertex of `headLines`. */
  tailPoints: readonly LinePoint[];
}

export const EMPTY_LIVE_LINE: LiveLine = { headLines: [], tailPoints: [] };

/** Encodes each gap as a segment change, because the times of a simplified line all look like gaps. */
function flattenLines(lines: readonly TrackLine[]): LinePoint[] {
  let segmentIndex = 0;
  return lines.flatMap(({ kind, positions }, lineIndex) =>
    positions.flatMap(({ lat, lon }, vertexIndex) => {
      if (vertexIndex === 0 && lineIndex > 0) return [];
      if (vertexIndex > 0 && kind === "gap") segmentIndex += 1;
      return { lat, lon, t: null, segmentIndex };
    }),
  );
}

export function extendLiveLine(line: LiveLine, points: readonly LinePoint[]): LiveLine {
  if (points.length === 0) return line;
  const tailPoints = [...line.tailPoints, ...points];
  if (tailPoints.length <= MAX_TAIL_VERTEX_COUNT) return { ...line, tailPoints };

  const headPoints = flattenLines([...line.headLines, ...buildTrackLines(tailPoints)]);
  const maxVertexCount =
    headPoints.length > MAX_HEAD_VERTEX_COUNT
      ? SIMPLIFIED_HEAD_VERTEX_COUNT
      : MAX_HEAD_VERTEX_COUNT;
  return {
    headLines: buildTrackLines(headPoints, maxVertexCount),
    tailPoints: tailPoints.slice(-1),
  };
}

/** Returns connected lines with at most `MAX_TRACK_VERTEX_COUNT` vertices in total. */
export function buildLiveLines({ headLines, tailPoints }: LiveLine): TrackLine[] {
  return [...headLines, ...buildTrackLines(tailPoints, MAX_TAIL_VERTEX_COUNT)];
}
