import { AREA_BOUNDS } from "@slipface/catalog";
import { countTiles } from "../src/grid/tileGrid";
import { SILENT_PROGRESS } from "../src/progress";
import type { Pyramid } from "../src/terrain/pyramid";
import { writeTiles, type TileSummary } from "../src/tiles/writeTiles";

const MAX_ZOOM = 11;

/** Writes an aerial pyramid through fake tasks whose tiles total `computeSizeMb(quality)`. */
function writeFakeTiles(computeSizeMb: (quality: number) => number): Promise<TileSummary> {
  function computeTileSizeBytes({ quality = 0 }): number {
    return (computeSizeMb(quality) * 1e6) / countTiles(AREA_BOUNDS, MAX_ZOOM);
  }
  return writeTiles({
    bounds: AREA_BOUNDS,
    maxZoom: MAX_ZOOM,
    pyramids: [{ kind: "photograph" } as Pyramid],
    outputDirectory: "unused",
    progress: SILENT_PROGRESS,
    tasks: {
      measureTile: async ({ encodings }) => encodings.map(computeTileSizeBytes),
      writeTile: async ({ encoding }) => computeTileSizeBytes(encoding),
    },
  });
}

test("selects the best JPEG quality that fits in 60 MB", async () => {
  const { sizeMb } = await writeFakeTiles((quality) => 0.8 * quality);

  expect(sizeMb).toBeCloseTo(0.8 * 70);
});

test("exceeds 60 MB instead of going below quality 50", async () => {
  const { sizeMb } = await writeFakeTiles((quality) => 2 * quality);

  expect(sizeMb).toBeCloseTo(2 * 50);
});

test("fails above 150 MB", async () => {
  await expect(writeFakeTiles(() => 151)).rejects.toThrow("151.0 MB, above the limit of 150 MB");
});
