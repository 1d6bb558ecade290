import { allocateValues } from "../grid/arena";
import { interpolateValue } from "../grid/interpolation";
import type { MercatorGrid } from "../grid/mercator";
import { DEFAULT_REFLECTANCE, getReliefColor } from "../shading/palette";
import type { RasterKind } from "../sources/types";
import { readLayers, type Layer } from "./mosaic";
import type { Pyramid } from "./pyramid";
import type { Elevation, GroundColors, TerrainReader } from "./types";

/** Draws `values` over `target`. Where `target` is missing, `values` is used at any opacity. */
function compositeBand(
  target: Float32Array,
  values: Float32Array,
  opacities: Float32Array | null,
): void {
  if (opacities === null) {
    target.set(values);
    return;
  }
  for (let index = 0; index < target.length; index++) {
    const value = values[index] ?? NaN;
    if (Number.isNaN(value)) continue;
    const base = target[index] ?? NaN;
    target[index] = Number.isNaN(base)
      ? value
      : interpolateValue(base, value, opacities[index] ?? 0);
  }
}

function compositeLayer(targets: readonly Float32Array[], { bands, opacities }: Layer): void {
  for (const [bandIndex, values] of bands.entries()) {
    const target = targets[bandIndex];
    if (target !== undefined) compositeBand(target, values, opacities);
  }
}

/** Returns `resolutionM` for each valid height and NaN for each missing one. */
function createResolutionBand(heightsM: Float32Array, resolutionM: number): Float32Array {
  const band = allocateValues(heightsM.length);
  for (let index = 0; index < band.length; index++) {
    band[index] = Number.isNaN(heightsM[index]) ? Number.NaN : resolutionM;
  }
  return band;
}

function mergeElevation([base, ...layers]: readonly Layer[], pixelCount: number): Elevation {
  const heightsM = base?.bands[0] ?? allocateValues(pixelCount).fill(NaN);
  const sourceResolutionsM = createResolutionBand(heightsM, base?.resolutionM ?? NaN);
  for (const layer of layers) {
    const bands = layer.bands.flatMap((band) => [
      band,
      createResolutionBand(band, layer.resolutionM),
    ]);
    compositeLayer([heightsM, sourceResolutionsM], { ...layer, bands });
  }
  return { heightsM, sourceResolutionsM };
}

function applyReliefPalette(reflectanceLayers: readonly Layer[], pixelCount: number): GroundColors {
  const defaultColor = getReliefColor(DEFAULT_REFLECTANCE);
  const red = allocateValues(pixelCount).fill(defaultColor.red);
  const green = allocateValues(pixelCount).fill(defaultColor.green);
  const blue = allocateValues(pixelCount).fill(defaultColor.blue);
  if (reflectanceLayers.length > 0) {
    const reflectances = allocateValues(pixelCount).fill(DEFAULT_REFLECTANCE);
    for (const layer of reflectanceLayers) compositeLayer([reflectances], layer);
    for (let index = 0; index < pixelCount; index++) {
      const color = getReliefColor(reflectances[index] ?? DEFAULT_REFLECTANCE);
      red[index] = color.red;
      green[index] = color.green;
      blue[index] = color.blue;
    }
  }
  return { red, green, blue, photographWeights: null };
}

function drawPhotographs(colors: GroundColors, layers: readonly Layer[]): GroundColors {
  if (layers.length === 0) return colors;
  const { red, green, blue } = colors;
  const photographWeights = allocateValues(red.length);
  const fullWeights = allocateValues(red.length).fill(1);
  for (const layer of layers) {
    compositeLayer([red, green, blue], layer);
    compositeBand(photographWeights, fullWeights, layer.opacities);
  }
  return { red, green, blue, photographWeights };
}

/** Finer rasters are drawn over coarser ones, and photographs over the relief palette. */
export function createTerrainReader(pyramids: readonly Pyramid[]): TerrainReader {
  function readKind(kind: RasterKind, grid: MercatorGrid): Layer[] {
    const matchingPyramids = pyramids.filter((pyramid) => pyramid.kind === kind);
    return readLayers(matchingPyramids, grid);
  }
  return {
    readElevation: (grid) => mergeElevation(readKind("elevation", grid), grid.width * grid.height),
    readGroundColors(grid) {
      const reliefColors = applyReliefPalette(
        readKind("reflectance", grid),
        grid.width * grid.height,
      );
      return drawPhotographs(reliefColors, readKind("photograph", grid));
    },
  };
}
