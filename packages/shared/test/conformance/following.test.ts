import { buildFollowRoute } from "../../src/following";
import { buildFix, replayFixes } from "../following/builders";
import { addGpsNoise } from "../support/rideNoise";
import { readRecordedPoints } from "./referenceData";

describe.each([
  "bicycle-garmin-edge-800.gpx",
  "bicycle-lezyne-jump.gpx",
  "car-1hz-gaps.gpx",
  "car-highway-multi-day.gpx",
  "car-visnjan.gpx",
  "logger-long-stops.gpx",
  "logger-position-jump.gpx",
  "mixed-1hz-stops.gpx",
])("following %s with GPS drift", (fileName) => {
  test.each(["forward", "reverse"] as const)(
    "keeps remainingM within 200 m in the %s direction",
    async (direction) => {
      const route = buildFollowRoute(await readRecordedPoints(fileName), direction);
      if (!route) throw new Error(`${fileName} must contain a track`);
      const fixes = route.vertices.map(({ lat, lon }, index) =>
        buildFix([0, 0], { lat, lon, t: index * 1000 }),
      );

      const { readings } = replayFixes(route, addGpsNoise(fixes, 5));

      const errorsM = readings.map(({ completedM }, index) =>
        Math.abs(completedM - route.vertices[index].alongTrackM),
      );
      expect(Math.max(...errorsM)).toBeLessThan(200);
    },
  );
});
