import {
  followStateSchema,
  reverseFollowState,
  type FollowReading,
  type FollowRoute,
} from "../../src/following";
import {
  buildFixes,
  buildRoute,
  parsePath,
  repeatOffset,
  replayFixes,
  replayPath,
} from "./builders";
import { addGpsNoise } from "../support/rideNoise";

const LAP = "1000,0 1000,500 0,500 0,0";
const LOOP = parsePath(`0,0 ${LAP}`);
const THREE_LAPS = parsePath(`0,0 ${LAP} ${LAP} ${LAP}`);
const OUT_AND_BACK = parsePath("0,0 3000,0 3000,5 0,5");

function computeMaxErrorM(route: FollowRoute, readings: FollowReading[]): number {
  return Math.max(
    ...route.vertices.map(({ alongTrackM }, index) =>
      Math.abs(readings[index].remainingM - (route.lengthM - alongTrackM)),
    ),
  );
}

describe.each([
  ["a loop", LOOP],
  ["a figure eight", parsePath("0,0 800,400 800,-400 -800,400 -800,-400 0,0")],
  ["three laps", THREE_LAPS],
  ["an out-and-back 5 m apart", OUT_AND_BACK],
])("on %s", (_shape, path) => {
  describe.each(["forward", "reverse"] as const)("in the %s direction", (direction) => {
    const route = buildRoute(path, direction);
    const fixes = addGpsNoise(buildFixes(direction === "forward" ? path : [...path].reverse()), 7);

    test.each([20, 50, 200])("keeps remainingM within 200 m at offTrackM %i", (offTrackM) => {
      const { readings } = replayFixes(route, fixes, { offTrackM });

      expect(computeMaxErrorM(route, readings)).toBeLessThan(200);
    });

    test("keeps remainingM within 200 m across a relaunch", () => {
      const relaunchIndex = Math.floor(fixes.length * 0.6);
      const before = replayFixes(route, fixes.slice(0, relaunchIndex));
      const initialState = followStateSchema.parse(JSON.parse(JSON.stringify(before.state)));

      const after = replayFixes(buildRoute(path, direction), fixes.slice(relaunchIndex), {
        initialState,
      });

      expect(computeMaxErrorM(route, [...before.readings, ...after.readings])).toBeLessThan(200);
    });

    test("emits one finish and no alert", () => {
      expect(replayFixes(route, fixes).events).toEqual(["finished"]);
    });
  });
});

describe("the start of a loop", () => {
  test("leaves the whole loop remaining when the rider is nearer its end", () => {
    expect(replayPath(buildRoute(LOOP), "0,20").reading.remainingM).toBeCloseTo(3000, -1);
  });

  test("leaves the whole loop remaining when only its end is within the threshold", () => {
    expect(replayPath(buildRoute(LOOP), "0,150").reading.remainingM).toBeCloseTo(3000, -1);
  });

  test("does not finish after a false start in the wrong direction", () => {
    expect(replayPath(buildRoute(LOOP), "0,0 0,150 0,0").events).toEqual([]);
  });

  test("does not finish a 60 m loop", () => {
    const route = buildRoute(parsePath("0,0 15,0 15,15 0,15 0,0"));

    expect(replayPath(route, "0,0 5,0").events).toEqual([]);
  });
});

