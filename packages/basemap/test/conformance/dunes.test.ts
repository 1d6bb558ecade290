import { blurGrid } from "../../src/grid/blur";
import { projectPosition, type MercatorGrid } from "../../src/grid/mercator";
import { shadeTerrain } from "../../src/shading/shadeTerrain";
import { computeGradients, convertToSlope } from "../../src/shading/surface";
import type { GroundColors, TerrainReader } from "../../src/terrain/types";
import { buildGrid, loadGeoTiffTerrain } from "../support/terrain";
import { getReferencePath } from "./referenceData";

jest.setTimeout(180_000);

/** 2 km of dunes east of Gecko Road. */
const GRID = buildGrid({ sizePx: 512, resolutionM: 4 });

let terrain: TerrainReader;

beforeAll(async () => {
  terrain = await loadGeoTiffTerrain({
    elevationPaths: [getReferencePath("rasters/elevation-core-4m.tif")],
    imageryPath: getReferencePath("rasters/albedo-70m.tif"),
  });
});

/** Returns the RMS difference from the mean within about 30 m, as a fraction of that mean. */
function measureLocalContrast(values: Float32Array): number {
  const means = blurGrid(values, GRID.width, 9);
  const squareSum = values.reduce((sum, value, index) => sum + (value / means[index] - 1) ** 2, 0);
  return Math.sqrt(squareSum / values.length);
}

/** Returns the local contrast of the green channel after shading, divided by that before. */
function measureContrastGain(reader: TerrainReader): number {
  const shadedGreen = Float32Array.from(
    shadeTerrain(reader, GRID).filter((_, index) => index % 3 === 1),
  );
  return (
    measureLocalContrast(shadedGreen) / measureLocalContrast(reader.readGroundColors(GRID).green)
  );
}

/** The reference data has no photograph of the dunes, so this lights their real heights from the south. */
function simulatePhotograph(grid: MercatorGrid): GroundColors {
  const { east, north } = computeGradients(terrain.readElevation(grid).heightsM, grid);
  const sunSlope = convertToSlope(55);
  const exposures = north.map(
    (gradient, index) =>
      0.4 + (0.6 * (1 + gradient / sunSlope)) / Math.hypot(1, gradient, east[index]),
  );
  const [red, green, blue] = [214, 190, 156].map((sand) =>
    exposures.map((exposure) => sand * exposure),
  );
  return { red, green, blue, photographWeights: exposures.map(() => 1) };
}

// The expected heights are from GDAL 3.6's gdallocationinfo.
test.each([
  { lat: 32.962783, lon: -115.098883, expectedHeightM: 91.94 },
  { lat: 32.983033, lon: -115.1329, expectedHeightM: 150.1 },
  { lat: 32.9422, lon: -115.13951, expectedHeightM: 80.3 },
])("reads $expectedHeightM m at $lat, $lon", ({ lat, lon, expectedHeightM }) => {
  const { x, y } = projectPosition({ lat, lon });

  const { heightsM } = terrain.readElevation({
    minX: x - 1,
    maxY: y + 1,
    pixelSize: 2,
    width: 1,
    height: 1,
  });

  expect(heightsM[0]).toBeCloseTo(expectedHeightM, 0);
});

test("shading raises the local contrast of the relief palette at least tenfold", () => {
  expect(measureContrastGain(terrain)).toBeGreaterThan(10);
});

test("shading at least doubles the local contrast of a photograph lit from the south", () => {
  expect(measureContrastGain({ ...terrain, readGroundColors: simulatePhotograph })).toBeGreaterThan(
    2,
  );
});
