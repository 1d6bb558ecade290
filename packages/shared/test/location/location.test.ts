import { isFixMarkable, isFixStale, selectHeading } from "../../src/location";

const FIX = { t: 0, lat: 33, lon: -115, altM: null, speedMps: 0, courseDeg: 90, accuracyM: 5 };
const COMPASS = {
  trueHeadingDeg: 300,
  isCalibrated: true,
  fieldStrengthUt: 46,
  screenRotationDeg: 0,
};

test.each([
  [30_000, false],
  [30_001, true],
])("isFixStale at an age of %i ms is %s", (nowMs, isExpectedStale) => {
  expect(isFixStale(FIX, nowMs)).toBe(isExpectedStale);
});

test.each([
  [9999, 30, true],
  [10_000, 30, false],
  [0, 31, false],
])(
  "isFixMarkable at an age of %i ms and accuracyM %i is %s",
  (nowMs, accuracyM, isExpectedMarkable) => {
    expect(isFixMarkable({ ...FIX, accuracyM }, nowMs)).toBe(isExpectedMarkable);
  },
);

describe("selectHeading", () => {
  test("uses the GPS course above 2 m/s", () => {
    const heading = selectHeading({
      fix: { ...FIX, speedMps: 2.1 },
      compass: COMPASS,
      lastCourseDeg: null,
    });

    expect(heading).toEqual({ headingDeg: 90, source: "course" });
  });

  test("uses the compass at 2 m/s", () => {
    const heading = selectHeading({
      fix: { ...FIX, speedMps: 2 },
      compass: COMPASS,
      lastCourseDeg: 10,
    });

    expect(heading).toEqual({ headingDeg: 300, source: "compass" });
  });

  test("corrects the compass for screen rotation", () => {
    const heading = selectHeading({
      fix: FIX,
      compass: { ...COMPASS, screenRotationDeg: 90 },
      lastCourseDeg: null,
    });

    expect(heading.headingDeg).toBe(30);
  });

  test.each([
    { isCalibrated: false },
    { fieldStrengthUt: 400 },
    { fieldStrengthUt: 10 },
    { trueHeadingDeg: null },
  ])("uses the last course when the compass has %j", (fault) => {
    const heading = selectHeading({
      fix: FIX,
      compass: { ...COMPASS, ...fault },
      lastCourseDeg: 10,
    });

    expect(heading).toEqual({ headingDeg: 10, source: "lastCourse" });
  });

  test("returns null without a compass or a last course", () => {
    expect(selectHeading({ fix: FIX, compass: null, lastCourseDeg: null })).toBeNull();
  });
});
