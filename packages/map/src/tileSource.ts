import type { BasemapMetadata } from "@slipface/shared/basemap";
import type { TileSource } from "./types";

const TILE_PATH_TEMPLATE = "{z}/{x}/{y}.jpg";

/** The path at which Metro serves the basemap. */
export const SERVED_TILES_PATH = "/tiles/";

/** `directoryUrl` must end with a slash. It is joined as text, because URL would encode the braces. */
export function createTileSource(basemap: BasemapMetadata, directoryUrl: string): TileSource {
  const { bounds, minZoom, maxZoom } = basemap;
  return { urlTemplate: directoryUrl + TILE_PATH_TEMPLATE, bounds, minZoom, maxZoom };
}

/** A page that Metro serves cannot open file:// URLs, so it requests the same tiles from its origin. */
export function resolveTileUrlTemplate(urlTemplate: string, pageProtocol: string): string {
  const isBlocked = urlTemplate.startsWith("file:") && pageProtocol !== "file:";
  return isBlocked ? SERVED_TILES_PATH + TILE_PATH_TEMPLATE : urlTemplate;
}
