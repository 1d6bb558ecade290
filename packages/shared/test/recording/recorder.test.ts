import {
  computeRideStatistics,
  getRecorderStatistics,
  INITIAL_RECORDER_STATE,
  pauseRecorder,
  recorderStateSchema,
  recordFix,
  recordFixes,
  resumeRecorder,
  type RecorderResult,
  type RideFix,
} from "../../src/recording";
import type { TrackPoint } from "../../src/schemas";
import { addGpsNoise } from "../support/rideNoise";
import { buildRide, createDuneProfile } from "../support/rides";
import { expectWithinPercent } from "./recordRide";

function buildNoisyRide(durationS: number): RideFix[] {
  return addGpsNoise(buildRide({ durationS, computeAltitudeM: createDuneProfile(40, 500) }), 1);
}

describe("pause", () => {
  function recordWithPause(before: RideFix[], during: RideFix[], after: RideFix[]): RecorderResult {
    const pausedState = pauseRecorder(recordFixes(INITIAL_RECORDER_STATE, before).state);
    return recordFixes(resumeRecorder(recordFixes(pausedState, during).state), after);
  }

  const fixes = buildNoisyRide(850);

  test("measures 6,000 m within 1% with a pause in the middle", () => {
    const { state } = recordWithPause(fixes.slice(0, 301), fixes.slice(301, 550), fixes.slice(550));

    expectWithinPercent(getRecorderStatistics(state).distanceM, 6000, 1);
    expect(getRecorderStatistics(state).movingTimeS).toBe(600);
  });

  test("stores nothing while paused", () => {
    expect(recordFixes(pauseRecorder(INITIAL_RECORDER_STATE), fixes).points).toEqual([]);
  });

  test("starts a new segment on resume", () => {
    const { points } = recordWithPause(fixes.slice(0, 3), [], fixes.slice(3, 5));

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([1, 1]);
  });

  test("drops fixes from the pause that are delivered again after resume", () => {
    const { points } = recordWithPause(fixes.slice(0, 3), fixes.slice(3, 9), fixes.slice(3, 9));

    expect(points).toEqual([]);
  });

  test("counts no climb across a pause", () => {
    const stepFixes = buildRide({
      durationS: 19,
      computeAltitudeM: (distanceM) => (distanceM < 100 ? 100 : 180),
    });

    const { state } = recordWithPause(stepFixes.slice(0, 10), [], stepFixes.slice(10));

    expect(getRecorderStatistics(state).climbM).toBe(0);
  });
});

describe("state", () => {
  test("gives the same statistics when restored from JSON after every fix", () => {
    const fixes = buildNoisyRide(200);

    const restoredState = fixes.reduce(
      (state, fix) =>
        recorderStateSchema.parse(JSON.parse(JSON.stringify(recordFix(state, fix).state))),
      INITIAL_RECORDER_STATE,
    );

    expect(getRecorderStatistics(restoredState)).toEqual(
      getRecorderStatistics(recordFixes(INITIAL_RECORDER_STATE, fixes).state),
    );
  });

  test("stays under 2 kB after three hours", () => {
    const { state } = recordFixes(INITIAL_RECORDER_STATE, buildNoisyRide(3 * 3600));

    expect(JSON.stringify(state).length).toBeLessThan(2000);
  });
});

describe("computeRideStatistics", () => {
  const fixes = buildNoisyRide(300);
  const points: TrackPoint[] = fixes.map((fix) => ({ ...fix, accuracyM: null, segmentIndex: 0 }));

  test("equals a live recording of the same fixes", () => {
    expect(computeRideStatistics(points)).toEqual(
      getRecorderStatistics(recordFixes(INITIAL_RECORDER_STATE, fixes).state),
    );
  });

  test("counts nothing across segments", () => {
    const secondSegment = points.slice(200).map((point) => ({ ...point, segmentIndex: 1 }));

    expect(computeRideStatistics([...points.slice(0, 101), ...secondSegment])?.movingTimeS).toBe(
      200,
    );
  });

  test("measures a segment that starts before the previous one ended", () => {
    const secondSegment = points.map((point) => ({ ...point, segmentIndex: 1 }));

    expect(computeRideStatistics([...points, ...secondSegment])?.movingTimeS).toBe(600);
  });

  test("skips a point without a time", () => {
    const partlyTimedPoints = points.map((point, index) =>
      index === 9 ? { ...point, t: null } : point,
    );

    expect(computeRideStatistics(partlyTimedPoints)?.movingTimeS).toBe(300);
  });

  test.each([null, 0])("returns null when every point has t %s", (t) => {
    expect(computeRideStatistics(points.map((point) => ({ ...point, t })))).toBeNull();
  });
});
