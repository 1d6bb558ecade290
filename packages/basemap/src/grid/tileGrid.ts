import type { Bounds } from "@slipface/shared/geo";
import {
  computeMetersPerUnit,
  projectBounds,
  WORLD_SIZE,
  type MercatorExtent,
  type MercatorGrid,
} from "./mercator";
import { listCells, type Cell, type PixelWindow } from "./pixelWindow";

export const TILE_SIZE_PX = 512;
/** A phone shows the whole area near zoom 8, and the native maps never scale a tile down. */
export const MIN_ZOOM = 7;

/** An XYZ tile: `column` is x, and `row` is y, counted from the north. */
export interface Tile extends Cell {
  zoom: number;
}

/** Returns the size of a tile pixel in Web Mercator units. */
export function computePixelSize(zoom: number): number {
  return WORLD_SIZE / TILE_SIZE_PX / 2 ** zoom;
}

/** Returns the ground size of a tile pixel at the center of `bounds`. */
export function computeZoomResolutionM(bounds: Bounds, zoom: number): number {
  const { minY, maxY } = projectBounds(bounds);
  return computePixelSize(zoom) * computeMetersPerUnit((minY + maxY) / 2);
}

/** Returns the pixels that cover `extent` in the image of the whole world at `zoom`. */
export function getWorldWindow(extent: MercatorExtent, zoom: number): PixelWindow {
  const pixelSize = computePixelSize(zoom);
  const left = Math.floor((WORLD_SIZE / 2 + extent.minX) / pixelSize);
  const top = Math.floor((WORLD_SIZE / 2 - extent.maxY) / pixelSize);
  const right = Math.ceil((WORLD_SIZE / 2 + extent.maxX) / pixelSize);
  const bottom = Math.ceil((WORLD_SIZE / 2 - extent.minY) / pixelSize);
  return { left, top, width: right - left, height: bottom - top };
}

/** The inverse of `getWorldWindow`. */
export function getWorldGrid(
  { left, top, width, height }: PixelWindow,
  zoom: number,
): MercatorGrid {
  const pixelSize = computePixelSize(zoom);
  return {
    minX: left * pixelSize - WORLD_SIZE / 2,
    maxY: WORLD_SIZE / 2 - top * pixelSize,
    pixelSize,
    width,
    height,
  };
}

function listZoomWindows(bounds: Bounds, maxZoom: number): { zoom: number; window: PixelWindow }[] {
  const zooms = Array.from({ length: maxZoom - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index);
  return zooms.map((zoom) => ({ zoom, window: getWorldWindow(projectBounds(bounds), zoom) }));
}

/** Lists the full pyramid over `bounds`, from MIN_ZOOM to `maxZoom`. */
export function listTiles(bounds: Bounds, maxZoom: number): Tile[] {
  return listZoomWindows(bounds, maxZoom).flatMap(({ zoom, window }) =>
    listCells(window, TILE_SIZE_PX).map((cell) => ({ ...cell, zoom })),
  );
}

function countSpannedTiles(startPx: number, lengthPx: number): number {
  return Math.ceil((startPx + lengthPx) / TILE_SIZE_PX) - Math.floor(startPx / TILE_SIZE_PX);
}

/** Returns the length of `listTiles` without building it: mistyped bounds can span billions of tiles. */
export function countTiles(bounds: Bounds, maxZoom: number): number {
  return listZoomWindows(bounds, maxZoom).reduce(
    (sum, { window }) =>
      sum +
      countSpannedTiles(window.left, window.width) * countSpannedTiles(window.top, window.height),
    0,
  );
}
