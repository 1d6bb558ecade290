import { along, length, lineString, nearestPointOnLine } from "@turf/turf";
import fc from "fast-check";
import { buildFollowRoute, getPositionAlongRoute, type FollowRoute } from "../../src/following";
import { computeDistanceM } from "../../src/geo";
import { buildPoint } from "../trackLines/builders";
import { buildRoute, parsePath } from "./builders";

/** Turf's segments are great circles and ours are straight in degrees; over 6 km they differ by 0.5 m. */
const TURF_TOLERANCE_M = 1;
const METERS = { units: "meters" } as const;
const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

function createOffsetArbitrary(maxOffsetM: number) {
  const coordinateM = fc
    .integer({ min: -maxOffsetM / 10, max: maxOffsetM / 10 })
    .map((value) => value * 10);
  return fc.tuple(coordinateM, coordinateM);
}

const routeArbitrary = fc
  .uniqueArray(createOffsetArbitrary(2000), {
    minLength: 2,
    maxLength: 60,
    size: "max",
    selector: String,
  })
  .map((path) => buildRoute(path));

function convertToLineString(route: FollowRoute) {
  return lineString(route.vertices.map(({ lat, lon }) => [lon, lat]));
}

test.each([
  ["no points", []],
  ["one point", [buildPoint(0, 0)]],
  ["points within a meter", [buildPoint(0, 0), buildPoint(0.5, 0), buildPoint(0, 0)]],
])("builds no route from %s", (_description, points) => {
  expect(buildFollowRoute(points, "forward")).toBeNull();
});

test("starts a reverse route at the last point", () => {
  const route = buildRoute(parsePath("0,0 500,0"), "reverse");

  expect(computeDistanceM(route.start, buildPoint(500, 0))).toBe(0);
});

test("includes the straight line across a pause in lengthM", () => {
  const points = [buildPoint(0, 0), buildPoint(100, 0), buildPoint(600, 0, { segmentIndex: 1 })];

  expect(buildFollowRoute(points, "forward")?.lengthM).toBeCloseTo(600, 0);
});

test("excludes the drift of a parked logger from lengthM", () => {
  const parkedPoints = Array.from({ length: 500 }, (_, index) =>
    buildPoint(0, (index % 2) * 5, { t: index * 15_000 }),
  );
  const points = [...parkedPoints, buildPoint(300, 0, { t: 500 * 15_000 })];

  expect(buildFollowRoute(points, "forward")?.lengthM).toBeCloseTo(300, 0);
});

test("agrees with Turf on the length", () => {
  fc.assert(
    fc.property(routeArbitrary, (route) => {
      const expectedLengthM = length(convertToLineString(route), METERS);

      expect(Math.abs(route.lengthM - expectedLengthM)).toBeLessThan(TURF_TOLERANCE_M);
    }),
    PROPERTY_OPTIONS,
  );
});

test("agrees with Turf on the distance to the nearest point", () => {
  fc.assert(
    fc.property(routeArbitrary, createOffsetArbitrary(6000), (route, offset) => {
      const position = buildPoint(...offset);
      const expected = nearestPointOnLine(
        convertToLineString(route),
        [position.lon, position.lat],
        METERS,
      );

      const distanceM = computeDistanceM(position, route.spatialIndex.findNearestPoint(position));

      expect(Math.abs(distanceM - expected.properties.pointDistance)).toBeLessThan(
        TURF_TOLERANCE_M,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("agrees with Turf on the position at a distance along the route", () => {
  fc.assert(
    fc.property(routeArbitrary, fc.integer({ min: 0, max: 110 }), (route, percentage) => {
      const alongTrackM = (route.lengthM * percentage) / 100;
      const [lon, lat] = along(convertToLineString(route), alongTrackM, METERS).geometry
        .coordinates;

      const position = getPositionAlongRoute(route, alongTrackM);

      expect(computeDistanceM(position, { lat, lon })).toBeLessThan(TURF_TOLERANCE_M);
    }),
    PROPERTY_OPTIONS,
  );
});
