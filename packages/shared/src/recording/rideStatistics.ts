// Accumulates the four track statistics from stored points, one point at a time.
import { z } from "zod";
import { computeDistanceM } from "../geo";
import type { TrackStatistics } from "../schemas";
import {
  climbStateSchema,
  computeMeanAltitudeM,
  endRise,
  getClimbM,
  INITIAL_CLIMB_STATE,
  updateClimb,
} from "./climb";
import {
  computeElapsedS,
  MIN_MOVING_SPEED_MPS,
  ridePointSchema,
  type RidePoint,
} from "./ridePoint";
import {
  getTopSpeedMps,
  INITIAL_TOP_SPEED_STATE,
  MIN_DERIVED_SPEED_INTERVAL_S,
  topSpeedStateSchema,
  updateTopSpeed,
} from "./topSpeed";

/** A speed reading describes the interval before it only up to this length. */
const MAX_READING_INTERVAL_S = 10;

export const statisticsStateSchema = z.object({
  distanceM: z.number(),
  movingTimeS: z.number(),
  topSpeed: topSpeedStateSchema,
  climb: climbStateSchema,
  /** The shortest tail of the segment that spans `MIN_DERIVED_SPEED_INTERVAL_S`: 6 points at 1 Hz. */
  recentPoints: z.array(ridePointSchema),
});

export type StatisticsState = z.infer<typeof statisticsStateSchema>;

export const INITIAL_STATISTICS_STATE: StatisticsState = {
  distanceM: 0,
  movingTimeS: 0,
  topSpeed: INITIAL_TOP_SPEED_STATE,
  climb: INITIAL_CLIMB_STATE,
  recentPoints: [],
};

function computeMovingTimeS(previous: RidePoint, point: RidePoint, stepM: number): number {
  const intervalS = computeElapsedS(previous, point);
  const readingMps = point.speedMps ?? 0;
  const speedMps =
    readingMps > 0 && intervalS <= MAX_READING_INTERVAL_S ? readingMps : stepM / intervalS;
  return speedMps >= MIN_MOVING_SPEED_MPS ? intervalS : 0;
}

function advanceWindow(recentPoints: readonly RidePoint[], point: RidePoint): RidePoint[] {
  const startIndex = recentPoints.findLastIndex(
    (candidate) => computeElapsedS(candidate, point) >= MIN_DERIVED_SPEED_INTERVAL_S,
  );
  return [...recentPoints.slice(Math.max(0, startIndex)), point];
}

export function updateStatistics(state: StatisticsState, point: RidePoint): StatisticsState {
  const previous = state.recentPoints.at(-1);
  const isSameSegment = previous?.segmentIndex === point.segmentIndex;
  const stepM = isSameSegment ? computeDistanceM(previous, point) : 0;
  const stepTimeS = isSameSegment ? computeMovingTimeS(previous, point, stepM) : 0;
  const recentPoints = isSameSegment ? advanceWindow(state.recentPoints, point) : [point];
  const climb = isSameSegment ? state.climb : endRise(state.climb);
  const distanceM = state.distanceM + stepM;
  const altitudeM = computeMeanAltitudeM(point, recentPoints);
  return {
    distanceM,
    movingTimeS: state.movingTimeS + stepTimeS,
    topSpeed: updateTopSpeed(state.topSpeed, point, recentPoints),
    climb: altitudeM === null ? climb : updateClimb(climb, { distanceM, altitudeM }),
    recentPoints,
  };
}

export function summarizeStatistics(state: StatisticsState): TrackStatistics {
  return {
    distanceM: state.distanceM,
    movingTimeS: state.movingTimeS,
    topSpeedMps: getTopSpeedMps(state.topSpeed),
    climbM: getClimbM(state.climb),
  };
}
