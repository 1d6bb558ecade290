import { smoothstep } from "../grid/interpolation";
import type { MercatorGrid } from "../grid/mercator";
import type { Pyramid } from "./pyramid";
import { warpBands, warpFootprint, type WarpedBands } from "./warp";

/** Rasters whose resolutions differ by less than this factor are sheets of one layer. */
const MAX_SHEET_RESOLUTION_RATIO = 1.4;
/** A pixel with less coverage than this lies beyond the edge of the data. */
const MIN_COVERAGE = 0.25;
/** A footprint is 0.5 on the edge as an overview shows it, up to one pixel beyond the true edge. */
const EDGE_FOOTPRINT = 0.65;
/** Keeps a sheet's outermost pixels in use where no other sheet overlaps them. */
const MIN_SHEET_WEIGHT = 0.001;

/** The rasters of one resolution, joined on a grid. */
export interface Layer {
  resolutionM: number;
  /** NaN where the layer has no data. */
  bands: Float32Array[];
  /** Falls to 0 toward the edge of the data; null when it is 1 throughout. */
  opacities: Float32Array | null;
}

interface Sheet {
  warped: WarpedBands | null;
  footprint: Float32Array | null;
}

function groupByResolution(
  pyramids: readonly Pyramid[],
): { resolutionM: number; members: Pyramid[] }[] {
  const groups: { resolutionM: number; members: Pyramid[] }[] = [];
  for (const pyramid of pyramids.toSorted(
    (first, second) => first.resolutionM - second.resolutionM,
  )) {
    const group = groups.at(-1);
    if (group && pyramid.resolutionM < group.resolutionM * MAX_SHEET_RESOLUTION_RATIO) {
      group.members.push(pyramid);
    } else {
      groups.push({ resolutionM: pyramid.resolutionM, members: [pyramid] });
    }
  }
  return groups;
}

/**
 * Averages the sheets. Overlapping sheets cross-fade. Where two abut, their coverages and their
 * footprints each sum to 1, so the join is not feathered and reads as one raster.
 */
function joinSheets(
  sheets: readonly Sheet[],
  bandCount: number,
  pixelCount: number,
): Omit<Layer, "resolutionM"> {
  const bands = Array.from({ length: bandCount }, () => new Float32Array(pixelCount));
  const weightSums = new Float32Array(pixelCount);
  const coverageSums = new Float32Array(pixelCount);
  const footprintSums = new Float32Array(pixelCount);
  for (const { warped, footprint } of sheets) {
    const weights = new Float32Array(pixelCount);
    for (let index = 0; index < pixelCount; index++) {
      const footprintValue = footprint?.[index] ?? 1;
      const coverage = warped === null ? 0 : (warped.coverage?.[index] ?? 1);
      const weight = MIN_SHEET_WEIGHT + smoothstep(EDGE_FOOTPRINT, 1, footprintValue);
      weights[index] = weight;
      weightSums[index] = (weightSums[index] ?? 0) + coverage * weight;
      coverageSums[index] = (coverageSums[index] ?? 0) + coverage;
      footprintSums[index] = (footprintSums[index] ?? 0) + footprintValue;
    }
    for (const [bandIndex, sums] of bands.entries()) {
      const values = warped?.bands[bandIndex];
      if (values === undefined) continue;
      for (let index = 0; index < pixelCount; index++) {
        sums[index] = (sums[index] ?? 0) + (values[index] ?? 0) * (weights[index] ?? 0);
      }
    }
  }

  for (const sums of bands) {
    for (let index = 0; index < pixelCount; index++) {
      const isCovered = (coverageSums[index] ?? 0) >= MIN_COVERAGE;
      sums[index] = isCovered ? (sums[index] ?? 0) / (weightSums[index] ?? 1) : NaN;
    }
  }
  const opacities = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    opacities[index] =
      smoothstep(EDGE_FOOTPRINT, 1, footprintSums[index] ?? 0) *
      smoothstep(MIN_COVERAGE, 1, coverageSums[index] ?? 0);
  }
  return { bands, opacities };
}

function readSheets(
  pyramids: readonly Pyramid[],
  grid: MercatorGrid,
): Omit<Layer, "resolutionM"> | null {
  const warpedSheets = pyramids.map((pyramid) => warpBands(pyramid, grid));
  const visible = warpedSheets.find((warped) => warped !== null);
  if (visible === undefined) return null;
  const sheets = pyramids.map((pyramid, index) => ({
    warped: warpedSheets[index] ?? null,
    footprint: warpFootprint(pyramid, grid),
  }));
  const isOneOpaqueSheet =
    sheets.length === 1 && sheets[0]?.footprint === null && visible.coverage === null;
  if (isOneOpaqueSheet) return { bands: visible.bands, opacities: null };
  return joinSheets(sheets, visible.bands.length, grid.width * grid.height);
}

/** Returns the layers that show on `grid`, from the coarsest to the finest. */
export function readLayers(pyramids: readonly Pyramid[], grid: MercatorGrid): Layer[] {
  const layers: Layer[] = [];
  for (const { resolutionM, members } of groupByResolution(pyramids)) {
    const layer = readSheets(members, grid);
    if (layer === null) continue;
    layers.unshift({ ...layer, resolutionM });
    if (layer.opacities === null) break;
  }
  return layers;
}
