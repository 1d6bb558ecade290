import { normalizeDegrees, RADIANS_PER_DEGREE, type LatLon } from "@slipface/shared/geo";
import { blurGrid } from "../grid/blur";
import type { TerrainReader } from "../terrain/types";
import { computeCellCenter, readHeights } from "./localGrid";

const GRID_SIZE = 256;
const SMOOTHING_RADIUS_CELLS = 6;
/** Caps the score of a mountain at that of a large dune. */
const MAX_PROMINENCE_M = 14;
/** The score halves at this fraction of the search radius. */
const HALF_SCORE_RADIUS_RATIO = 0.18;
/** Ground nearer than this fraction of the search radius is in the picture for any heading. */
const MIN_RADIUS_RATIO = 0.06;

export interface Subject {
  bearingDeg: number;
  distanceM: number;
}

/** Finds the ground within `radiusM` that stands out most from its surroundings, favoring near ground. */
export function findSubject(terrain: TerrainReader, origin: LatLon, radiusM: number): Subject {
  const grid = {
    origin,
    center: { eastM: 0, northM: 0 },
    cellSizeM: (2 * radiusM) / GRID_SIZE,
    size: GRID_SIZE,
  };
  const heightsM = readHeights(terrain, grid);
  const prominencesM = blurGrid(heightsM, GRID_SIZE, SMOOTHING_RADIUS_CELLS).map(
    (meanHeightM, index) =>
      Math.min(Math.max((heightsM[index] ?? 0) - meanHeightM, 0), MAX_PROMINENCE_M),
  );

  let subject = { bearingDeg: 0, distanceM: radiusM };
  let bestScore = 0;
  blurGrid(prominencesM, GRID_SIZE, SMOOTHING_RADIUS_CELLS).forEach((prominenceM, index) => {
    const { eastM, northM } = computeCellCenter(grid, index);
    const distanceM = Math.hypot(eastM, northM);
    if (distanceM < MIN_RADIUS_RATIO * radiusM || distanceM > radiusM) return;
    const score = prominenceM ** 2 / (1 + (distanceM / (HALF_SCORE_RADIUS_RATIO * radiusM)) ** 2);
    if (score <= bestScore) return;
    bestScore = score;
    subject = {
      bearingDeg: normalizeDegrees(Math.atan2(eastM, northM) / RADIANS_PER_DEGREE),
      distanceM,
    };
  });
  return subject;
}
