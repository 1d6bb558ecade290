import Flatbush from "flatbush";
import {
  computeMetersPerDegreeLon,
  interpolatePosition,
  METERS_PER_DEGREE_LAT,
  offsetPosition,
  projectOntoSegment,
  type LatLon,
} from "../geo";

/** Without a JIT, nearest-neighbor queries are faster on small nodes than on the default of 16. */
const NODE_SIZE = 4;

interface LineSegment {
  start: LatLon;
  end: LatLon;
}

export interface SpatialIndex<Segment> {
  /** Returns every segment within `radiusM` of `center`, and some that are slightly farther. */
  findSegmentsNear: (center: LatLon, radiusM: number) => Segment[];
  /** Returns the point nearest to `position` on any segment. */
  findNearestPoint: (position: LatLon) => LatLon;
}

function selectNearestPoint(position: LatLon, segments: readonly LineSegment[]): LatLon {
  let nearestPoint = position;
  let minDistanceM = Infinity;
  for (const { start, end } of segments) {
    const { fraction, distanceM } = projectOntoSegment(position, start, end);
    if (distanceM >= minDistanceM) continue;
    minDistanceM = distanceM;
    nearestPoint = interpolatePosition(start, end, fraction);
  }
  return nearestPoint;
}

/** Builds an R-tree over one or more segments, in a plane that is true to scale at `referenceLat`. */
export function createSpatialIndex<Segment extends LineSegment>(
  segments: readonly Segment[],
  referenceLat: number,
): SpatialIndex<Segment> {
  const xScale = computeMetersPerDegreeLon(referenceLat);
  const yScale = METERS_PER_DEGREE_LAT;
  const tree = new Flatbush(segments.length, NODE_SIZE);
  for (const { start, end } of segments) {
    tree.add(
      Math.min(start.lon, end.lon) * xScale,
      Math.min(start.lat, end.lat) * yScale,
      Math.max(start.lon, end.lon) * xScale,
      Math.max(start.lat, end.lat) * yScale,
    );
  }
  tree.finish();

  function getSegments(indices: number[]): Segment[] {
    return indices.map((index) => segments[index]).filter((segment) => segment !== undefined);
  }

  function findSegmentsNear(center: LatLon, radiusM: number): Segment[] {
    const min = offsetPosition(center, -radiusM, -radiusM);
    const max = offsetPosition(center, radiusM, radiusM);
    return getSegments(
      tree.search(min.lon * xScale, min.lat * yScale, max.lon * xScale, max.lat * yScale),
    );
  }

  function findNearestPoint(position: LatLon): LatLon {
    const x = position.lon * xScale;
    const y = position.lat * yScale;
    // The nearest bounding box need not hold the nearest segment, but it limits the search radius.
    const candidate = selectNearestPoint(position, getSegments(tree.neighbors(x, y, 1)));
    const radiusM = Math.hypot(candidate.lon * xScale - x, candidate.lat * yScale - y);
    // The extra millimeter keeps rounding from excluding the candidate's own segment.
    return selectNearestPoint(
      position,
      getSegments(tree.neighbors(x, y, Infinity, radiusM + 0.001)),
    );
  }

  return { findSegmentsNear, findNearestPoint };
}
