import type { BasemapMetadata } from "@slipface/shared/basemap";
import type { Bounds } from "@slipface/shared/geo";
import type { Georeference } from "../grid/georeference";
import type { Cell, PixelWindow } from "../grid/pixelWindow";
import type { Progress } from "../progress";

/** Meters in one band; a fraction from 0 to 1 in one band; or sRGB from 0 to 255 in three. */
export type RasterKind = "elevation" | "reflectance" | "photograph";

export type SourceMetadata = BasemapMetadata["sources"][number];

/** A part of a raster that one task decodes from one file. */
export interface RasterBlock {
  filePath: string;
  format: "tiff" | "jpeg";
  /** The pixels to decode from the file. */
  fileWindow: PixelWindow;
  /** The position of those pixels in the raster. */
  rasterWindow: PixelWindow;
  /** The pyramid chunks to write from them. No two blocks share a chunk. */
  chunks: Cell[];
}

/** A georeferenced raster whose pixels are in local files. */
export interface Raster {
  /** Names the raster in error messages, such as `--elevation dunes.tif`. */
  label: string;
  kind: RasterKind;
  georeference: Georeference;
  resolutionM: number;
  /** sample * scale + offset gives the unit of `kind`. */
  sampleConversion: { scale: number; offset: number };
  /** The distance over which the raster's edges fade into the data beneath. */
  featherM: number;
  blocks: RasterBlock[];
  metadata: SourceMetadata;
}

export interface Coverage {
  bounds: Bounds;
  maxZoom: number;
}

/** Supplies the rasters of a basemap: from GeoTIFF files, or from the USGS services. */
export interface RasterSource {
  loadRasters(coverage: Coverage, progress: Progress): Promise<Raster[]>;
}
