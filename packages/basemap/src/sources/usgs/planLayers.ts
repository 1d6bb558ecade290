import type { Bounds } from "@slipface/shared/geo";
import {
  computeGroundResolutionM,
  getGridExtent,
  projectBounds,
  unprojectPoint,
} from "../../grid/mercator";
import {
  getCellWindow,
  intersectWindows,
  listCells,
  type Cell,
  type PixelWindow,
} from "../../grid/pixelWindow";
import { getWorldGrid, getWorldWindow } from "../../grid/tileGrid";
import { CHUNK_SIZE_PX } from "../../terrain/pyramid";
import type { Coverage } from "../types";
import { isNearDetailArea } from "./detailArea";

/** 16 m a pixel, downloaded for the whole area. */
const BASE_ZOOM = 12;
/** 16 km: a larger block could exceed NAIP's limit of 50 source photographs for a request. */
const BASE_BLOCK_SIZE_PX = 1024;
const DETAIL_BLOCK_SIZE_PX = 2048;
/** Keeps the feathered edge of the data outside the bounds. */
const PADDING_M = 300;

export interface PlannedBlock {
  /** In the pixels of the whole world at the layer's zoom. */
  window: PixelWindow;
  /** The chunks of the block that the basemap uses. */
  chunks: Cell[];
}

export interface PlannedLayer {
  zoom: number;
  blocks: PlannedBlock[];
}

function isDetailChunk(chunk: Cell, zoom: number): boolean {
  const grid = getWorldGrid(getCellWindow(chunk, CHUNK_SIZE_PX), zoom);
  const { minX, minY, maxX, maxY } = getGridExtent(grid);
  const center = unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  return isNearDetailArea(center, computeGroundResolutionM(grid) * CHUNK_SIZE_PX * Math.SQRT1_2);
}

/** Blocks are aligned to the world's pixels, so builds with different bounds share the cache. */
function planLayer(
  bounds: Bounds,
  zoom: number,
  blockSizePx: number,
  isChunkUsed: (chunk: Cell) => boolean,
): PlannedLayer {
  const boundsWindow = getWorldWindow(projectBounds(bounds, PADDING_M), zoom);
  const blocks = listCells(boundsWindow, blockSizePx).map((cell) => {
    const window = getCellWindow(cell, blockSizePx);
    const usedWindow = intersectWindows(window, boundsWindow) ?? window;
    return { window, chunks: listCells(usedWindow, CHUNK_SIZE_PX).filter(isChunkUsed) };
  });
  return { zoom, blocks: blocks.filter(({ chunks }) => chunks.length > 0) };
}

/** Plans a coarse layer over all of `bounds`, and one at `maxZoom` over the dunes and the places. */
export function planLayers({ bounds, maxZoom }: Coverage): PlannedLayer[] {
  const baseLayer = planLayer(bounds, BASE_ZOOM, BASE_BLOCK_SIZE_PX, () => true);
  if (maxZoom <= BASE_ZOOM) return [baseLayer];
  const detailLayer = planLayer(bounds, maxZoom, DETAIL_BLOCK_SIZE_PX, (chunk) =>
    isDetailChunk(chunk, maxZoom),
  );
  return detailLayer.blocks.length > 0 ? [baseLayer, detailLayer] : [baseLayer];
}
