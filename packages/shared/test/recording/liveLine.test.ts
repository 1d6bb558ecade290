import { projectOntoSegment, type LatLon } from "../../src/geo";
import {
  buildLiveLines,
  EMPTY_LIVE_LINE,
  extendLiveLine,
  type LiveLine,
} from "../../src/recording";
import type { LinePoint } from "../../src/trackLines";
import { buildRide, moveFix } from "../support/rides";

function buildWindingPoints(durationS: number): LinePoint[] {
  return buildRide({ durationS }).map((fix, index) => ({
    ...moveFix(fix, 0, 80 * Math.sin(index / 12)),
    segmentIndex: 0,
  }));
}

function extendPointByPoint(points: readonly LinePoint[]): LiveLine {
  return points.reduce((line, point) => extendLiveLine(line, [point]), EMPTY_LIVE_LINE);
}

function listVertices(line: LiveLine): LatLon[] {
  return buildLiveLines(line).flatMap(({ positions }) => positions);
}

test("never exceeds 2,000 vertices", () => {
  let line = EMPTY_LIVE_LINE;
  const vertexCounts = buildWindingPoints(6000).map((point) => {
    line = extendLiveLine(line, [point]);
    return buildLiveLines(line).reduce((count, { positions }) => count + positions.length, 0);
  });

  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(2000);
});

test("loads a long ride in one call within the same limit", () => {
  const line = extendLiveLine(EMPTY_LIVE_LINE, buildWindingPoints(20_000));

  expect(listVertices(line).length).toBeLessThanOrEqual(2000);
});

test("keeps the start of a two-hour ride within 15 m of where it was ridden", () => {
  const points = buildWindingPoints(7200);

  const vertices = listVertices(extendPointByPoint(points)).slice(0, 200);

  const errorsM = points
    .slice(0, 200)
    .map((point) =>
      Math.min(
        ...vertices.map(
          (end, index) => projectOntoSegment(point, vertices[index - 1] ?? end, end).distanceM,
        ),
      ),
    );
  expect(Math.max(...errorsM)).toBeLessThan(15);
});

test("keeps the identity of the older lines when a point is added", () => {
  const points = buildWindingPoints(100);
  const line = extendPointByPoint(points.slice(0, -1));

  expect(buildLiveLines(extendLiveLine(line, points.slice(-1)))[0]).toBe(buildLiveLines(line)[0]);
});

test("keeps a pause and a signal gap, and adds no other gap, through simplification", () => {
  const points = buildWindingPoints(5000)
    .map((point, index) => ({ ...point, segmentIndex: index < 500 ? 0 : 1 }))
    .filter((_, index) => index < 900 || index > 1000);

  const lines = buildLiveLines(extendPointByPoint(points));

  const gapStartLons = lines
    .filter(({ kind }) => kind === "gap")
    .map(({ positions }) => positions[0]?.lon);
  expect(gapStartLons).toEqual([points[499]?.lon, points[899]?.lon]);
});
