/** A rectangle of whole pixels. */
export interface PixelWindow {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A cell of a regular subdivision that starts at pixel 0, 0: a tile, a chunk or a block. */
export interface Cell {
  column: number;
  row: number;
}

/** Returns null when the windows share no pixel. */
export function intersectWindows(first: PixelWindow, second: PixelWindow): PixelWindow | null {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const width = Math.min(first.left + first.width, second.left + second.width) - left;
  const height = Math.min(first.top + first.height, second.top + second.height) - top;
  return width > 0 && height > 0 ? { left, top, width, height } : null;
}

/** Returns the smallest window that contains all of `windows`. */
export function computeBoundingWindow(windows: readonly PixelWindow[]): PixelWindow {
  const left = Math.min(...windows.map((window) => window.left));
  const top = Math.min(...windows.map((window) => window.top));
  const right = Math.max(...windows.map((window) => window.left + window.width));
  const bottom = Math.max(...windows.map((window) => window.top + window.height));
  return { left, top, width: right - left, height: bottom - top };
}

export function expandWindow(window: PixelWindow, marginPx: number): PixelWindow {
  return {
    left: window.left - marginPx,
    top: window.top - marginPx,
    width: window.width + 2 * marginPx,
    height: window.height + 2 * marginPx,
  };
}

export function getCellWindow({ column, row }: Cell, width: number, height = width): PixelWindow {
  return { left: column * width, top: row * height, width, height };
}

/** Lists the cells that intersect a window, row by row. */
export function listCells(
  { left, top, width, height }: PixelWindow,
  cellWidth: number,
  cellHeight = cellWidth,
): Cell[] {
  const cells: Cell[] = [];
  for (let row = Math.floor(top / cellHeight); row * cellHeight < top + height; row++) {
    for (let column = Math.floor(left / cellWidth); column * cellWidth < left + width; column++) {
      cells.push({ column, row });
    }
  }
  return cells;
}

/** Copies the pixels that two windows share. Each array holds its window, row-major. */
export function copyOverlap(
  source: Float32Array,
  sourceWindow: PixelWindow,
  target: Float32Array,
  targetWindow: PixelWindow,
): void {
  const overlap = intersectWindows(sourceWindow, targetWindow);
  if (overlap === null) return;
  for (let row = overlap.top; row < overlap.top + overlap.height; row++) {
    const sourceStart =
      (row - sourceWindow.top) * sourceWindow.width + overlap.left - sourceWindow.left;
    const targetStart =
      (row - targetWindow.top) * targetWindow.width + overlap.left - targetWindow.left;
    target.set(source.subarray(sourceStart, sourceStart + overlap.width), targetStart);
  }
}
