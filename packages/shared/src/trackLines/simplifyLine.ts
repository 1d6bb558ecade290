import simplify from "simplify-js";
import { computeMetersPerDegreeLon, METERS_PER_DEGREE_LAT, type LatLon } from "../geo";

const MIN_TOLERANCE_M = 0.5;
const TOLERANCE_GROWTH_FACTOR = 1.5;
/** The first tolerance, as a fraction of the mean spacing of `maxVertexCount` vertices. */
const INITIAL_TOLERANCE_RATIO = 0.1;
/** Limits what one outlier adds to the estimated line length. */
const MAX_ESTIMATED_STEP_M = 100;
/** Douglas-Peucker is recursive and, on laps, quadratic; chunks bound both its depth and its time. */
const CHUNK_VERTEX_COUNT = 256;

interface PlanarVertex<Position> {
  x: number;
  y: number;
  position: Position;
}

function estimateToleranceM(
  vertices: readonly PlanarVertex<LatLon>[],
  maxVertexCount: number,
): number {
  let lengthM = 0;
  let previous: PlanarVertex<LatLon> | undefined;
  for (const vertex of vertices) {
    const stepM = previous ? Math.hypot(vertex.x - previous.x, vertex.y - previous.y) : 0;
    lengthM += Math.min(stepM, MAX_ESTIMATED_STEP_M);
    previous = vertex;
  }
  return Math.max(MIN_TOLERANCE_M, (INITIAL_TOLERANCE_RATIO * lengthM) / maxVertexCount);
}

function simplifyChunks<Position>(
  vertices: readonly PlanarVertex<Position>[],
  toleranceM: number,
): PlanarVertex<Position>[] {
  const simplified = vertices.slice(0, 1);
  for (let startIndex = 0; startIndex < vertices.length - 1; startIndex += CHUNK_VERTEX_COUNT) {
    const chunk = vertices.slice(startIndex, startIndex + CHUNK_VERTEX_COUNT + 1);
    // simplify-js returns a subset of the objects that it receives, but its type is not generic.
    simplified.push(...(simplify(chunk, toleranceM) as typeof chunk).slice(1));
  }
  return simplified;
}

/**
 * Returns at most `maxVertexCount` of `positions`, including the first and the last, by
 * Douglas-Peucker simplification with a growing tolerance.
 */
export function simplifyLine<Position extends LatLon>(
  positions: readonly Position[],
  maxVertexCount: number,
): Position[] {
  if (maxVertexCount < 2) {
    throw new RangeError(`maxVertexCount must be at least 2, received ${maxVertexCount}`);
  }
  const origin = positions[0];
  if (!origin || positions.length <= maxVertexCount) return positions.slice();

  const metersPerDegreeLon = computeMetersPerDegreeLon(origin.lat);
  let vertices = positions.map((position) => ({
    x: position.lon * metersPerDegreeLon,
    y: position.lat * METERS_PER_DEGREE_LAT,
    position,
  }));
  let toleranceM = estimateToleranceM(vertices, maxVertexCount);
  while (vertices.length > maxVertexCount) {
    vertices = simplifyChunks(vertices, toleranceM);
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return vertices.map((vertex) => vertex.position);
}
