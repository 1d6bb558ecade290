import { WEATHER_POINT } from "@slipface/catalog";
import type { LatLon } from "@slipface/shared/geo";

/** About 13 km. The map has 35 cells, which bounds both the cache size and the upstream load. */
const CELL_SIZE_DEG = 0.125;

/** Returns the cell that holds `position`, in a grid with one cell centered on WEATHER_POINT. */
export function findGridCell(position: LatLon): { key: string; center: LatLon } {
  const rowIndex = Math.round((position.lat - WEATHER_POINT.lat) / CELL_SIZE_DEG);
  const columnIndex = Math.round((position.lon - WEATHER_POINT.lon) / CELL_SIZE_DEG);
  return {
    key: `${rowIndex},${columnIndex}`,
    center: {
      lat: WEATHER_POINT.lat + rowIndex * CELL_SIZE_DEG,
      lon: WEATHER_POINT.lon + columnIndex * CELL_SIZE_DEG,
    },
  };
}
