import type { Road } from "@slipface/catalog";
import { CHANNEL_COUNT, renderView } from "../../src/pictures/renderView";
import { buildDune, buildTerrain, buildView, ORIGIN } from "./fixtures";

const SIZE = { width: 150, height: 150 };
const ORIGIN_ROW = 105;
const ROW_ABOVE_HORIZON = 35;
const HIGHWAY: Road = {
  id: "highway",
  name: "Highway",
  kind: "highway",
  paths: [
    [
      [ORIGIN.lon, 32.89],
      [ORIGIN.lon, 32.91],
    ],
  ],
};
const flatPixels = renderView(buildTerrain(), [], buildView(), SIZE);

function getCenterColor(pixels: Uint8ClampedArray, row: number) {
  const [red = NaN, green = NaN, blue = NaN] = pixels.subarray(
    (row + 0.5) * SIZE.width * CHANNEL_COUNT,
  );
  return { red, green, blue };
}

function computeDarkeningAtOrigin(pixels: Uint8ClampedArray): number {
  return getCenterColor(flatPixels, ORIGIN_ROW).red - getCenterColor(pixels, ORIGIN_ROW).red;
}

test("draws blue sky at the top", () => {
  const { red, blue } = getCenterColor(flatPixels, 0);

  expect(blue - red).toBeGreaterThan(50);
});

test("makes distant ground bluer than near ground", () => {
  expect(getCenterColor(flatPixels, 50).blue).toBeGreaterThan(
    getCenterColor(flatPixels, ORIGIN_ROW).blue + 15,
  );
});

test("draws a mountain in front of the sky", () => {
  const terrain = buildTerrain(({ northM }) => Math.min(Math.max(northM - 1000, 0), 1000));

  const { red, blue } = getCenterColor(
    renderView(terrain, [], buildView(), SIZE),
    ROW_ABOVE_HORIZON,
  );

  expect(red - blue).toBeGreaterThan(50);
});

describe("a dune west of the origin", () => {
  const terrain = buildTerrain(buildDune({ eastM: -200, northM: 0 }));

  test("shades the origin in the evening", () => {
    const pixels = renderView(terrain, [], buildView({ sunAzimuthDeg: 270 }), SIZE);

    expect(computeDarkeningAtOrigin(pixels)).toBeGreaterThan(50);
  });

  test("leaves the origin lit in the morning", () => {
    const pixels = renderView(terrain, [], buildView({ sunAzimuthDeg: 90 }), SIZE);

    expect(computeDarkeningAtOrigin(pixels)).toBeLessThan(5);
  });
});

test("draws a road at its position", () => {
  const pixels = renderView(buildTerrain(), [HIGHWAY], buildView(), SIZE);

  expect(computeDarkeningAtOrigin(pixels)).toBeGreaterThan(50);
});

test("draws no road over a photograph", () => {
  const terrain = buildTerrain(() => 0, { isPhotograph: true });

  expect(computeDarkeningAtOrigin(renderView(terrain, [HIGHWAY], buildView(), SIZE))).toBe(0);
});

test("draws missing heights as ground at sea level", () => {
  const terrain = buildTerrain(({ northM }) => (northM > 500 ? NaN : 0));

  expect(renderView(terrain, [], buildView(), SIZE)).toEqual(flatPixels);
});
