import * as turf from "@turf/turf";
import fc from "fast-check";
import { buildAreaIndex, findContainingClosures, findCrossings } from "../../src/closures";
import { computeBounds } from "../../src/geo";
import { convertToPair, generatePositions, PROPERTY_OPTIONS } from "../support/arbitraries";
import { buildClosure, buildPath, buildPosition, buildSquareRing } from "./builders";

const WEST = buildClosure("west", buildSquareRing(0, 0, 1000), buildSquareRing(400, 400, 200));
const EAST = buildClosure("east", buildSquareRing(2000, 0, 1000));
const RAILWAY = { id: "railway", name: "railway", paths: [buildPath([1200, -500], [1200, 1500])] };
const HIGHWAY = { id: "highway", name: "highway", paths: [buildPath([1700, -500], [1700, 1500])] };
const AREA = buildAreaIndex([WEST, EAST], [RAILWAY, HIGHWAY]);

test("a position in a hole is outside the closure", () => {
  expect(findContainingClosures(AREA, buildPosition(500, 500))).toEqual([]);
});

test("lists closures and hazard lines in the order met", () => {
  expect(findCrossings(AREA, buildPosition(3500, 100), buildPosition(-500, 100))).toEqual({
    closures: [EAST, WEST],
    hazards: [HIGHWAY, RAILWAY],
  });
});

test("a segment wholly inside a closure crosses it", () => {
  expect(findCrossings(AREA, buildPosition(100, 100), buildPosition(200, 100)).closures).toEqual([
    WEST,
  ]);
});

test("a segment that ends inside a closure crosses it", () => {
  expect(findCrossings(AREA, buildPosition(-100, 100), buildPosition(100, 100)).closures).toEqual([
    WEST,
  ]);
});

describe("on random star-shaped polygons with a hole", () => {
  const positions = generatePositions(
    computeBounds([buildPosition(-1500, -1500), buildPosition(1500, 1500)]),
  );
  const closures = fc
    .array(fc.integer({ min: 500, max: 1400 }), { minLength: 8, maxLength: 60, size: "max" })
    .map((radiiM) => {
      const offsets = radiiM.map((radiusM, index) => {
        const angleRad = (2 * Math.PI * index) / radiiM.length;
        return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)];
      });
      return buildClosure(
        "star",
        buildPath(...offsets, offsets[0]),
        buildSquareRing(-300, -300, 600),
      );
    });

  test("containment equals Turf's booleanPointInPolygon", () => {
    fc.assert(
      fc.property(closures, positions, (closure, position) => {
        const isExpectedInside = turf.booleanPointInPolygon(
          convertToPair(position),
          turf.polygon(closure.polygon),
        );
        expect(findContainingClosures(buildAreaIndex([closure], []), position).length > 0).toBe(
          isExpectedInside,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("crossing equals Turf's booleanIntersects", () => {
    fc.assert(
      fc.property(closures, positions, positions, (closure, from, to) => {
        const isCrossingExpected = turf.booleanIntersects(
          turf.lineString([from, to].map(convertToPair)),
          turf.polygon(closure.polygon),
        );
        expect(findCrossings(buildAreaIndex([closure], []), from, to).closures.length > 0).toBe(
          isCrossingExpected,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
