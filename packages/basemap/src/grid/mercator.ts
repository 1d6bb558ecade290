import { RADIANS_PER_DEGREE, type Bounds, type LatLon } from "@slipface/shared/geo";

const SPHERE_RADIUS_M = 6_378_137;
export const WORLD_SIZE = 2 * Math.PI * SPHERE_RADIUS_M;

/** A position in Web Mercator (EPSG:3857) units, which equal meters only at the equator. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** A rectangle in Web Mercator units. */
export interface MercatorExtent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Square pixels in Web Mercator. Arrays on a grid are row-major, from the northwest corner. */
export interface MercatorGrid {
  minX: number;
  maxY: number;
  /** In Web Mercator units; `computeGroundResolutionM` gives meters. */
  pixelSize: number;
  width: number;
  height: number;
}

export function projectPosition({ lat, lon }: LatLon): MercatorPoint {
  return {
    x: SPHERE_RADIUS_M * lon * RADIANS_PER_DEGREE,
    y: SPHERE_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({ x, y }: MercatorPoint): LatLon {
  return {
    lat: Math.atan(Math.sinh(y / SPHERE_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: x / SPHERE_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

/** Returns the ground length of one Web Mercator unit at `y`: the cosine of the latitude. */
export function computeMetersPerUnit(y: number): number {
  return 1 / Math.cosh(y / SPHERE_RADIUS_M);
}

/** Projects `bounds` and adds `paddingM` of ground on every side. */
export function projectBounds(bounds: Bounds, paddingM = 0): MercatorExtent {
  const southwest = projectPosition({ lat: bounds.south, lon: bounds.west });
  const northeast = projectPosition({ lat: bounds.north, lon: bounds.east });
  const padding = paddingM / computeMetersPerUnit((southwest.y + northeast.y) / 2);
  return {
    minX: southwest.x - padding,
    minY: southwest.y - padding,
    maxX: northeast.x + padding,
    maxY: northeast.y + padding,
  };
}

/** Returns the ground size of one pixel at the center of `grid`. */
export function computeGroundResolutionM(grid: MercatorGrid): number {
  return grid.pixelSize * computeMetersPerUnit(grid.maxY - (grid.height / 2) * grid.pixelSize);
}

/** Adds `marginPx` pixels on every side of `grid`. */
export function expandGrid(grid: MercatorGrid, marginPx: number): MercatorGrid {
  return {
    minX: grid.minX - marginPx * grid.pixelSize,
    maxY: grid.maxY + marginPx * grid.pixelSize,
    pixelSize: grid.pixelSize,
    width: grid.width + 2 * marginPx,
    height: grid.height + 2 * marginPx,
  };
}

export function getGridExtent({
  minX,
  maxY,
  pixelSize,
  width,
  height,
}: MercatorGrid): MercatorExtent {
  return { minX, minY: maxY - height * pixelSize, maxX: minX + width * pixelSize, maxY };
}
