import sharp from "sharp";
import { renderPicture } from "../../src/pictures/renderPicture";
import type { View } from "../../src/pictures/types";
import { buildTerrain, buildView } from "./fixtures";

function renderJpeg(overrides: Partial<View>, maxByteCount = 10_000): Promise<Buffer> {
  const view = buildView({ cloudCover: 1, ...overrides });
  return renderPicture(buildTerrain(), view, { width: 40, height: 30, maxByteCount });
}

test("encodes a JPEG of the requested size", async () => {
  const metadata = await sharp(await renderJpeg({ hasMarker: true })).metadata();

  expect(metadata).toMatchObject({ format: "jpeg", width: 40, height: 30 });
});

test("gives the same bytes for the same seed", async () => {
  expect(await renderJpeg({ seed: "wash-2" })).toEqual(await renderJpeg({ seed: "wash-2" }));
});

test("gives different bytes for a different seed", async () => {
  expect(await renderJpeg({ seed: "wash-2" })).not.toEqual(await renderJpeg({ seed: "wash-3" }));
});

test("lowers the quality to fit maxByteCount", async () => {
  const maxByteCount = (await renderJpeg({})).length - 50;

  expect((await renderJpeg({}, maxByteCount)).length).toBeLessThanOrEqual(maxByteCount);
});

test("rejects a maxByteCount that no quality fits", async () => {
  await expect(renderJpeg({}, 10)).rejects.toThrow("exceeds maxByteCount 10");
});
