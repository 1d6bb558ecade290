import { MINUTE_MS } from "../../src/units";
import { addGpsNoise } from "../support/rideNoise";
import { buildRide, changeFix, createDuneProfile } from "../support/rides";
import { expectWithinPercent, recordRide } from "./recordRide";

const UNKNOWN_SPEEDS_MPS = [-1, 0, null];

describe("moving time", () => {
  const ride = addGpsNoise(buildRide({ durationS: 600 }), 1);

  test.each(UNKNOWN_SPEEDS_MPS)("is 600 s for a 600 s ride with speedMps %s", (speedMps) => {
    const fixes = ride.map((fix) => ({ ...fix, speedMps }));

    expectWithinPercent(recordRide(fixes).movingTimeS, 600, 1);
  });

  test.each([...UNKNOWN_SPEEDS_MPS, 10])(
    "excludes a 30 min stop without fixes, with speedMps %s",
    (speedMps) => {
      const fixes = ride.map((fix, index) => ({
        ...fix,
        speedMps,
        t: index < 300 ? fix.t : fix.t + 30 * MINUTE_MS,
      }));

      expectWithinPercent(recordRide(fixes).movingTimeS, 600, 1);
    },
  );

  test("excludes a stop with fixes", () => {
    const fixes = buildRide({
      durationS: 900,
      speedMps: (elapsedS) => (elapsedS > 300 && elapsedS <= 600 ? 0 : 10),
    });

    expectWithinPercent(recordRide(addGpsNoise(fixes, 1)).movingTimeS, 600, 1);
  });
});

describe("top speed", () => {
  const steadyRide = buildRide({ durationS: 60 });

  test("follows a real acceleration to 50 m/s", () => {
    const fixes = buildRide({
      durationS: 50,
      speedMps: (elapsedS) => 50 - 2 * Math.abs(elapsedS - 25),
    });

    expect(recordRide(fixes).topSpeedMps).toBe(50);
  });

  test.each([
    [40, 0],
    [40, 30],
    [40, 60],
    [80, 30],
  ])("ignores one %d m/s spike at fix %d", (speedMps, fixIndex) => {
    expect(recordRide(changeFix(steadyRide, fixIndex, () => ({ speedMps }))).topSpeedMps).toBe(10);
  });

  test("ignores a reading above 45 m/s with no neighbor within 5 m/s", () => {
    const fixes = changeFix(buildRide({ durationS: 10, speedMps: 40 }), 5, () => ({
      speedMps: 46,
    }));

    expect(recordRide(fixes).topSpeedMps).toBe(40);
  });

  test("keeps a reading 15 m/s above its neighbors", () => {
    expect(recordRide(changeFix(steadyRide, 30, () => ({ speedMps: 25 }))).topSpeedMps).toBe(25);
  });

  test.each(UNKNOWN_SPEEDS_MPS)("is derived from positions with speedMps %s", (speedMps) => {
    const fixes = addGpsNoise(buildRide({ durationS: 600, speedMps: 25 }), 1).map((fix) => ({
      ...fix,
      speedMps,
    }));

    expectWithinPercent(recordRide(fixes).topSpeedMps, 25, 5);
  });
});

describe("climb", () => {
  function buildDuneRide(heightM: number, wavelengthM: number, speedMps: number) {
    const computeAltitudeM = createDuneProfile(heightM, wavelengthM);
    return buildRide({ durationS: (10 * wavelengthM) / speedMps, speedMps, computeAltitudeM });
  }

  test("is 85 to 95 m for a 90 m hill climbed slowly", () => {
    const fixes = buildRide({
      durationS: 300,
      speedMps: 2,
      computeAltitudeM: (distanceM) => 100 + 0.15 * distanceM,
    });

    expectWithinPercent(recordRide(fixes).climbM, 90, 5);
  });

  test.each([
    [30, 300],
    [60, 450],
    [90, 600],
  ])("is within 10%% for ten %d m dunes, %d m apart, at 15 m/s", (heightM, wavelengthM) => {
    const fixes = addGpsNoise(buildDuneRide(heightM, wavelengthM, 15), 1);

    expectWithinPercent(recordRide(fixes).climbM, 10 * heightM, 10);
  });

  test("ignores rises under 3 m", () => {
    expect(recordRide(buildDuneRide(2.9, 100, 5)).climbM).toBe(0);
  });

  test("counts a low, shallow rise that is monotonic", () => {
    expectWithinPercent(recordRide(buildDuneRide(4, 1000, 10)).climbM, 40, 1);
  });

  test("skips fixes without an altitude", () => {
    const fixes = buildDuneRide(30, 600, 10).map((fix, index) =>
      index % 7 === 3 ? { ...fix, altM: null } : fix,
    );

    expectWithinPercent(recordRide(fixes).climbM, 300, 1);
  });

  test("gains under 200 m an hour from drift on flat ground", () => {
    const hourCount = 5;
    const fixes = addGpsNoise(buildRide({ durationS: hourCount * 3600 }), 1);

    expect(recordRide(fixes).climbM / hourCount).toBeLessThan(200);
  });
});
