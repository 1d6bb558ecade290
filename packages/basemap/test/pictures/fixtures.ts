import { computeMetersPerUnit, projectPosition, type MercatorGrid } from "../../src/grid/mercator";
import { AFTERNOON } from "../../src/pictures/lighting";
import type { LocalPoint, View } from "../../src/pictures/types";
import { SAND_COLOR } from "../../src/shading/palette";
import type { TerrainReader } from "../../src/terrain/types";

export const ORIGIN = { lat: 32.9, lon: -115.05 };

type HeightFunction = (point: LocalPoint) => number;

/** Returns a cone 70 m high with 30° slopes. */
export function buildDune(center: LocalPoint): HeightFunction {
  return ({ eastM, northM }) =>
    Math.max(70 - 0.58 * Math.hypot(eastM - center.eastM, northM - center.northM), 0);
}

function fillGrid(grid: MercatorGrid, value: number): Float32Array {
  return new Float32Array(grid.width * grid.height).fill(value);
}

export function buildTerrain(
  getHeightM: HeightFunction = () => 0,
  { resolutionM = 4, isPhotograph = false } = {},
): TerrainReader {
  const { x, y } = projectPosition(ORIGIN);
  const metersPerUnit = computeMetersPerUnit(y);
  function sampleHeightsM({ minX, maxY, pixelSize, width, height }: MercatorGrid): Float32Array {
    const heightsM = new Float32Array(width * height);
    for (let row = 0; row < height; row++) {
      const northM = (maxY - (row + 0.5) * pixelSize - y) * metersPerUnit;
      for (let column = 0; column < width; column++) {
        const eastM = (minX + (column + 0.5) * pixelSize - x) * metersPerUnit;
        heightsM[row * width + column] = getHeightM({ eastM, northM });
      }
    }
    return heightsM;
  }
  return {
    readElevation: (grid) => ({
      heightsM: sampleHeightsM(grid),
      sourceResolutionsM: fillGrid(grid, resolutionM),
    }),
    readGroundColors: (grid) => ({
      red: fillGrid(grid, SAND_COLOR.red),
      green: fillGrid(grid, SAND_COLOR.green),
      blue: fillGrid(grid, SAND_COLOR.blue),
      photographWeights: isPhotograph ? fillGrid(grid, 1) : null,
    }),
  };
}

/** Looks north with the sun in the west. In a square image the origin is at 50% across, 70% down. */
export function buildView(overrides: Partial<View> = {}): View {
  return {
    origin: ORIGIN,
    camera: { headingDeg: 0, distanceM: 1000, heightM: 400, focalRatio: 1, horizonRatio: 0.3 },
    lighting: AFTERNOON,
    sunAzimuthDeg: 270,
    verticalExaggeration: 1,
    cloudCover: 0,
    hasMarker: false,
    seed: "test",
    ...overrides,
  };
}
