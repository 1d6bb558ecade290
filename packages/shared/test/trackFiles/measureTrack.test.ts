import { computeRawDistanceM, inspectTrackFile, measureTrack } from "../../src/trackFiles";
import { buildRide } from "../support/rides";
import { buildPoint, buildTrack, exportAndParse, START_TIME_MS } from "./builders";

/** Returns 100 s of riding without altitudes, one point a second. */
function buildRidePoints(speedMps: number) {
  return buildRide({ durationS: 100, speedMps, startMs: START_TIME_MS }).map(({ lat, lon, t }) =>
    buildPoint({ lat, lon, t, speedMps }),
  );
}

test("measures a timed track, with no climb if it has no altitudes", () => {
  expect(measureTrack(buildRidePoints(10))).toEqual({
    startedAt: "2027-01-09T16:00:00.000Z",
    endedAt: "2027-01-09T16:01:40.000Z",
    distanceM: expect.closeTo(1000, 0),
    movingTimeS: 100,
    topSpeedMps: 10,
    climbM: null,
  });
});

test.each([
  ["no times", () => null],
  ["one time throughout", () => START_TIME_MS],
  ["descending times", (index: number) => START_TIME_MS - index * 1000],
  ["times that imply 1,000 m/s", (index: number) => START_TIME_MS + index * 10],
  [
    "times on only half of it",
    (index: number) => (index < 50 ? START_TIME_MS + index * 1000 : null),
  ],
])("gives only a distance for a line with %s", (_description, getTimeMs) => {
  const points = buildRidePoints(10).map((point, index) => ({ ...point, t: getTimeMs(index) }));

  expect(measureTrack(points)).toMatchObject({
    distanceM: expect.closeTo(1000, 0),
    startedAt: null,
    movingTimeS: null,
    topSpeedMps: null,
  });
});

test("counts no raw distance between segments", () => {
  expect(computeRawDistanceM([buildPoint(), buildPoint({ lat: 33, segmentIndex: 1 })])).toBe(0);
});

test("reports the totals and the highest speed of a file's tracks", async () => {
  const file = await exportAndParse({
    tracks: [
      buildTrack({ points: buildRidePoints(10) }),
      buildTrack({ points: buildRidePoints(20) }),
    ],
  });

  expect(inspectTrackFile(file)).toEqual({
    waypointCount: 0,
    trackCount: 2,
    pointCount: 202,
    rawDistanceM: expect.closeTo(3000, 0),
    recorderStatistics: {
      distanceM: expect.closeTo(3000, 0),
      movingTimeS: 200,
      topSpeedMps: 20,
      climbM: 0,
    },
  });
});

test("reports no recorder statistics for a file without times", async () => {
  expect(
    inspectTrackFile(await exportAndParse({ tracks: [buildTrack()] })).recorderStatistics,
  ).toBeNull();
});
