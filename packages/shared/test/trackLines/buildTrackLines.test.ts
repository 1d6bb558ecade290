import { buildTrackLines, MAX_GAP_LINE_COUNT, type TrackLine } from "../../src/trackLines";
import { buildPoint, buildSineTrack } from "./builders";

function getKinds(lines: TrackLine[]): string[] {
  return lines.map((line) => line.kind);
}

function countVertices(lines: TrackLine[]): number {
  return lines.flatMap((line) => line.positions).length;
}

/** Two 10 m steps of one second each, separated by a step of `stepM` that takes `intervalS`. */
function buildInterruptedTrack(stepM: number, intervalS: number) {
  return [
    buildPoint(0, 0, { t: 0 }),
    buildPoint(10, 0, { t: 1000 }),
    buildPoint(10 + stepM, 0, { t: 1000 + intervalS * 1000 }),
    buildPoint(20 + stepM, 0, { t: 2000 + intervalS * 1000 }),
  ];
}

function buildTrackWithPauses(pauseCount: number) {
  return buildSineTrack((pauseCount + 1) * 20).map((point, index) => ({
    ...point,
    segmentIndex: Math.floor(index / 20),
  }));
}

test.each([0, 1])("returns no line for %i points", (pointCount) => {
  expect(buildTrackLines(buildSineTrack(pointCount))).toEqual([]);
});

test("returns one ridden line for a continuous ride", () => {
  const points = buildSineTrack(50);

  expect(buildTrackLines(points)).toEqual([{ kind: "ridden", positions: points }]);
});

test("joins the two sides of a pause with a gap line", () => {
  const points = buildTrackWithPauses(1);

  expect(buildTrackLines(points)).toEqual([
    { kind: "ridden", positions: points.slice(0, 20) },
    { kind: "gap", positions: [points[19], points[20]] },
    { kind: "ridden", positions: points.slice(20) },
  ]);
});

test("draws 600 m without fixes as a gap", () => {
  const points = buildInterruptedTrack(600, 60);

  expect(getKinds(buildTrackLines(points))).toEqual(["ridden", "gap", "ridden"]);
});

test("finds a signal gap in a reversed track", () => {
  const points = buildInterruptedTrack(600, 60).reverse();

  expect(getKinds(buildTrackLines(points))).toEqual(["ridden", "gap", "ridden"]);
});

test("does not draw a 30-minute stop as a gap", () => {
  expect(getKinds(buildTrackLines(buildInterruptedTrack(20, 1800)))).toEqual(["ridden"]);
});

test("draws a sparse route without times as ridden", () => {
  const points = [buildPoint(0, 0), buildPoint(2000, 0), buildPoint(2000, 3000)];

  expect(getKinds(buildTrackLines(points))).toEqual(["ridden"]);
});

test("draws a log of one point a minute as ridden", () => {
  const points = [0, 1, 2, 3].map((index) => buildPoint(index * 600, 0, { t: index * 60_000 }));

  expect(getKinds(buildTrackLines(points))).toEqual(["ridden"]);
});

test("returns no ridden line for a segment of one point", () => {
  const points = [0, 1, 2].map((index) => buildPoint(index * 50, 0, { segmentIndex: index }));

  expect(getKinds(buildTrackLines(points))).toEqual(["gap", "gap"]);
});

test("returns at most 2,000 vertices for 100,000 points", () => {
  expect(countVertices(buildTrackLines(buildSineTrack(100_000)))).toBeLessThanOrEqual(2000);
});

test.each([2, 40, 2000])("fits a track with 500 pauses into %i vertices", (maxVertexCount) => {
  const lines = buildTrackLines(buildTrackWithPauses(500), maxVertexCount);

  expect(countVertices(lines)).toBeLessThanOrEqual(maxVertexCount);
});

test("keeps the longest gaps when there are too many", () => {
  const distantPoint = buildPoint(0, 9000, { segmentIndex: 501 });

  const lines = buildTrackLines([...buildTrackWithPauses(500), distantPoint]);

  const gapLines = lines.filter((line) => line.kind === "gap");
  expect(gapLines).toHaveLength(MAX_GAP_LINE_COUNT);
  expect(gapLines.at(-1)?.positions).toContain(distantPoint);
});
