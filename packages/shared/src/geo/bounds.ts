import type { Bounds, LatLon } from "./types";

/** Returns the smallest rectangle around `positions`; an empty list gives bounds that contain nothing. */
export function computeBounds(positions: readonly LatLon[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of positions) {
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}

export function isInsideBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}
