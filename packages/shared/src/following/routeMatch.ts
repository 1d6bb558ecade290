// Where a track overlaps itself, the nearest segment often belongs to another pass. A match
// therefore also weighs how far along the route the rider is expected to be.
import { projectOntoSegment, type LatLon } from "../geo";
import { getSegmentsBetween, type FollowRoute, type RouteSegment } from "./followRoute";

const ALONG_TRACK_COST_WEIGHT = 0.5;

export interface MatchQuery {
  position: LatLon;
  predictedAlongTrackM: number;
  maxCrossTrackM: number;
  maxAlongTrackM: number;
}

export interface RouteMatch {
  segment: RouteSegment;
  alongTrackM: number;
  cost: number;
}

/** Returns the match with the least `crossTrackM + 0.5 * |alongTrackM - predictedAlongTrackM|`. */
export function selectBestMatch(
  segments: readonly RouteSegment[],
  { position, predictedAlongTrackM, maxCrossTrackM, maxAlongTrackM }: MatchQuery,
): RouteMatch | null {
  let bestMatch: RouteMatch | null = null;
  let bestCost = Infinity;
  for (const segment of segments) {
    const { start, end } = segment;
    const { fraction, distanceM: crossTrackM } = projectOntoSegment(position, start, end);
    const alongTrackM = start.alongTrackM + fraction * (end.alongTrackM - start.alongTrackM);
    const cost =
      crossTrackM + ALONG_TRACK_COST_WEIGHT * Math.abs(alongTrackM - predictedAlongTrackM);
    if (crossTrackM <= maxCrossTrackM && alongTrackM <= maxAlongTrackM && cost < bestCost) {
      bestMatch = { segment, alongTrackM, cost };
      bestCost = cost;
    }
  }
  return bestMatch;
}

/** Returns the best match among all segments of `route`. */
export function findBestMatch(route: FollowRoute, query: MatchQuery): RouteMatch | null {
  const { position, predictedAlongTrackM, maxCrossTrackM } = query;
  // Every match outside this window costs more than maxCrossTrackM, so a match inside it that costs
  // no more than that is the best one, however many other passes are nearby.
  const windowM = maxCrossTrackM / ALONG_TRACK_COST_WEIGHT;
  const windowMatch = selectBestMatch(
    getSegmentsBetween(route, predictedAlongTrackM - windowM, predictedAlongTrackM + windowM),
    query,
  );
  if (windowMatch && windowMatch.cost <= maxCrossTrackM) return windowMatch;
  return selectBestMatch(route.spatialIndex.findSegmentsNear(position, maxCrossTrackM), query);
}
