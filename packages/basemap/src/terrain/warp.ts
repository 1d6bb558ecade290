import { blurGrid } from "../grid/blur";
import { createPixelTransform, transformExtent, type PixelTransform } from "../grid/georeference";
import { clampValue } from "../grid/interpolation";
import { computeGroundResolutionM, getGridExtent, type MercatorGrid } from "../grid/mercator";
import {
  createValidityMask,
  hasMissingValue,
  hasValidValue,
  replaceMissingValues,
} from "../grid/missingValues";
import { expandWindow } from "../grid/pixelWindow";
import { applyPrefilter, KERNEL_MARGIN_PX } from "./bSpline";
import { listBands, readWindow, type Pyramid } from "./pyramid";
import { createResampler } from "./resample";

/** A level is used until its pixels are this much larger than the requested ones. */
const MAX_ENLARGEMENT = 1.25;
const PIXELS_PER_FEATHER = 10;

export interface WarpedBands {
  /** The values, premultiplied by `coverage`. */
  bands: Float32Array[];
  /** The valid share of each pixel's kernel; null when it is 1 throughout. */
  coverage: Float32Array | null;
}

function selectLevel(pyramid: Pyramid, resolutionM: number): number {
  const level = Math.floor(Math.log2((MAX_ENLARGEMENT * resolutionM) / pyramid.resolutionM));
  return clampValue(level, 0, pyramid.levelCount - 1);
}

/** Returns the transformation to the pixels of `level`, counted from `left` and `top`. */
function createLevelTransform(
  pyramid: Pyramid,
  level: number,
  { left, top } = { left: 0, top: 0 },
): PixelTransform {
  const transformPoint = createPixelTransform(pyramid.georeference);
  return (point) => {
    const { column, row } = transformPoint(point);
    return { column: column / 2 ** level - left, row: row / 2 ** level - top };
  };
}

/** Reprojects a pyramid onto `grid`. Returns null when it has no data there. */
export function warpBands(pyramid: Pyramid, grid: MercatorGrid): WarpedBands | null {
  const level = selectLevel(pyramid, computeGroundResolutionM(grid));
  const gridWindow = transformExtent(getGridExtent(grid), createLevelTransform(pyramid, level));
  const window = expandWindow(gridWindow, KERNEL_MARGIN_PX);
  const bands = listBands(pyramid, level)
    .map((band) => readWindow(band, window))
    .filter((values) => values !== null);
  const [firstBand] = bands;
  if (firstBand === undefined || !hasValidValue(firstBand)) return null;

  const resample = createResampler(
    grid,
    createLevelTransform(pyramid, level, window),
    window.width,
  );
  const filteredBands = bands.map((values) => applyPrefilter(values, window.width));
  if (!hasMissingValue(firstBand)) return { bands: filteredBands.map(resample), coverage: null };
  return {
    bands: filteredBands.map((values) => resample(replaceMissingValues(values, 0))),
    coverage: resample(createValidityMask(firstBand)),
  };
}

/**
 * Returns the pyramid's blurred footprint on `grid`: 0.5 on the edge of its data, rising to 1 at
 * `featherM` inside. Returns null when it is 1 throughout.
 */
export function warpFootprint(pyramid: Pyramid, grid: MercatorGrid): Float32Array | null {
  const resolutionM = Math.max(
    pyramid.featherM / PIXELS_PER_FEATHER,
    computeGroundResolutionM(grid),
  );
  const level = selectLevel(pyramid, resolutionM);
  const radiusPx = Math.ceil(pyramid.featherM / 2 / (pyramid.resolutionM * 2 ** level));
  const gridWindow = transformExtent(getGridExtent(grid), createLevelTransform(pyramid, level));
  const window = expandWindow(gridWindow, 2 * radiusPx + KERNEL_MARGIN_PX);
  const values = readWindow({ pyramid, level, bandIndex: 0 }, window);
  if (values === null) return new Float32Array(grid.width * grid.height);
  if (!hasMissingValue(values)) return null;
  const resample = createResampler(
    grid,
    createLevelTransform(pyramid, level, window),
    window.width,
  );
  return resample(blurGrid(createValidityMask(values), window.width, radiusPx));
}
