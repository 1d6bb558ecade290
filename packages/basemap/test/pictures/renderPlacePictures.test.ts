import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { AREA_BOUNDS } from "@slipface/catalog";
import { renderPlacePictures, type PicturedPlace } from "../../src/pictures/renderPlacePictures";
import { buildTerrain, ORIGIN } from "./fixtures";

const RENDER_TIMEOUT_MS = 60_000;
let outputDirectory: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), "slipface-pictures-"));
});

afterEach(() => rm(outputDirectory, { recursive: true }));

function renderPlace(overrides: Partial<PicturedPlace> = {}): Promise<string[]> {
  return renderPlacePictures({
    terrain: buildTerrain(),
    bounds: AREA_BOUNDS,
    outputDirectory,
    places: [{ id: "camp", photoAsset: "camp.jpg", ...ORIGIN, ...overrides }],
    format: { width: 40, height: 30, maxByteCount: 10_000 },
  });
}

test(
  "writes a picture named after photoAsset",
  async () => {
    await renderPlace();

    expect(await readdir(outputDirectory)).toEqual(["camp.jpg"]);
  },
  RENDER_TIMEOUT_MS,
);

test("keeps the file of a place that has a photoCredit", async () => {
  const photographPath = path.join(outputDirectory, "camp.jpg");
  await writeFile(photographPath, "photograph");

  await renderPlace({ photoCredit: "A. Rider" });

  expect(await readFile(photographPath, "utf8")).toBe("photograph");
});

test("skips a place outside bounds", async () => {
  expect(await renderPlace({ lat: 34 })).toEqual([]);
});
