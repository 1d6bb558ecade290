import * as turf from "@turf/turf";
import fc from "fast-check";
import {
  computeBearingDeg,
  computeDistanceM,
  computeRotationDeg,
  EARTH_RADIUS_M,
  getCompassPoint,
  offsetPosition,
  projectOntoSegment,
} from "../../src/geo";
import { convertToPair, generatePositions, PROPERTY_OPTIONS } from "../support/arbitraries";

const worldPositions = generatePositions({ west: -180, south: -85, east: 180, north: 85 });
const nearbyPositions = generatePositions({
  west: -115.11,
  south: 32.95,
  east: -115.09,
  north: 32.97,
});

test("computeDistanceM agrees with Turf within 1 mm on a sphere of 6,371,000 m", () => {
  fc.assert(
    fc.property(worldPositions, worldPositions, (from, to) => {
      const expectedDistanceM =
        EARTH_RADIUS_M *
        turf.distance(convertToPair(from), convertToPair(to), { units: "radians" });
      expect(Math.abs(computeDistanceM(from, to) - expectedDistanceM)).toBeLessThan(0.001);
    }),
    PROPERTY_OPTIONS,
  );
});

test("computeBearingDeg agrees with Turf within 0.000001°", () => {
  fc.assert(
    fc.property(worldPositions, worldPositions, (from, to) => {
      const expectedBearingDeg = turf.bearingToAzimuth(
        turf.bearing(convertToPair(from), convertToPair(to)),
      );
      expect(Math.abs(computeBearingDeg(from, to) - expectedBearingDeg)).toBeLessThan(1e-6);
    }),
    PROPERTY_OPTIONS,
  );
});

test("projectOntoSegment agrees with Turf within 0.5 m over 2 km", () => {
  fc.assert(
    fc.property(nearbyPositions, nearbyPositions, nearbyPositions, (position, start, end) => {
      const line = turf.lineString([start, end].map(convertToPair));
      const expectedDistanceM = turf.pointToLineDistance(convertToPair(position), line, {
        units: "meters",
      });
      expect(
        Math.abs(projectOntoSegment(position, start, end).distanceM - expectedDistanceM),
      ).toBeLessThan(0.5);
    }),
    PROPERTY_OPTIONS,
  );
});

test("projectOntoSegment measures to the point when the segment has no length", () => {
  const start = { lat: 33, lon: -115 };

  expect(projectOntoSegment(offsetPosition(start, 0, 50), start, start)).toEqual({
    fraction: 0,
    distanceM: expect.closeTo(50),
  });
});

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [725, 10, 5],
])("the rotation from %i° to %i° is %i°", (fromDeg, toDeg, expectedRotationDeg) => {
  expect(computeRotationDeg(fromDeg, toDeg)).toBe(expectedRotationDeg);
});

test.each([
  [22, "N"],
  [23, "NE"],
  [200, "S"],
  [337, "NW"],
  [338, "N"],
])("the compass point of %i° is %s", (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
