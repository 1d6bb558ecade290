import { shadeTerrain } from "../src/shading/shadeTerrain";
import { convertToSlope } from "../src/shading/surface";
import type { TerrainReader } from "../src/terrain/types";
import { buildGrid, sampleGrid, type Rgb, type Surface } from "./support/terrain";

const SAND: Rgb = [214, 190, 156];
const SHADED_SAND: Rgb = [171, 152, 125];
const ROCK: Rgb = [105, 95, 85];
/** Sand has 1.13, and its darkest shadow 1.7. */
const SLIP_FACE_RED_TO_GREEN_RATIO = 1.8;

interface Scene {
  getHeightM?: Surface;
  getColor?: Surface<Rgb>;
  sourceResolutionM?: number;
}

function buildTerrain({
  getHeightM = () => 100,
  getColor = () => SAND,
  sourceResolutionM = 2,
}: Scene): TerrainReader {
  return {
    readElevation: (grid) => ({
      heightsM: sampleGrid(grid, getHeightM),
      sourceResolutionsM: sampleGrid(grid, () => sourceResolutionM),
    }),
    readGroundColors(grid) {
      const [red, green, blue] = [0, 1, 2].map((channel) =>
        sampleGrid(grid, (eastM, northM) => getColor(eastM, northM)[channel]),
      );
      return { red, green, blue, photographWeights: sampleGrid(grid, () => 1) };
    },
  };
}

function shadeOrigin(scene: Scene): number[] {
  return [...shadeTerrain(buildTerrain(scene), buildGrid({ sizePx: 1, resolutionM: 2 }))];
}

function isSlipFaceColor([red, green]: number[]): boolean {
  return red / green > SLIP_FACE_RED_TO_GREEN_RATIO;
}

/** Returns a plane that falls toward the south, or toward the north for a negative angle. */
function buildSouthFace(angleDeg: number): Surface {
  return (_, northM) => 100 + northM * convertToSlope(angleDeg);
}

function getStripeColor(_eastM: number, northM: number): Rgb {
  return Math.abs(northM) < 4 ? SHADED_SAND : SAND;
}

test("keeps the color of level ground", () => {
  expect(shadeOrigin({})).toEqual(SAND);
});

test("keeps the color of ground with no height", () => {
  expect(shadeOrigin({ getHeightM: () => NaN })).toEqual(SAND);
});

test("keeps the color of level ground beside missing heights", () => {
  expect(shadeOrigin({ getHeightM: (eastM) => (eastM > 1 ? NaN : 100) })).toEqual(SAND);
});

test("darkens a face that falls away from the light", () => {
  expect(shadeOrigin({ getHeightM: buildSouthFace(10) })[1]).toBeLessThan(SAND[1] - 20);
});

test("lightens a face that falls toward the light", () => {
  expect(shadeOrigin({ getHeightM: buildSouthFace(-10) })[1]).toBeGreaterThan(SAND[1] + 10);
});

test("darkens the level floor of a bowl", () => {
  const [, green] = shadeOrigin({
    getHeightM: (eastM, northM) => (eastM ** 2 + northM ** 2) / 500,
  });

  expect(green).toBeLessThan(SAND[1] - 20);
});

test("lightens a level crest", () => {
  expect(shadeOrigin({ getHeightM: (eastM) => 100 - eastM ** 2 / 300 })[1]).toBeGreaterThan(
    SAND[1] + 10,
  );
});

test.each([
  { angleDeg: 33, sourceResolutionM: 2, isSlipFace: true },
  { angleDeg: 27, sourceResolutionM: 2, isSlipFace: false },
  { angleDeg: 27, sourceResolutionM: 4, isSlipFace: true },
  { angleDeg: 33, sourceResolutionM: 48, isSlipFace: false },
])(
  "$angleDeg° in a $sourceResolutionM m grid is tinted as a slip face: $isSlipFace",
  ({ angleDeg, sourceResolutionM, isSlipFace }) => {
    expect(
      isSlipFaceColor(shadeOrigin({ getHeightM: buildSouthFace(angleDeg), sourceResolutionM })),
    ).toBe(isSlipFace);
  },
);

test("does not tint steep rock", () => {
  expect(
    isSlipFaceColor(shadeOrigin({ getHeightM: buildSouthFace(33), getColor: () => ROCK })),
  ).toBe(false);
});

test("keeps a road on level ground as photographed", () => {
  expect(shadeOrigin({ getColor: getStripeColor })).toEqual(SHADED_SAND);
});

test("removes most of a photograph's own shading on sloping sand", () => {
  const getHeightM = buildSouthFace(-12);

  const [, stripeGreen] = shadeOrigin({ getHeightM, getColor: getStripeColor });
  const [, plainGreen] = shadeOrigin({ getHeightM });

  expect(plainGreen - stripeGreen).toBeLessThan((SAND[1] - SHADED_SAND[1]) / 4);
});

test("gives the pixels at the edge of a grid the colors that they have inside a larger one", () => {
  const terrain = buildTerrain({
    getHeightM: (eastM, northM) => 100 + 9 * Math.sin(eastM / 17 + northM / 31),
    getColor: getStripeColor,
  });
  const wideGrid = { ...buildGrid({ sizePx: 1 }), width: 80 };
  const expected = [...shadeTerrain(terrain, wideGrid).subarray(0, 3 * 40)];

  expect([...shadeTerrain(terrain, { ...wideGrid, width: 40 })]).toEqual(expected);
});
