import { AREA_BOUNDS } from "@slipface/catalog";
import { basemapMetadataSchema } from "@slipface/shared/basemap";
import { statSync } from "node:fs";
import path from "node:path";
import { listTiles } from "../src/grid/tileGrid";
import metadata from "../tiles/default/metadata.json";

const DIRECTORY = path.join(__dirname, "../tiles/default");

test("describes itself as relief of the whole area", () => {
  expect(basemapMetadataSchema.parse(metadata)).toMatchObject({
    kind: "relief",
    bounds: AREA_BOUNDS,
    maxZoom: 14,
  });
});

test("credits every source", () => {
  expect(metadata.sources.filter(({ credit }) => !credit)).toEqual([]);
});

test("holds the full pyramid in at most 25 MB", () => {
  const sizesBytes = listTiles(AREA_BOUNDS, 14).map(
    ({ zoom, column, row }) => statSync(path.join(DIRECTORY, `${zoom}/${column}/${row}.jpg`)).size,
  );

  expect(sizesBytes.reduce((sum, sizeBytes) => sum + sizeBytes)).toBeLessThanOrEqual(25e6);
});