describe("joining and leaving", () => {
  const route = buildRoute(parsePath("0,0 10000,0"));
  const DETOUR = "0,0 2000,0 2000,400 3000,400 3000,0";

  test("leaves 7 km after leaving at km 2 and rejoining at km 3 of 10", () => {
    expect(replayPath(route, DETOUR).reading.remainingM).toBeCloseTo(7000, -2);
  });

  test("clears the alert on rejoining", () => {
    expect(replayPath(route, DETOUR).events).toEqual(["offTrack", "backOnTrack"]);
  });

  test("matches the first lap when the rider joins midway", () => {
    expect(replayPath(buildRoute(THREE_LAPS), "1000,250").reading.completedM).toBeCloseTo(1250, -2);
  });

  test("stays on the second lap after a minute without fixes", () => {
    const fixes = buildFixes(THREE_LAPS);

    const { reading } = replayFixes(buildRoute(THREE_LAPS), [...fixes.slice(0, 380), fixes[440]]);

    expect(reading.completedM).toBeCloseTo(4400, -2);
  });

  test("holds the progress of a rider parked for an hour on an out-and-back", () => {
    const path = [...parsePath("0,0 1500,0"), ...repeatOffset([1500, 2], 3600)];

    const { reading } = replayFixes(buildRoute(OUT_AND_BACK), addGpsNoise(buildFixes(path), 3));

    expect(reading.completedM).toBeCloseTo(1500, -2);
  });
});

describe("turning around", () => {
  const route = buildRoute(OUT_AND_BACK);

  test("stays on the outbound leg after 40 m backward", () => {
    expect(replayPath(route, "0,0 1000,0 960,0").reading.completedM).toBeCloseTo(960, -2);
  });

  test("switches to the return leg after 70 m backward", () => {
    expect(replayPath(route, "0,0 1000,0 930,0").reading.remainingM).toBeCloseTo(930, -2);
  });

  test("resumes the skipped outbound leg after a second turnaround", () => {
    expect(replayPath(route, "0,0 1000,0 800,0 1200,0").reading.completedM).toBeCloseTo(1200, -2);
  });

  test("never returns to a completed outbound leg", () => {
    const { reading } = replayPath(route, "0,0 3000,0 3000,5 1000,5 1300,5");

    expect(reading.remainingM).toBeCloseTo(1300, -2);
  });

  test("loses progress when no pass runs in the rider's direction", () => {
    const { reading } = replayPath(buildRoute(THREE_LAPS), "0,0 900,0 500,0");

    expect(reading.completedM).toBeCloseTo(500, -2);
  });
});

describe("reverseFollowState", () => {
  function replayReversal(path: typeof LOOP, cornersBefore: string, cornersAfter: string) {
    const route = buildRoute(path);
    const initialState = reverseFollowState(route, replayPath(route, cornersBefore).state);
    return replayFixes(buildRoute(path, "reverse"), buildFixes(parsePath(cornersAfter)), {
      initialState,
    });
  }

  test("leaves the completed distance remaining, on the same lap", () => {
    const { reading } = replayReversal(THREE_LAPS, "0,0 800,0", "800,0 700,0");

    expect(reading.remainingM).toBeCloseTo(700, -2);
  });

  test("leaves the whole loop remaining at the start of a loop", () => {
    expect(replayReversal(LOOP, "0,0 10,0", "10,0").reading.remainingM).toBeCloseTo(3000, -2);
  });

  test("follows a finished track back to its start", () => {
    const { events } = replayReversal(parsePath("0,0 900,0"), "0,0 900,0", "900,0 0,0");

    expect(events).toEqual(["finished"]);
  });
});

describe("the finish", () => {
  const route = buildRoute(parsePath("0,0 1000,0"));

  test("is reached within 30 m of the last point", () => {
    expect(replayPath(route, "0,0 975,0").events).toEqual(["finished"]);
  });

  test("is not reached 150 m beside the last point at offTrackM 200", () => {
    const fixes = buildFixes(parsePath("0,150 1000,150"));

    expect(replayFixes(route, fixes, { offTrackM: 200 }).events).toEqual([]);
  });

  test("is not reached by starting at the last point", () => {
    expect(replayPath(route, "1000,0 990,0").events).toEqual([]);
  });

  test("times out after two minutes", () => {
    const fixes = buildFixes([[900, 0], ...repeatOffset([1000, 0], 121)]);

    expect(replayFixes(route, fixes).events).toEqual(["finished", "timedOut"]);
  });

  test("ends off-track alerts", () => {
    expect(replayPath(route, "0,0 1000,0 1000,500").events).toEqual(["finished"]);
  });
});
