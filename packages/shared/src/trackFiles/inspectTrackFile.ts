import { computeRideStatistics } from "../recording";
import type { TrackStatistics } from "../schemas";
import { computeRawDistanceM } from "./measureTrack";
import type { TrackFile } from "./types";

export interface TrackFileReport {
  waypointCount: number;
  /** Includes routes, which are imported as tracks. */
  trackCount: number;
  pointCount: number;
  rawDistanceM: number;
  /** The totals of the tracks that have times, by the recorder's rules; null if none has. */
  recorderStatistics: TrackStatistics | null;
}

function combineStatistics(left: TrackStatistics, right: TrackStatistics): TrackStatistics {
  return {
    distanceM: left.distanceM + right.distanceM,
    movingTimeS: left.movingTimeS + right.movingTimeS,
    topSpeedMps: Math.max(left.topSpeedMps, right.topSpeedMps),
    climbM: left.climbM + right.climbM,
  };
}

export function inspectTrackFile({ waypoints, tracks }: TrackFile): TrackFileReport {
  const statistics = tracks.flatMap(({ points }) => computeRideStatistics(points) ?? []);
  return {
    waypointCount: waypoints.length,
    trackCount: tracks.length,
    pointCount: tracks.reduce((count, { points }) => count + points.length, 0),
    rawDistanceM: tracks.reduce((sumM, { points }) => sumM + computeRawDistanceM(points), 0),
    recorderStatistics: statistics.length === 0 ? null : statistics.reduce(combineStatistics),
  };
}
