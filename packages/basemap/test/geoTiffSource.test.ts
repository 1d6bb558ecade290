import proj4 from "proj4";
import { SAND_COLOR } from "../src/shading/palette";
import { writeTemporaryFile } from "./support/files";
import { encodeGeoTiff, GEO_KEYS, writeSurface } from "./support/geoTiff";
import {
  buildGrid,
  loadGeoTiffTerrain,
  ORIGIN,
  readColor,
  readHeightM,
  samplePhotograph,
} from "./support/terrain";

const US_SURVEY_FOOT = 9003;
const PIXEL_IS_POINT = 2;
const UTM_ZONE_11 = "+proj=utm +zone=11 +datum=WGS84";

/** Writes the plane 100 + column + 3 * row, with the center of pixel 20, 20 at ORIGIN. */
function writePlane(crs: string, pixelSize: number, geoKeys: Record<number, number>): string {
  const [x, y] = proj4(crs, [ORIGIN.lon, ORIGIN.lat]);
  const grid = {
    minX: x - 20.5 * pixelSize,
    maxY: y + 20.5 * pixelSize,
    pixelSize,
    width: 41,
    height: 41,
  };
  const samples = Float32Array.from(
    { length: 41 * 41 },
    (_, index) => 100 + (index % 41) + 3 * Math.floor(index / 41),
  );
  return writeTemporaryFile(encodeGeoTiff({ samples, grid, geoKeys }));
}

test.each([
  {
    name: "WGS 84 degrees",
    crs: "EPSG:4326",
    pixelSize: 0.0001,
    geoKeys: { [GEO_KEYS.geographicCrs]: 4326 },
  },
  {
    name: "NAD83 UTM",
    crs: UTM_ZONE_11,
    pixelSize: 10,
    geoKeys: { [GEO_KEYS.projectedCrs]: 26911 },
  },
  {
    name: "UTM with its base CRS also named",
    crs: UTM_ZONE_11,
    pixelSize: 10,
    geoKeys: { [GEO_KEYS.geographicCrs]: 4326, [GEO_KEYS.projectedCrs]: 32611 },
  },
  {
    name: "NAD27 UTM",
    crs: "+proj=utm +zone=11 +ellps=clrk66 +towgs84=-8,160,176",
    pixelSize: 10,
    geoKeys: { [GEO_KEYS.projectedCrs]: 26711 },
  },
  {
    name: "California Albers",
    crs: "+proj=aea +lat_0=0 +lon_0=-120 +lat_1=34 +lat_2=40.5 +x_0=0 +y_0=-4000000 +datum=NAD83",
    pixelSize: 10,
    geoKeys: { [GEO_KEYS.projectedCrs]: 3310 },
  },
  {
    name: "state plane feet",
    crs:
      "+proj=lcc +lat_0=32.1666666666667 +lon_0=-116.25 +lat_1=33.8833333333333 " +
      "+lat_2=32.7833333333333 +x_0=2000000 +y_0=500000 +datum=NAD83 +units=us-ft",
    pixelSize: 30,
    geoKeys: { [GEO_KEYS.projectedCrs]: 2230, [GEO_KEYS.linearUnit]: US_SURVEY_FOOT },
  },
])("positions a raster in $name", async ({ crs, pixelSize, geoKeys }) => {
  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [writePlane(crs, pixelSize, geoKeys)],
  });

  expect(readHeightM(terrain)).toBeCloseTo(100 + 20 + 3 * 20, 1);
});

test("reads the tie point of a PixelIsPoint raster as a pixel center", async () => {
  const geoKeys = { [GEO_KEYS.rasterType]: PIXEL_IS_POINT, [GEO_KEYS.projectedCrs]: 32611 };

  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [writePlane(UTM_ZONE_11, 10, geoKeys)],
  });

  expect(readHeightM(terrain)).toBeCloseTo(100 + 20.5 + 3 * 20.5, 1);
});

test("converts heights in feet to meters", async () => {
  const geoKeys = { [GEO_KEYS.projectedCrs]: 3857, [GEO_KEYS.verticalUnit]: US_SURVEY_FOOT };

  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [writeSurface(buildGrid(), () => 2000, { geoKeys })],
  });

  expect(readHeightM(terrain)).toBeCloseTo(609.6, 1);
});

test("treats the file's nodata value as missing", async () => {
  const filePath = writeSurface(buildGrid(), (eastM) => (eastM > 0 ? 0 : 80), { nodata: 0 });

  const terrain = await loadGeoTiffTerrain({ elevationPaths: [filePath] });

  expect(readHeightM(terrain, 50)).toBeNaN();
});

test("colors bright one-band imagery as sand", async () => {
  const imageryPath = writeSurface(buildGrid({ resolutionM: 100 }), () => 0.24);

  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [writeSurface(buildGrid(), () => 80)],
    imageryPath,
  });

  expect(readColor(terrain)).toEqual(Object.values(SAND_COLOR));
});

test("keeps the colors of three-band imagery", async () => {
  const grid = buildGrid();
  const imageryPath = writeTemporaryFile(
    encodeGeoTiff({ samples: samplePhotograph(grid, () => [40, 120, 200]), grid }),
  );

  const terrain = await loadGeoTiffTerrain({
    elevationPaths: [writeSurface(grid, () => 80)],
    imageryPath,
  });

  expect(readColor(terrain)).toEqual([40, 120, 200]);
});
