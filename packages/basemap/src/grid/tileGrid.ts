import type { Bounds } from "@slipface/shared/geo";
import {
  computeMetersPerUnit,
  projectBounds,
  WORLD_SIZE,
  type MercatorExtent,
  type MercatorGrid,
} from "./mercator";
import { getCellWindow, listCells, type Cell, type PixelWindow } from "./pixelWindow";

export const TILE_SIZE_PX = 512;
export const MIN_ZOOM = 9;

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

export function getTileGrid(tile: Tile): MercatorGrid {
  return getWorldGrid(getCellWindow(tile, TILE_SIZE_PX), tile.zoom);
}

/** Lists the full pyramid over `bounds`, from MIN_ZOOM to `maxZoom`. */
export function listTiles(bounds: Bounds, maxZoom: number): Tile[] {
  const zooms = Array.from({ length: maxZoom - MIN_ZOOM + 1 }, (_, index) => MIN_ZOOM + index);
  return zooms.flatMap((zoom) => {
    const cells = listCells(getWorldWindow(projectBounds(bounds), zoom), TILE_SIZE_PX);
    return cells.map((cell) => ({ ...cell, zoom }));
  });
}
