/** A WGS 84 position in decimal degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A vertex of stored geometry, in GeoJSON order. */
export type LonLatPair = readonly [lon: number, lat: number];

/** A rectangle in decimal degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}
