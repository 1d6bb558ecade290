import { resolveTileUrlTemplate } from "../src";

const ASSET_TEMPLATE = "file:///android_asset/{z}/{x}/{y}.jpg";

test("a bundled page reads the bundled tiles", () => {
  expect(resolveTileUrlTemplate(ASSET_TEMPLATE, "file:")).toBe(ASSET_TEMPLATE);
});

test("a page served by Metro reads tiles from its own origin", () => {
  expect(resolveTileUrlTemplate(ASSET_TEMPLATE, "http:")).toBe("/tiles/{z}/{x}/{y}.jpg");
});
