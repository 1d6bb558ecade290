import { z } from "zod";
import { computeBearingDeg, computeDistanceM, computeRotationDeg, type LatLon } from "../geo";
import { latLonSchema } from "../schemas";
import type { FollowRoute, RouteSegment } from "./followRoute";
import { findBestMatch, selectBestMatch, type MatchQuery } from "./routeMatch";

const START_RADIUS_M = 200;
const START_WINDOW_M = 400;
const TURNAROUND_BACKWARD_M = 50;
/** Lets `backwardM` fall below TURNAROUND_BACKWARD_M again soon after a long backtrack. */
const MAX_BACKWARD_M = 2 * TURNAROUND_BACKWARD_M;
const MAX_ALIGNED_ANGLE_DEG = 45;
const MIN_OPPOSED_ANGLE_DEG = 90;

export const progressSchema = z.object({
  alongTrackM: z.number(),
  /** The rider's position at the last match. */
  position: latLonSchema,
  /** Recent backward progress; forward progress cancels it. */
  backwardM: z.number().nonnegative(),
  /** The `alongTrackM` at which a turnaround skipped to a later pass. */
  skippedFromM: z.number().nullable(),
});

export type Progress = z.infer<typeof progressSchema>;

interface Rider {
  position: LatLon;
  travelBearingDeg: number | null;
}

function createProgress(alongTrackM: number, position: LatLon): Progress {
  return { alongTrackM, position, backwardM: 0, skippedFromM: null };
}

function computeAngleDeg({ start, end }: RouteSegment, travelBearingDeg: number): number {
  return Math.abs(computeRotationDeg(computeBearingDeg(start, end), travelBearingDeg));
}

/** Keeps the end of a loop from matching until the rider has left its start. */
function getMaxAlongTrackM(route: FollowRoute, previous: Progress, position: LatLon): number {
  const isAtStart =
    previous.alongTrackM <= START_RADIUS_M &&
    computeDistanceM(position, route.start) <= START_RADIUS_M;
  return isAtStart ? START_WINDOW_M : Infinity;
}

/**
 * Moves a rider who has turned around to a pass that runs their way: a later one, or one that an
 * earlier turnaround skipped. A completed pass is excluded, because it leads away from the finish.
 */
function switchToAlignedPass(
  route: FollowRoute,
  progress: Progress,
  query: MatchQuery,
  travelBearingDeg: number,
): Progress {
  const skippedFromM = Math.min(progress.alongTrackM, progress.skippedFromM ?? Infinity);
  const alignedSegments = route.spatialIndex
    .findSegmentsNear(query.position, query.maxCrossTrackM)
    .filter(
      (segment) =>
        segment.end.alongTrackM > skippedFromM &&
        computeAngleDeg(segment, travelBearingDeg) <= MAX_ALIGNED_ANGLE_DEG,
    );
  const match = selectBestMatch(alignedSegments, query);
  if (!match) return progress;
  return { ...createProgress(match.alongTrackM, progress.position), skippedFromM };
}

/** Matches the rider to the route. Progress is unchanged while no segment is within `offTrackM`. */
export function updateProgress(
  route: FollowRoute,
  lastProgress: Progress | null,
  { position, travelBearingDeg }: Rider,
  offTrackM: number,
): Progress | null {
  const previous = lastProgress ?? createProgress(0, position);
  const displacementM = computeDistanceM(previous.position, position);
  const query = {
    position,
    predictedAlongTrackM: previous.alongTrackM + displacementM,
    maxCrossTrackM: offTrackM,
    maxAlongTrackM: getMaxAlongTrackM(route, previous, position),
  };
  const match = findBestMatch(route, query);
  if (!match) return lastProgress;

  const { alongTrackM } = match;
  const backwardStepM = Math.min(previous.alongTrackM - alongTrackM, displacementM);
  const backwardM = Math.max(0, Math.min(previous.backwardM + backwardStepM, MAX_BACKWARD_M));
  const progress = { ...previous, alongTrackM, position, backwardM };
  const hasTurnedAround =
    backwardM >= TURNAROUND_BACKWARD_M &&
    travelBearingDeg !== null &&
    computeAngleDeg(match.segment, travelBearingDeg) > MIN_OPPOSED_ANGLE_DEG;
  return hasTurnedAround ? switchToAlignedPass(route, progress, query, travelBearingDeg) : progress;
}

/**
 * Mirrors `progress`, so that what was completed remains. At the start of a loop it returns null
 * instead: there, reversing means riding the whole loop in the other direction.
 */
export function reverseProgress(route: FollowRoute, progress: Progress): Progress | null {
  const { alongTrackM, position } = progress;
  const isAtLoopStart =
    alongTrackM <= START_RADIUS_M && computeDistanceM(position, route.end) <= START_RADIUS_M;
  return isAtLoopStart ? null : createProgress(route.lengthM - alongTrackM, position);
}
