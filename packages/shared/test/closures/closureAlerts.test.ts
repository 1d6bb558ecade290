import { buildAreaIndex, reduceClosureAlerts } from "../../src/closures";
import { buildClosure, buildPosition, buildSquareRing } from "./builders";

// The rider moves along an east-west line. "first" spans 0 to 1,000 m east, "second" 1,200 to 2,200 m.
const AREA = buildAreaIndex(
  [
    buildClosure("first", buildSquareRing(0, -500, 1000)),
    buildClosure("second", buildSquareRing(1200, -500, 1000)),
  ],
  [],
);

/** Replays [timeS, eastM, accuracyM] steps and returns each alert as "closureId@timeS". */
function collectAlerts(steps) {
  let state = {};
  return steps.flatMap(([timeS, eastM, accuracyM = 5]) => {
    const result = reduceClosureAlerts(AREA, state, {
      ...buildPosition(eastM, 0),
      t: timeS * 1000,
      accuracyM,
    });
    state = result.state;
    return result.events.map(({ closure }) => `${closure.id}@${timeS}`);
  });
}

function buildSteps(startS, endS, getEastM) {
  return Array.from({ length: endS - startS + 1 }, (_, index) => [
    startS + index,
    getEastM(startS + index),
  ]);
}

test("alerts once for a rider who stays inside", () => {
  expect(collectAlerts([[0, -50], ...buildSteps(1, 900, () => 100)])).toEqual(["first@1"]);
});

test("alerts when the first fix is inside", () => {
  expect(collectAlerts([[0, 100]])).toEqual(["first@0"]);
});

test("alerts once in an hour of GPS drift across the edge", () => {
  expect(collectAlerts(buildSteps(0, 3600, (timeS) => 8 * Math.sin(timeS / 15)))).toHaveLength(1);
});

test("defers a re-entry at 40 s until 60 s after the alert at 10 s", () => {
  const steps = [[0, -100], [10, 5], [20, -100], ...buildSteps(40, 200, () => 100)];

  expect(collectAlerts(steps)).toEqual(["first@10", "first@70"]);
});

test("alerts again on a shallow entry after the rider was 30 m outside", () => {
  expect(
    collectAlerts([
      [0, 5],
      [30, -40],
      [100, 5],
    ]),
  ).toEqual(["first@0", "first@100"]);
});

test("alerts again after a shallow exit once the rider is 30 m inside", () => {
  expect(
    collectAlerts([
      [0, 5],
      [30, -5],
      [100, 20],
      [110, 40],
    ]),
  ).toEqual(["first@0", "first@110"]);
});

test("debounces each closure separately", () => {
  expect(
    collectAlerts([
      [0, 900],
      [20, 1300],
    ]),
  ).toEqual(["first@0", "second@20"]);
});

test("ignores an inaccurate fix whose accuracy circle overlaps the edge", () => {
  expect(
    collectAlerts([
      [0, -50],
      [1, 50, 80],
    ]),
  ).toEqual([]);
});

test("alerts on an inaccurate fix whose accuracy circle is wholly inside", () => {
  expect(
    collectAlerts([
      [0, -50],
      [1, 100, 80],
    ]),
  ).toEqual(["first@1"]);
});

test("does not count an inaccurate fix just outside as an exit", () => {
  expect(
    collectAlerts([
      [0, 100],
      [70, -50, 80],
      [80, 100],
    ]),
  ).toEqual(["first@0"]);
});

test("treats the first fix inside after a night without fixes as an entry", () => {
  expect(
    collectAlerts([
      [0, 100],
      [40_000, 100],
    ]),
  ).toEqual(["first@0", "first@40000"]);
});
