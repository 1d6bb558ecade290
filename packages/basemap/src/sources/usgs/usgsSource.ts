import { existsSync } from "node:fs";
import { mkdir } from "node:fs/promises";
import { getErrorMessage } from "../../errors";
import type { Georeference } from "../../grid/georeference";
import { WORLD_SIZE } from "../../grid/mercator";
import { computeBoundingWindow, expandWindow, getCellWindow } from "../../grid/pixelWindow";
import { computePixelSize, computeZoomResolutionM, getWorldGrid } from "../../grid/tileGrid";
import { runStage, type Progress } from "../../progress";
import { CHUNK_SIZE_PX } from "../../terrain/pyramid";
import type { Coverage, Raster, RasterBlock, RasterSource, SourceMetadata } from "../types";
import { loadAcquisitionPeriod } from "./acquisitionDates";
import type { RequestPolicy } from "./client";
import { createImageRequest, downloadImage, type ImageRequest } from "./exportImage";
import { planLayers, type PlannedLayer } from "./planLayers";

const DOWNLOAD_CONCURRENCY = 3;
const FEATHER_M = 150;
const CREDIT =
  "Map services and data available from U.S. Geological Survey, National Geospatial Program.";

interface Service extends Pick<Raster, "kind" | "metadata">, Pick<RasterBlock, "format"> {
  baseUrl: string;
  path: string;
  /** Requested around each block and then dropped, so the service's edge effects cause no seam. */
  marginPx: number;
}

// The dates and resolutions are those of the surveys that cover the dunes.
const ELEVATION_SERVICE: Service = {
  kind: "elevation",
  baseUrl: "https://elevation.nationalmap.gov",
  path: "/arcgis/rest/services/3DEPElevation/ImageServer",
  format: "tiff",
  marginPx: 64,
  metadata: {
    role: "elevation",
    name: "USGS 3DEP lidar",
    acquired: "2021 to 2023",
    resolutionM: 1,
    credit: CREDIT,
  },
};
const IMAGERY_SERVICE: Service = {
  kind: "photograph",
  baseUrl: "https://imagery.nationalmap.gov",
  path: "/arcgis/rest/services/USGSNAIPImagery/ImageServer",
  format: "jpeg",
  marginPx: 0,
  metadata: {
    role: "imagery",
    name: "NAIP aerial photographs",
    acquired: "May 2022",
    resolutionM: 0.6,
    credit: CREDIT,
  },
};

export interface UsgsOptions extends RequestPolicy {
  /** Replaces the scheme and host of both services. */
  baseUrl?: string;
  cacheDirectory: string;
}

function createWorldGeoreference(zoom: number): Georeference {
  const pixelSize = computePixelSize(zoom);
  return {
    crs: "EPSG:3857",
    origin: { x: -WORLD_SIZE / 2, y: WORLD_SIZE / 2 },
    columnStep: { x: pixelSize, y: 0 },
    rowStep: { x: 0, y: -pixelSize },
  };
}

function getServiceUrl(service: Service, { baseUrl = service.baseUrl }: UsgsOptions): string {
  return baseUrl.replace(/\/+$/, "") + service.path;
}

function planRaster(
  service: Service,
  { zoom, blocks }: PlannedLayer,
  { bounds }: Coverage,
  options: UsgsOptions,
): { raster: Raster; requests: ImageRequest[] } {
  const { kind, format, marginPx, metadata } = service;
  const downloads = blocks.map(({ window, chunks }) => {
    const imageWindow = expandWindow(window, marginPx);
    const request = createImageRequest(
      getServiceUrl(service, options),
      format,
      getWorldGrid(imageWindow, zoom),
      options.cacheDirectory,
    );
    const rasterWindow = computeBoundingWindow(
      chunks.map((chunk) => getCellWindow(chunk, CHUNK_SIZE_PX)),
    );
    const fileWindow = {
      ...rasterWindow,
      left: rasterWindow.left - imageWindow.left,
      top: rasterWindow.top - imageWindow.top,
    };
    return {
      request,
      block: { filePath: request.filePath, format, fileWindow, rasterWindow, chunks },
    };
  });
  return {
    raster: {
      label: `${metadata.name} at zoom ${zoom} (cached in ${options.cacheDirectory})`,
      kind,
      georeference: createWorldGeoreference(zoom),
      resolutionM: computeZoomResolutionM(bounds, zoom),
      sampleConversion: { scale: 1, offset: 0 },
      featherM: FEATHER_M,
      blocks: downloads.map(({ block }) => block),
      metadata,
    },
    requests: downloads.map(({ request }) => request),
  };
}

async function downloadMissingImages(
  requests: readonly ImageRequest[],
  options: UsgsOptions,
  progress: Progress,
): Promise<void> {
  await mkdir(options.cacheDirectory, { recursive: true });
  const missingRequests = requests.filter(({ filePath }) => !existsSync(filePath));
  const cachedCount = requests.length - missingRequests.length;
  progress.logMessage(
    `${cachedCount} of ${requests.length} blocks are cached in ${options.cacheDirectory}`,
  );
  try {
    await runStage(missingRequests, (request) => downloadImage(request, options), {
      label: "Downloading",
      concurrency: DOWNLOAD_CONCURRENCY,
      progress,
    });
  } catch (cause) {
    throw new Error(`${getErrorMessage(cause)}\nRun the command again to resume the download.`, {
      cause,
    });
  }
}

/** NAIP is flown again every few years, so the date in its catalog replaces the known one. */
async function loadImageryMetadata(
  { bounds }: Coverage,
  options: UsgsOptions,
  progress: Progress,
): Promise<SourceMetadata> {
  try {
    const serviceUrl = getServiceUrl(IMAGERY_SERVICE, options);
    const policy = { ...options, retryCount: Math.min(options.retryCount, 1) };
    const acquired = await loadAcquisitionPeriod(
      serviceUrl,
      bounds,
      options.cacheDirectory,
      policy,
    );
    return { ...IMAGERY_SERVICE.metadata, acquired };
  } catch (error) {
    progress.logMessage(
      `Warning: using the last known date of the photographs. ${getErrorMessage(error)}`,
    );
    return IMAGERY_SERVICE.metadata;
  }
}

/** Downloads NAIP photographs and 3DEP elevation from The National Map into a disk cache. */
export function createUsgsSource(options: UsgsOptions): RasterSource {
  return {
    async loadRasters(coverage, progress) {
      const plans = planLayers(coverage).flatMap((layer) =>
        [ELEVATION_SERVICE, IMAGERY_SERVICE].map((service) =>
          planRaster(service, layer, coverage, options),
        ),
      );
      const requests = plans.flatMap((plan) => plan.requests);
      await downloadMissingImages(requests, options, progress);
      const metadata = await loadImageryMetadata(coverage, options, progress);
      return plans.map(({ raster }) =>
        raster.kind === "photograph" ? { ...raster, metadata } : raster,
      );
    },
  };
}
