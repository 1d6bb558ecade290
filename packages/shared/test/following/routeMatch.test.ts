import fc from "fast-check";
import { findBestMatch, selectBestMatch } from "../../src/following/routeMatch";
import { buildFix, buildRoute, parsePath } from "./builders";

test("finds a match of the same cost as a scan of every segment", () => {
  const route = buildRoute(parsePath("0,0 300,0 300,40 0,40 150,-60 150,100 0,0 300,0"));
  const queries = fc.record({
    position: fc
      .tuple(fc.integer({ min: -100, max: 400 }), fc.integer({ min: -150, max: 150 }))
      .map((offset) => buildFix(offset)),
    predictedAlongTrackM: fc.integer({ min: 0, max: 2000 }),
    maxCrossTrackM: fc.integer({ min: 20, max: 200 }),
    maxAlongTrackM: fc.constantFrom(400, Infinity),
  });

  fc.assert(
    fc.property(queries, (query) => {
      expect(findBestMatch(route, query)?.cost).toBe(selectBestMatch(route.segments, query)?.cost);
    }),
    { seed: 5, numRuns: 300 },
  );
});
