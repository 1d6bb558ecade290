import type { GeoTIFFImage } from "geotiff";
import { toProj4, type GeoKeys } from "geotiff-geokeys-to-proj4";
import type { Georeference } from "../../grid/georeference";

const USER_DEFINED_CODE = 32767;
const RASTER_PIXEL_IS_POINT = 2;
/** EPSG:1173. toProj4 gives no datum shift, and NAD27 is about 80 m from WGS 84 at the dunes. */
const NAD27_SHIFT = "+towgs84=-8,160,176";

function parseCrs(geoKeys: GeoKeys): ReturnType<typeof toProj4> {
  const { GeographicTypeGeoKey: geographicCode, ...projectedKeys } = geoKeys;
  const projectedCode = geoKeys.ProjectedCSTypeGeoKey;
  if (geographicCode === undefined && projectedCode === undefined) {
    throw new Error("the file has no coordinate reference system");
  }
  // Some writers name a projected CRS and also its base CRS; toProj4 would then use the base.
  const hasProjectedCode = projectedCode !== undefined && projectedCode !== USER_DEFINED_CODE;
  const crs = toProj4(hasProjectedCode ? projectedKeys : geoKeys);
  // A vertical datum shifts all heights alike, which does not change the shading.
  const errors = Object.entries(crs.errors).filter(([name]) =>
    /^(?!vertical).*NotSupported$/i.test(name),
  );
  if (errors.length > 0) {
    throw new Error(
      `the coordinate reference system is not supported (${errors.flat().join(" ")})`,
    );
  }
  return crs;
}

/** Returns the coefficients of x = a * column + b * row + c and y = d * column + e * row + f. */
function readAffineCoefficients({ fileDirectory }: GeoTIFFImage): number[] {
  const matrix = fileDirectory.getValue("ModelTransformation");
  if (matrix !== undefined) return [0, 1, 3, 4, 5, 7].map((index) => matrix[index] ?? 0);
  const scale = fileDirectory.getValue("ModelPixelScale");
  const tiePoint = fileDirectory.getValue("ModelTiepoint");
  if (scale === undefined || tiePoint === undefined) {
    throw new Error("the file has no affine georeference");
  }
  const [scaleX = 0, scaleY = 0] = scale;
  const [column = 0, row = 0, , x = 0, y = 0] = tiePoint;
  return [scaleX, 0, x - column * scaleX, 0, -scaleY, y + row * scaleY];
}

/** Returns the position of the image's pixels, and the length of its vertical unit. */
export function readGeoreference(image: GeoTIFFImage): {
  georeference: Georeference;
  verticalUnitM: number;
} {
  const geoKeys = image.getGeoKeys() ?? {};
  const { proj4: crs, conversionParameters } = parseCrs(geoKeys);
  // For a CRS in feet, toProj4 can report the unit twice: in the PROJ string and as a factor.
  const unitFactor = crs.includes("+to_meter=") ? 1 : conversionParameters.x;
  const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0] = readAffineCoefficients(image).map(
    (coefficient) => coefficient * unitFactor,
  );
  const cornerOffsetPx = geoKeys.GTRasterTypeGeoKey === RASTER_PIXEL_IS_POINT ? -0.5 : 0;
  return {
    georeference: {
      crs: crs.includes("+ellps=clrk66") ? `${crs} ${NAD27_SHIFT}` : crs,
      origin: { x: c + cornerOffsetPx * (a + b), y: f + cornerOffsetPx * (d + e) },
      columnStep: { x: a, y: d },
      rowStep: { x: b, y: e },
    },
    verticalUnitM: conversionParameters.z,
  };
}
