import { computeDistanceM, interpolatePosition, type LatLon } from "../geo";
import { buildTrackLines, type LinePoint, type TrackLine } from "../trackLines";
import { SECOND_MS } from "../units";
import { createSpatialIndex, type SpatialIndex } from "./spatialIndex";

export const FOLLOW_DIRECTIONS = ["forward", "reverse"] as const;

/** Closer points are merged, so that every segment has a direction. */
const MIN_SEGMENT_LENGTH_M = 1;
const MAX_DRIFT_DISTANCE_M = 20;
const MAX_DRIFT_SPEED_MPS = 0.5;

export type FollowDirection = (typeof FOLLOW_DIRECTIONS)[number];

export interface RouteVertex extends LinePoint {
  /** Distance along the route from its start. */
  alongTrackM: number;
}

export interface RouteSegment {
  start: RouteVertex;
  end: RouteVertex;
}

/** A track in the order of travel, with its pauses and signal gaps bridged by straight segments. */
export interface FollowRoute {
  start: LatLon;
  end: LatLon;
  lengthM: number;
  vertices: readonly RouteVertex[];
  /** The simplified lines that the map draws. */
  lines: readonly TrackLine<RouteVertex>[];
  segments: readonly RouteSegment[];
  spatialIndex: SpatialIndex<RouteSegment>;
}

/** An imported log keeps its points while parked, and their drift can add up to kilometers. */
function isDrift(previous: LinePoint, point: LinePoint, stepM: number): boolean {
  const elapsedS = previous.t === null || point.t === null ? 0 : (point.t - previous.t) / SECOND_MS;
  return stepM < Math.min(MAX_DRIFT_SPEED_MPS * elapsedS, MAX_DRIFT_DISTANCE_M);
}

/** A point that adds no length takes the position before it, and keeps its time for gap detection. */
function buildVertices(points: readonly LinePoint[], direction: FollowDirection): RouteVertex[] {
  let anchor: LinePoint | undefined;
  let lengthM = 0;
  const vertices = points.map((point) => {
    anchor ??= point;
    const stepM = computeDistanceM(anchor, point);
    if (stepM >= MIN_SEGMENT_LENGTH_M && !isDrift(anchor, point, stepM)) {
      anchor = point;
      lengthM += stepM;
    }
    const { t, segmentIndex } = point;
    return { lat: anchor.lat, lon: anchor.lon, t, segmentIndex, alongTrackM: lengthM };
  });
  if (direction === "forward") return vertices;

  // Reversing after the filter gives both directions the same vertices and the same length.
  for (const vertex of vertices) vertex.alongTrackM = lengthM - vertex.alongTrackM;
  return vertices.reverse();
}

/** Builds the route once per track and direction. Returns null if the track has no length. */
export function buildFollowRoute(
  points: readonly LinePoint[],
  direction: FollowDirection,
): FollowRoute | null {
  const vertices = buildVertices(points, direction);
  const start = vertices[0];
  if (!start) return null;

  const segments: RouteSegment[] = [];
  let end = start;
  for (const vertex of vertices) {
    if (vertex.alongTrackM > end.alongTrackM) segments.push({ start: end, end: vertex });
    end = vertex;
  }
  if (segments.length === 0) return null;

  const lines = buildTrackLines(vertices);
  const spatialIndex = createSpatialIndex(segments, (start.lat + end.lat) / 2);
  return { start, end, lengthM: end.alongTrackM, vertices, lines, segments, spatialIndex };
}

function getSegment({ segments }: FollowRoute, index: number): RouteSegment {
  const segment = segments[index];
  if (!segment) throw new RangeError(`index must be below ${segments.length}, received ${index}`);
  return segment;
}

/** Finds the segment that contains `alongTrackM`, by binary search; the value is clamped to the route. */
function findSegmentIndex(route: FollowRoute, alongTrackM: number): number {
  let lowIndex = 0;
  let highIndex = route.segments.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getSegment(route, middleIndex).end.alongTrackM < alongTrackM) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function getSegmentsBetween(route: FollowRoute, fromM: number, toM: number): RouteSegment[] {
  return route.segments.slice(findSegmentIndex(route, fromM), findSegmentIndex(route, toM) + 1);
}

/** Returns the position `alongTrackM` from the start; the value is clamped to the route. */
export function getPositionAlongRoute(route: FollowRoute, alongTrackM: number): LatLon {
  const { start, end } = getSegment(route, findSegmentIndex(route, alongTrackM));
  const fraction = (alongTrackM - start.alongTrackM) / (end.alongTrackM - start.alongTrackM);
  return interpolatePosition(start, end, Math.max(0, Math.min(1, fraction)));
}
