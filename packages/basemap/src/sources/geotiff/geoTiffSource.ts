import type { Bounds } from "@slipface/shared/geo";
import type { GeoTIFFImage } from "geotiff";
import path from "node:path";
import { wrapError } from "../../errors";
import { createPixelTransform, measureResolutionM, transformExtent } from "../../grid/georeference";
import { projectBounds } from "../../grid/mercator";
import {
  getCellWindow,
  intersectWindows,
  listCells,
  type PixelWindow,
} from "../../grid/pixelWindow";
import { CHUNK_SIZE_PX } from "../../terrain/pyramid";
import { readTiff } from "../tiff";
import type { Raster, RasterBlock, RasterKind, RasterSource, SourceMetadata } from "../types";
import { readGeoreference } from "./readGeoreference";

/** Blocks are wide and low, because a file in strips is read in whole rows. */
const BLOCK_WIDTH_PX = 16 * CHUNK_SIZE_PX;
const BLOCK_HEIGHT_PX = CHUNK_SIZE_PX;
/** Data beyond the bounds forms the horizon of the place pictures. */
const PADDING_M = 25_000;
const FEATHER_M: Record<RasterKind, number> = {
  elevation: 600,
  reflectance: 3000,
  photograph: 150,
};

type Role = SourceMetadata["role"];

export interface GeoTiffFiles {
  elevationPaths: readonly string[];
  imageryPath?: string;
}

function getRasterKind(image: GeoTIFFImage, role: Role): RasterKind {
  const bandCount = image.getSamplesPerPixel();
  if (bandCount < 3) return role === "elevation" ? "elevation" : "reflectance";
  if (role === "elevation")
    throw new Error(`expected one band of heights, found ${bandCount} bands`);
  if (image.getBitsPerSample() !== 8) {
    throw new Error(`expected 8-bit color, found ${image.getBitsPerSample()} bits a sample`);
  }
  return "photograph";
}

/** Reads the band's GDAL scale and offset. Integer reflectance without a scale spans its type. */
async function readSampleConversion(
  image: GeoTIFFImage,
  kind: RasterKind,
  verticalUnitM: number,
): Promise<Raster["sampleConversion"]> {
  const bandMetadata = await image.getGDALMetadata(0);
  const isFloat = image.getSampleFormat() === 3;
  const defaultScale =
    kind === "reflectance" && !isFloat ? 1 / (2 ** image.getBitsPerSample() - 1) : 1;
  const unit = kind === "elevation" ? verticalUnitM : 1;
  return {
    scale: Number(bandMetadata?.SCALE ?? defaultScale) * unit,
    offset: Number(bandMetadata?.OFFSET ?? 0) * unit,
  };
}

function listBlocks(filePath: string, window: PixelWindow): RasterBlock[] {
  return listCells(window, BLOCK_WIDTH_PX, BLOCK_HEIGHT_PX)
    .flatMap(
      (cell) =>
        intersectWindows(getCellWindow(cell, BLOCK_WIDTH_PX, BLOCK_HEIGHT_PX), window) ?? [],
    )
    .map((blockWindow) => ({
      filePath,
      format: "tiff",
      fileWindow: blockWindow,
      rasterWindow: blockWindow,
      chunks: listCells(blockWindow, CHUNK_SIZE_PX),
    }));
}

function loadRaster(filePath: string, role: Role, bounds: Bounds): Promise<Raster> {
  const label = `--${role} ${filePath}`;
  return readTiff(filePath, async (image): Promise<Raster> => {
    const { georeference, verticalUnitM } = readGeoreference(image);
    const kind = getRasterKind(image, role);
    const transformPoint = createPixelTransform(georeference);
    const imageWindow = { left: 0, top: 0, width: image.getWidth(), height: image.getHeight() };
    const [boundsWindow, paddedWindow] = [0, PADDING_M].map((paddingM) =>
      intersectWindows(
        imageWindow,
        transformExtent(projectBounds(bounds, paddingM), transformPoint),
      ),
    );
    if (!boundsWindow || !paddedWindow) {
      const { west, south, east, north } = bounds;
      throw new Error(`the raster does not overlap --bounds ${west},${south},${east},${north}`);
    }
    const resolutionM = measureResolutionM(georeference, boundsWindow);
    return {
      label,
      kind,
      georeference,
      resolutionM,
      sampleConversion: await readSampleConversion(image, kind, verticalUnitM),
      featherM: FEATHER_M[kind],
      blocks: listBlocks(filePath, paddedWindow),
      metadata: { role, name: path.basename(filePath), acquired: null, resolutionM, credit: null },
    };
  }).catch((error: unknown) => {
    throw wrapError(label, error);
  });
}

/** Reads local GeoTIFFs in any CRS. Imagery with one band is reflectance; with three, a photograph. */
export function createGeoTiffSource({ elevationPaths, imageryPath }: GeoTiffFiles): RasterSource {
  return {
    async loadRasters({ bounds }) {
      const rasters: Raster[] = [];
      for (const filePath of elevationPaths)
        rasters.push(await loadRaster(filePath, "elevation", bounds));
      if (imageryPath !== undefined) rasters.push(await loadRaster(imageryPath, "imagery", bounds));
      return rasters;
    },
  };
}
