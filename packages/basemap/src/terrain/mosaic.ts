import { allocateValues } from "../grid/arena";
import { computeSmoothstep } from "../grid/interpolation";
import type { MercatorGrid } from "../grid/mercator";
import type { Pyramid } from "./pyramid";
import { warpBands, warpFootprint } from "./warp";

/** Rasters whose resolutions differ by less than this factor are sheets of one layer. */
const MAX_SHEET_RESOLUTION_RATIO = 1.4;
/** A pixel with less coverage than this lies beyond the edge of the data. */
const MIN_COVERAGE = 0.25;
/** A footprint is 0.5 on the edge as an overview shows it, up to one pixel beyond the true edge. */
const EDGE_FOOTPRINT = 0.65;
/** Keeps a sheet's outermost pixels in use where no other sheet overlaps them. */
const MIN_SHEET_WEIGHT = 0.001;

interface LayerPixels {
  /** NaN where the layer has no data. */
  bands: Float32Array[];
  /** Falls to 0 toward the edge of the data; null when the layer hides all that is beneath it. */
  opacities: Float32Array | null;
}

/** The rasters of one resolution, joined on a grid. */
export interface Layer extends LayerPixels {
  resolutionM: number;
}

type Sheets = [Pyramid, ...Pyramid[]];

/** Returns the groups from the finest to the coarsest. */
function groupByResolution(pyramids: readonly Pyramid[]): Sheets[] {
  const groups: Sheets[] = [];
  const sortedPyramids = pyramids.toSorted((left, right) => left.resolutionM - right.resolutionM);
  for (const pyramid of sortedPyramids) {
    const group = groups.at(-1);
    if (group && pyramid.resolutionM < group[0].resolutionM * MAX_SHEET_RESOLUTION_RATIO) {
      group.push(pyramid);
    } else {
      groups.push([pyramid]);
    }
  }
  return groups;
}

/** Adds `values` * `weights` to `sums`. Null stands for 1 throughout. */
function accumulateWeightedValues(
  sums: Float32Array,
  values: Float32Array | null,
  weights: Float32Array | null,
): void {
  for (let index = 0; index < sums.length; index++) {
    const value = values === null ? 1 : (values[index] ?? 0);
    const weight = weights === null ? 1 : (weights[index] ?? 0);
    sums[index] = (sums[index] ?? 0) + value * weight;
  }
}

/** Divides `sums` by `weightSums`, and marks the pixels beyond the edge of the data as missing. */
function divideByWeights(
  sums: Float32Array,
  weightSums: Float32Array,
  coverage: Float32Array,
): void {
  for (let index = 0; index < sums.length; index++) {
    const isCovered = (coverage[index] ?? 0) >= MIN_COVERAGE;
    sums[index] = isCovered ? (sums[index] ?? 0) / (weightSums[index] ?? 1) : Number.NaN;
  }
}

function computeOpacities(
  footprint: Float32Array | null,
  coverage: Float32Array | null,
): Float32Array | null {
  const pixelCount = (footprint ?? coverage)?.length;
  if (pixelCount === undefined) return null;
  const opacities = allocateValues(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const edgeOpacity =
      footprint === null ? 1 : computeSmoothstep(EDGE_FOOTPRINT, 1, footprint[index] ?? 0);
    const holeOpacity =
      coverage === null ? 1 : computeSmoothstep(MIN_COVERAGE, 1, coverage[index] ?? 0);
    opacities[index] = edgeOpacity * holeOpacity;
  }
  return opacities;
}

/**
 * Averages the sheets. Overlapping sheets cross-fade. Where two abut, their coverages and their
 * footprints each sum to 1, so the join is not feathered and reads as one raster.
 */
function joinSheets(pyramids: readonly Pyramid[], grid: MercatorGrid): LayerPixels | null {
  const pixelCount = grid.width * grid.height;
  const bands: Float32Array[] = [];
  const weightSums = allocateValues(pixelCount);
  const coverageSums = allocateValues(pixelCount);
  const footprintSums = allocateValues(pixelCount);
  for (const pyramid of pyramids) {
    const footprint = warpFootprint(pyramid, grid);
    accumulateWeightedValues(footprintSums, footprint, null);
    const warped = warpBands(pyramid, grid);
    if (warped === null) continue;
    const weights =
      computeOpacities(footprint, null)?.map((opacity) => opacity + MIN_SHEET_WEIGHT) ?? null;
    accumulateWeightedValues(coverageSums, warped.coverage, null);
    accumulateWeightedValues(weightSums, warped.coverage, weights);
    for (const [bandIndex, values] of warped.bands.entries()) {
      const sums = (bands[bandIndex] ??= allocateValues(pixelCount));
      accumulateWeightedValues(sums, values, weights);
    }
  }
  if (bands.length === 0) return null;
  for (const sums of bands) divideByWeights(sums, weightSums, coverageSums);
  return { bands, opacities: computeOpacities(footprintSums, coverageSums) };
}

function readSheet(pyramid: Pyramid, grid: MercatorGrid, isFeathered: boolean): LayerPixels | null {
  const warped = warpBands(pyramid, grid);
  if (warped === null) return null;
  const { bands, coverage } = warped;
  if (coverage !== null) for (const values of bands) divideByWeights(values, coverage, coverage);
  return {
    bands,
    opacities: isFeathered ? computeOpacities(warpFootprint(pyramid, grid), coverage) : null,
  };
}

/** Returns the layers that show on `grid`, from the coarsest to the finest. `pyramids` are of one kind. */
export function readLayers(pyramids: readonly Pyramid[], grid: MercatorGrid): Layer[] {
  const groups = groupByResolution(pyramids);
  const layers: Layer[] = [];
  for (const sheets of groups) {
    const [sheet] = sheets;
    // Imagery fades into the relief palette, but the coarsest heights have nothing to fade into.
    const isFeathered = sheet.kind !== "elevation" || sheets !== groups.at(-1);
    const pixels =
      sheets.length === 1 ? readSheet(sheet, grid, isFeathered) : joinSheets(sheets, grid);
    if (pixels === null) continue;
    layers.unshift({ ...pixels, resolutionM: sheet.resolutionM });
    if (pixels.opacities === null) break;
  }
  return layers;
}
