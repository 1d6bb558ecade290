import { computeDistanceM, type LatLon } from "@slipface/shared/geo";
import proj4 from "proj4";
import { interpolateValue } from "./interpolation";
import type { MercatorExtent, MercatorPoint } from "./mercator";
import type { PixelWindow } from "./pixelWindow";

const EXTENT_SUBDIVISION_COUNT = 4;

interface Vector {
  x: number;
  y: number;
}

/** Pixel (column, row) has the CRS coordinates origin + column * columnStep + row * rowStep. */
export interface Georeference {
  /** A PROJ string, or a code that proj4 knows. */
  crs: string;
  /** The outer corner of the first pixel, whose center is at column 0.5, row 0.5. */
  origin: Vector;
  columnStep: Vector;
  rowStep: Vector;
}

/** Converts Web Mercator to a raster's fractional pixel coordinates. */
export type PixelTransform = (point: MercatorPoint) => { column: number; row: number };

export function createPixelTransform({
  crs,
  origin,
  columnStep,
  rowStep,
}: Georeference): PixelTransform {
  const converter = proj4("EPSG:3857", crs);
  const determinant = columnStep.x * rowStep.y - rowStep.x * columnStep.y;
  return (point) => {
    const projected = converter.forward(point);
    const x = projected.x - origin.x;
    const y = projected.y - origin.y;
    return {
      column: (x * rowStep.y - y * rowStep.x) / determinant,
      row: (y * columnStep.x - x * columnStep.y) / determinant,
    };
  };
}

/** Returns the raster pixels that cover `extent`, whose edges can be curved in the raster's CRS. */
export function transformExtent(
  extent: MercatorExtent,
  transformPoint: PixelTransform,
): PixelWindow {
  const fractions = Array.from(
    { length: EXTENT_SUBDIVISION_COUNT + 1 },
    (_, index) => index / EXTENT_SUBDIVISION_COUNT,
  );
  const xs = fractions.map((fraction) => interpolateValue(extent.minX, extent.maxX, fraction));
  const ys = fractions.map((fraction) => interpolateValue(extent.minY, extent.maxY, fraction));
  const pixels = xs.flatMap((x) => ys.map((y) => transformPoint({ x, y })));
  const columns = pixels.map(({ column }) => column);
  const rows = pixels.map(({ row }) => row);
  const left = Math.floor(Math.min(...columns));
  const top = Math.floor(Math.min(...rows));
  return {
    left,
    top,
    width: Math.ceil(Math.max(...columns)) - left,
    height: Math.ceil(Math.max(...rows)) - top,
  };
}

/** Returns the ground size of the pixel at the center of `window`: the mean of its two sides. */
export function measureResolutionM(georeference: Georeference, window: PixelWindow): number {
  const { crs, origin, columnStep, rowStep } = georeference;
  function locatePixel(column: number, row: number): LatLon {
    const { x, y } = proj4(crs, "EPSG:4326", {
      x: origin.x + column * columnStep.x + row * rowStep.x,
      y: origin.y + column * columnStep.y + row * rowStep.y,
    });
    return { lat: y, lon: x };
  }
  const column = window.left + window.width / 2;
  const row = window.top + window.height / 2;
  const center = locatePixel(column, row);
  const widthM = computeDistanceM(center, locatePixel(column + 1, row));
  const heightM = computeDistanceM(center, locatePixel(column, row + 1));
  return (widthM + heightM) / 2;
}
