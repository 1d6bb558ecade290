import {
  computeIrradiance,
  computeShadowClearancesM,
  sharpenCrests,
} from "../../src/pictures/relief";

const GRID = { size: 41, cellSizeM: 1 };
const CENTER_INDEX = 20 * GRID.size + 20;

function buildProfile(getHeightM: (eastM: number) => number): Float32Array {
  return Float32Array.from({ length: GRID.size ** 2 }, (_, index) =>
    getHeightM((index % GRID.size) - 20),
  );
}

test.each([
  { azimuthDeg: 0, shadowStride: GRID.size, expectedCellCount: 10 },
  { azimuthDeg: 90, shadowStride: -1, expectedCellCount: 10 },
  { azimuthDeg: 180, shadowStride: -GRID.size, expectedCellCount: 10 },
  { azimuthDeg: 270, shadowStride: 1, expectedCellCount: 10 },
  { azimuthDeg: 315, shadowStride: GRID.size + 1, expectedCellCount: 7 },
])(
  "casts a shadow as long as the obstacle is high for altitudeDeg 45, azimuthDeg $azimuthDeg",
  ({ azimuthDeg, shadowStride, expectedCellCount }) => {
    const heightsM = buildProfile(() => 0);
    heightsM[CENTER_INDEX] = 10.5;

    const clearancesM = computeShadowClearancesM(heightsM, GRID, { azimuthDeg, altitudeDeg: 45 });

    expect(clearancesM[CENTER_INDEX + expectedCellCount * shadowStride]).toBeLessThan(0);
    expect(clearancesM[CENTER_INDEX + (expectedCellCount + 1) * shadowStride]).toBeGreaterThan(0);
  },
);

test.each([
  { eastSlope: 0, expected: 1 },
  { eastSlope: 1, expected: Math.SQRT2 },
  { eastSlope: -1, expected: 0 },
])(
  "gives irradiance $expected for eastSlope $eastSlope under a western sun",
  ({ eastSlope, expected }) => {
    const heightsM = buildProfile((eastM) => eastSlope * eastM);

    const irradiance = computeIrradiance(heightsM, GRID, { azimuthDeg: 270, altitudeDeg: 45 });

    expect(irradiance[CENTER_INDEX]).toBeCloseTo(expected);
  },
);

test("turns a rounded crest into an edge with the slope of its faces", () => {
  const roundedM = buildProfile((eastM) => 20 - 0.5 * Math.hypot(eastM, 2));

  const [crestM = NaN, neighborM = NaN] = sharpenCrests(roundedM, GRID, 8).slice(CENTER_INDEX);

  expect(crestM - neighborM).toBeCloseTo(0.5, 1);
});
