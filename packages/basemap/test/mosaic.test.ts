import { shadeTerrain } from "../src/shading/shadeTerrain";
import type { TerrainReader } from "../src/terrain/types";
import { writeTemporaryFile } from "./support/files";
import { encodeGeoTiff, writeSurface } from "./support/geoTiff";
import { buildGrid, loadGeoTiffTerrain, readHeightM, samplePhotograph } from "./support/terrain";

jest.setTimeout(30_000);

const COARSE_GRID = buildGrid({ resolutionM: 48, sizePx: 150 });
const FINE_SIZE = { resolutionM: 8, sizePx: 250 };

function loadOverCoarseGrid(...finePaths: string[]): Promise<TerrainReader> {
  return loadGeoTiffTerrain({
    elevationPaths: [writeSurface(COARSE_GRID, () => 100), ...finePaths],
  });
}

/** Returns the largest difference between heights 4 m apart, on a 3 km line through the origin. */
function measureLargestStepM(terrain: TerrainReader): number {
  const { heightsM } = terrain.readElevation({
    ...buildGrid({ sizePx: 1, eastM: -1500 }),
    width: 750,
  });
  return Math.max(
    ...heightsM.slice(1).map((heightM, index) => Math.abs(heightM - heightsM[index])),
  );
}

test("uses the finest grid where it has data, and the coarse one beyond", async () => {
  const terrain = await loadOverCoarseGrid(writeSurface(buildGrid(FINE_SIZE), () => 105));

  expect([readHeightM(terrain), readHeightM(terrain, 1200)]).toEqual([
    expect.closeTo(105),
    expect.closeTo(100),
  ]);
});

test("feathers a 5 m offset between a fine and a coarse grid", async () => {
  const terrain = await loadOverCoarseGrid(writeSurface(buildGrid(FINE_SIZE), () => 105));

  expect(measureLargestStepM(terrain)).toBeLessThan(0.15);
});

test("fills a hole in the fine grid from the coarse one", async () => {
  const finePath = writeSurface(buildGrid(FINE_SIZE), (eastM, northM) =>
    Math.hypot(eastM, northM) < 40 ? NaN : 105,
  );

  expect(readHeightM(await loadOverCoarseGrid(finePath))).toBeCloseTo(100);
});

test("joins abutting sheets as if they were one raster", async () => {
  const sheetPaths = [-1000, 1000].map((centerM) =>
    writeSurface(buildGrid({ ...FINE_SIZE, eastM: centerM }), (eastM) => 500 + eastM / 5),
  );
  const distancesM = [-12, -4, 0, 4, 12];

  const terrain = await loadOverCoarseGrid(...sheetPaths);

  expect(distancesM.map((eastM) => readHeightM(terrain, eastM))).toEqual(
    distancesM.map((eastM) => expect.closeTo(500 + eastM / 5, 1)),
  );
});

test("cross-fades a 5 m offset between overlapping sheets", async () => {
  const elevationPaths = [
    writeSurface(buildGrid({ ...FINE_SIZE, eastM: -600 }), () => 100),
    writeSurface(buildGrid({ ...FINE_SIZE, eastM: 600 }), () => 105),
  ];

  expect(measureLargestStepM(await loadGeoTiffTerrain({ elevationPaths }))).toBeLessThan(0.15);
});

test.each([8, 16, 32, 64])("keeps a slope in position at %i m a pixel", async (resolutionM) => {
  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [
      writeSurface(buildGrid(FINE_SIZE), (eastM, northM) => 500 + eastM / 5 + northM / 10),
    ],
  });

  expect(terrain.readElevation(buildGrid({ sizePx: 1, resolutionM })).heightsM[0]).toBeCloseTo(
    500,
    1,
  );
});

test("shades neighboring grids without a seam where rasters fade into each other", async () => {
  const grid = buildGrid({ resolutionM: 2, sizePx: 300 });
  const samples = samplePhotograph(grid, (eastM, northM) =>
    northM < eastM / 10 - 80 ? [0, 0, 0] : [214, 190, 156],
  );
  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [
      writeSurface(COARSE_GRID, () => 100),
      writeSurface(grid, (eastM) => 100 + 5 * Math.sin(eastM / 13)),
    ],
    imageryPath: writeTemporaryFile(encodeGeoTiff({ samples, grid })),
  });
  const [westGrid, eastGrid] = [-100, 0].map((eastM) => ({
    ...buildGrid({ sizePx: 1, resolutionM: 2, eastM }),
    width: 50,
  }));

  const pixels = [...shadeTerrain(terrain, westGrid), ...shadeTerrain(terrain, eastGrid)];

  expect(pixels).toEqual([...shadeTerrain(terrain, { ...westGrid, width: 100 })]);
});
