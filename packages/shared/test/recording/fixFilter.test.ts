import type { LocationFix } from "../../src/location";
import { DAY_MS, HOUR_MS } from "../../src/units";
import { addGpsNoise } from "../support/rideNoise";
import { buildRide, changeFix, moveFix, RIDE_START_MS } from "../support/rides";
import { expectWithinPercent, recordRide } from "./recordRide";

const RIDE = addGpsNoise(buildRide({ durationS: 600 }), 1);
const EXPECTED = recordRide(RIDE);

function getStoredTimesS(fixes: readonly LocationFix[]): number[] {
  return recordRide(fixes).points.map(({ t }) => (t - RIDE_START_MS) / 1000);
}

function expectUnderOnePercentChange(fixes: readonly LocationFix[]): void {
  const { distanceM, movingTimeS, topSpeedMps } = recordRide(fixes);
  expectWithinPercent(distanceM, EXPECTED.distanceM, 1);
  expectWithinPercent(movingTimeS, EXPECTED.movingTimeS, 1);
  expectWithinPercent(topSpeedMps, EXPECTED.topSpeedMps, 1);
}

describe("accuracy", () => {
  test.each([0, 30])("accepts a fix with accuracyM %d", (accuracyM) => {
    const fixes = changeFix(buildRide({ durationS: 2 }), 1, () => ({ accuracyM }));

    expect(getStoredTimesS(fixes)).toEqual([0, 1, 2]);
  });

  test.each([-1, 30.1, NaN])("rejects a fix with accuracyM %d", (accuracyM) => {
    const fixes = changeFix(buildRide({ durationS: 2 }), 1, () => ({ accuracyM }));

    expect(getStoredTimesS(fixes)).toEqual([0, 2]);
  });
});

describe("time order", () => {
  test("gives the same ride when each batch is delivered twice", () => {
    const batches = Array.from({ length: 121 }, (_, index) => RIDE.slice(5 * index, 5 * index + 5));

    expect(recordRide(batches.flatMap((batch) => [...batch, ...batch]))).toEqual(EXPECTED);
  });

  test("gives the same distance and moving time when fixes are swapped", () => {
    const fixes = buildRide({ durationS: 600 });
    for (let index = 5; index < 600; index += 10)
      fixes.splice(index, 0, ...fixes.splice(index + 1, 1));

    const { distanceM, movingTimeS } = recordRide(fixes);

    expect(distanceM).toBeCloseTo(6000, 1);
    expect(movingTimeS).toBe(600);
  });

  test("changes by under 1% when one fix is dated a day ahead", () => {
    expectUnderOnePercentChange(changeFix(RIDE, 300, ({ t }) => ({ t: t + DAY_MS })));
  });

  test("changes by under 1% when the clock steps back an hour", () => {
    expectUnderOnePercentChange(
      RIDE.map((fix, index) => (index < 300 ? fix : { ...fix, t: fix.t - HOUR_MS })),
    );
  });
});

describe("position jumps", () => {
  function buildRideWithJump(): LocationFix[] {
    return buildRide({ durationS: 5 }).map((fix, index) => moveFix(fix, 0, index < 3 ? 0 : 5000));
  }

  test("changes by under 1% when one fix is 500 m off", () => {
    expectUnderOnePercentChange(changeFix(RIDE, 300, (fix) => moveFix(fix, 0, 500)));
  });

  test.each([0, 300, 600])("changes by under 1% when fix %d is at 0,0", (fixIndex) => {
    expectUnderOnePercentChange(changeFix(RIDE, fixIndex, () => ({ lat: 0, lon: 0 })));
  });

  test("never stores a bad first fix", () => {
    const { points } = recordRide(changeFix(RIDE, 0, () => ({ lat: 0, lon: 0 })));

    expect(points).toEqual(EXPECTED.points.slice(1));
  });

  test("starts a new segment with three rejected fixes that agree", () => {
    const { points } = recordRide(buildRideWithJump());

    expect(points.map(({ segmentIndex }) => segmentIndex)).toEqual([0, 0, 0, 1, 1, 1]);
  });

  test("counts a repeated rejected fix once", () => {
    const fixes = buildRideWithJump().flatMap((fix) => [fix, fix]);

    expect(getStoredTimesS(fixes)).toEqual([0, 1, 2, 3, 4, 5]);
  });

  test("drops three rejected fixes that disagree", () => {
    const northOffsetsM = [0, 0, 5000, -5000, 9000, 0];
    const fixes = buildRide({ durationS: 5 }).map((fix, index) =>
      moveFix(fix, 0, northOffsetsM[index] ?? 0),
    );

    expect(getStoredTimesS(fixes)).toEqual([0, 1, 5]);
  });
});

describe("point selection", () => {
  test.each([1, 2, 3])("records nothing while parked for an hour (seed %d)", (seed) => {
    const fixes = addGpsNoise(buildRide({ durationS: 3600, speedMps: 0 }), seed);

    expect(recordRide(fixes)).toEqual({
      distanceM: 0,
      movingTimeS: 0,
      topSpeedMps: 0,
      climbM: 0,
      points: [],
    });
  });

  test("ignores a single moving reading while parked", () => {
    const fixes = changeFix(buildRide({ durationS: 5, speedMps: 0 }), 3, () => ({ speedMps: 4 }));

    expect(getStoredTimesS(fixes)).toEqual([]);
  });

  test.each([
    { accuracyM: 5, expectedTimesS: [0, 3, 6, 9] },
    { accuracyM: 25, expectedTimesS: [0, 8] },
  ])(
    "spaces points by displacement without readings, at accuracyM $accuracyM",
    ({ accuracyM, expectedTimesS }) => {
      const fixes = buildRide({ durationS: 10, speedMps: 7 }).map((fix) => ({
        ...fix,
        speedMps: null,
        accuracyM,
      }));

      expect(getStoredTimesS(fixes)).toEqual(expectedTimesS);
    },
  );

  test("keeps the straight line across a signal gap", () => {
    expectUnderOnePercentChange([...RIDE.slice(0, 200), ...RIDE.slice(400)]);
  });
});
