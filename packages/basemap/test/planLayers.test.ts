import { AREA_BOUNDS, PLACES } from "@slipface/catalog";
import { computeBounds, type LatLon } from "@slipface/shared/geo";
import { projectBounds } from "../src/grid/mercator";
import { getCellWindow, intersectWindows } from "../src/grid/pixelWindow";
import { getWorldWindow } from "../src/grid/tileGrid";
import { planLayers } from "../src/sources/usgs/planLayers";
import { CHUNK_SIZE_PX } from "../src/terrain/pyramid";

const LAYERS = planLayers({ bounds: AREA_BOUNDS, maxZoom: 15 });

function findBestZoom(position: LatLon): number | undefined {
  return LAYERS.findLast(({ zoom, blocks }) => {
    const pixel = getWorldWindow(projectBounds(computeBounds([position])), zoom);
    return blocks.some(({ chunks }) =>
      chunks.some((chunk) => intersectWindows(getCellWindow(chunk, CHUNK_SIZE_PX), pixel)),
    );
  })?.zoom;
}

test("plans full detail for every catalog place", () => {
  expect(PLACES.filter((place) => findBestZoom(place) !== 15)).toEqual([]);
});

test("plans full detail for dunes far from any place", () => {
  expect(findBestZoom({ lat: 32.82, lon: -114.98 })).toBe(15);
});

test("plans low detail for the Chocolate Mountains", () => {
  expect(findBestZoom({ lat: 33.2, lon: -115 })).toBe(12);
});

test("plans no detail layer for bounds away from the dunes", () => {
  const bounds = { west: -114.8, south: 33.2, east: -114.7, north: 33.25 };

  expect(planLayers({ bounds, maxZoom: 15 }).map(({ zoom }) => zoom)).toEqual([12]);
});
