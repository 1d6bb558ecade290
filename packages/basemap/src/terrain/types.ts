import type { MercatorGrid } from "../grid/mercator";

export interface Elevation {
  /** Meters above sea level; NaN where no source has a height. */
  heightsM: Float32Array;
  /** The pixel size of the source behind each height, blended where two sources meet. */
  sourceResolutionsM: Float32Array;
}

/** Unshaded sRGB from 0 to 255: the photograph where there is one, the relief palette elsewhere. */
export interface GroundColors {
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
  /** The photograph's share of each pixel, from 0 to 1; null when none touches the grid. */
  photographWeights: Float32Array | null;
}

/**
 * Merges every source onto any grid. The cost of a read depends on the grid's pixel count alone,
 * and the caller owns the arrays that it returns.
 */
export interface TerrainReader {
  readElevation(grid: MercatorGrid): Elevation;
  readGroundColors(grid: MercatorGrid): GroundColors;
}
