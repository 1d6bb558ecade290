import { computeFollowReading, INITIAL_FOLLOW_STATE } from "../../src/following";
import { buildFix, buildRoute, parsePath, replayFixes, replayPath } from "./builders";

const route = buildRoute(parsePath("0,0 1000,0 1000,1000", 1000));

test("reports the whole length and no target without a fix", () => {
  expect(computeFollowReading(route, INITIAL_FOLLOW_STATE, null)).toEqual({
    completedM: 0,
    remainingM: route.lengthM,
    nextPoint: null,
    returnPoint: null,
    isOnGap: false,
  });
});

test.each([
  [null, 60],
  [2, 60],
  [20, 160],
  [45, 250],
])("at speedMps %p puts the next point %i m ahead", (speedMps, expectedDistanceM) => {
  const { reading } = replayFixes(route, [buildFix([300, 0], { speedMps })]);

  expect(reading.nextPoint?.distanceM).toBeCloseTo(expectedDistanceM, 0);
});

test("moves the next point around a corner", () => {
  expect(replayPath(route, "970,0").reading.nextPoint?.bearingDeg).toBeCloseTo(45, 0);
});

test("stops the next point at the end of the track", () => {
  expect(replayPath(route, "1000,960").reading.nextPoint?.distanceM).toBeCloseTo(40, 0);
});

test("has no return point inside the threshold", () => {
  expect(replayPath(route, "300,40").reading.returnPoint).toBeNull();
});

test("points to the nearest point of the track beyond the threshold", () => {
  expect(replayPath(route, "300,80").reading.returnPoint).toMatchObject({
    distanceM: expect.closeTo(80, 0),
    bearingDeg: expect.closeTo(180, 0),
  });
});

test("reports nothing remaining after the finish", () => {
  expect(replayPath(route, "1000,900 1000,980").reading).toMatchObject({
    remainingM: 0,
    nextPoint: null,
  });
});
