import fc from "fast-check";
import { projectOntoSegment, type LatLon } from "../../src/geo";
import { simplifyLine } from "../../src/trackLines";
import { buildPoint, buildSineTrack } from "./builders";

function computeMaxDeviationM(positions: LatLon[], simplified: LatLon[]): number {
  let endIndex = 1;
  let maxDeviationM = 0;
  for (const position of positions) {
    const { distanceM } = projectOntoSegment(
      position,
      simplified[endIndex - 1],
      simplified[endIndex],
    );
    maxDeviationM = Math.max(maxDeviationM, distanceM);
    if (position === simplified[endIndex]) endIndex++;
  }
  return maxDeviationM;
}

test.each([0, 1, 100])("leaves a line of %i positions unchanged at maxVertexCount 100", (count) => {
  const positions = buildSineTrack(count);

  expect(simplifyLine(positions, 100)).toEqual(positions);
});

test("stays within 10 m of a 10,000-point ride at maxVertexCount 2,000", () => {
  const positions = buildSineTrack(10_000);

  expect(computeMaxDeviationM(positions, simplifyLine(positions, 2000))).toBeLessThan(10);
});

test("keeps the same detail when one position is an outlier at 0,0", () => {
  const positions = [...buildSineTrack(10_000), { lat: 0, lon: 0 }];

  expect(computeMaxDeviationM(positions, simplifyLine(positions, 2000))).toBeLessThan(10);
});

test("keeps the turnaround of an out-and-back line", () => {
  const outbound = Array.from({ length: 500 }, (_, index) => buildPoint(index * 500, 0));
  const positions = [...outbound, ...outbound.slice(0, -1).reverse()];

  expect(simplifyLine(positions, 50)).toContain(outbound.at(-1));
});

test("simplifies a 20,000-point zigzag without a stack overflow", () => {
  const positions = Array.from({ length: 20_000 }, (_, index) =>
    buildPoint(index, (index % 2) * 120),
  );

  expect(simplifyLine(positions, 2000).length).toBeLessThanOrEqual(2000);
});

test("reduces identical positions to the two ends", () => {
  const positions = Array.from({ length: 1000 }, () => buildPoint(0, 0));

  expect(simplifyLine(positions, 2)).toHaveLength(2);
});

test("rejects a maxVertexCount below 2", () => {
  expect(() => simplifyLine([], 1)).toThrow("maxVertexCount must be at least 2, received 1");
});

test("keeps both ends of any line within any maxVertexCount", () => {
  const offsetM = fc.integer({ min: -5000, max: 5000 });
  const offsetPairs = fc.array(fc.tuple(offsetM, offsetM), {
    minLength: 2,
    maxLength: 600,
    size: "max",
  });
  fc.assert(
    fc.property(offsetPairs, fc.integer({ min: 2, max: 300 }), (pairs, maxVertexCount) => {
      const positions = pairs.map(([eastM, northM]) => buildPoint(eastM, northM));

      const simplified = simplifyLine(positions, maxVertexCount);

      expect(simplified.length).toBeLessThanOrEqual(maxVertexCount);
      expect(simplified[0]).toBe(positions[0]);
      expect(simplified.at(-1)).toBe(positions.at(-1));
    }),
    { seed: 1, numRuns: 50 },
  );
});
