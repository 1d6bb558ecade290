import type { Road } from "@slipface/catalog";
import { convertToLatLon } from "@slipface/shared/geo";
import { clampValue } from "../grid/interpolation";
import { decodeColor } from "./color";
import { computeColumn, computeRow, convertToLocalPoint, type LocalGrid } from "./localGrid";
import type { LinearColor, LocalPoint, View } from "./types";

const ROAD_STYLES = {
  highway: { halfWidthM: 6, color: decodeColor(104, 106, 116) },
  road: { halfWidthM: 4, color: decodeColor(122, 120, 124) },
  railway: { halfWidthM: 3.5, color: decodeColor(116, 92, 80) },
};
/** Roads widen in proportion for a camera farther away than this, so that they stay visible. */
const TRUE_WIDTH_DISTANCE_M = 1500;
const BUCKET_SIZE_M = 200;
const BUCKETS_PER_SIDE = 800;

interface RoadSegment {
  start: LocalPoint;
  end: LocalPoint;
  halfWidthM: number;
  color: LinearColor;
}

/** Returns the color of the road at `point`, or undefined off the road. */
export type RoadSampler = (point: LocalPoint) => LinearColor | undefined;

function listSegments({ kind, paths }: Road, { origin, camera }: View): RoadSegment[] {
  const { color } = ROAD_STYLES[kind];
  const halfWidthM =
    ROAD_STYLES[kind].halfWidthM * Math.max(1, camera.distanceM / TRUE_WIDTH_DISTANCE_M);
  return paths.flatMap((path) => {
    const points = path.map((vertex) => convertToLocalPoint(origin, convertToLatLon(vertex)));
    return points.flatMap((start, index) => {
      const end = points[index + 1];
      return end ? [{ start, end, halfWidthM, color }] : [];
    });
  });
}

/** Lists the cells of `grid` that the segment's bounding box overlaps. */
function listBucketIndices({ start, end, halfWidthM }: RoadSegment, grid: LocalGrid): number[] {
  const west = Math.round(computeColumn(grid, Math.min(start.eastM, end.eastM) - halfWidthM));
  const east = Math.round(computeColumn(grid, Math.max(start.eastM, end.eastM) + halfWidthM));
  const north = Math.round(computeRow(grid, Math.max(start.northM, end.northM) + halfWidthM));
  const south = Math.round(computeRow(grid, Math.min(start.northM, end.northM) - halfWidthM));
  const indices = [];
  for (let row = Math.max(north, 0); row <= Math.min(south, grid.size - 1); row++) {
    for (let column = Math.max(west, 0); column <= Math.min(east, grid.size - 1); column++) {
      indices.push(row * grid.size + column);
    }
  }
  return indices;
}

function isOnSegment(point: LocalPoint, { start, end, halfWidthM }: RoadSegment): boolean {
  const segmentEastM = end.eastM - start.eastM;
  const segmentNorthM = end.northM - start.northM;
  const eastM = point.eastM - start.eastM;
  const northM = point.northM - start.northM;
  const fraction = clampValue(
    (eastM * segmentEastM + northM * segmentNorthM) / (segmentEastM ** 2 + segmentNorthM ** 2),
    0,
    1,
  );
  return (
    (eastM - fraction * segmentEastM) ** 2 + (northM - fraction * segmentNorthM) ** 2 <=
    halfWidthM ** 2
  );
}

export function createRoadSampler(roads: readonly Road[], view: View): RoadSampler {
  const grid = {
    origin: view.origin,
    center: { eastM: 0, northM: 0 },
    cellSizeM: BUCKET_SIZE_M,
    size: BUCKETS_PER_SIDE,
  };
  const buckets = new Map<number, RoadSegment[]>();
  for (const segment of roads.flatMap((road) => listSegments(road, view))) {
    for (const index of listBucketIndices(segment, grid)) {
      buckets.set(index, [...(buckets.get(index) ?? []), segment]);
    }
  }
  return (point) => {
    const row = Math.round(computeRow(grid, point.northM));
    const column = Math.round(computeColumn(grid, point.eastM));
    return buckets.get(row * grid.size + column)?.find((segment) => isOnSegment(point, segment))
      ?.color;
  };
}
