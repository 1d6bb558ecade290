import { AREA_BOUNDS, PLACES, type Place } from "@slipface/catalog";
import path from "node:path";
import { planPictures } from "../../src/pictures/planPictures";

function planOutputPaths(overrides: Partial<Place>): string[] {
  const pictures = planPictures({ bounds: AREA_BOUNDS, pictures: "out" }, [
    { ...PLACES[0], ...overrides },
  ]);
  return pictures.map(({ outputPath }) => outputPath);
}

test("names a picture after photoAsset", () => {
  expect(planOutputPaths({ photoAsset: "camp.jpg" })).toEqual([path.join("out", "camp.jpg")]);
});

test("skips a place that has a photoCredit", () => {
  expect(planOutputPaths({ photoCredit: "A. Rider" })).toEqual([]);
});

test("skips a place outside bounds", () => {
  expect(planOutputPaths({ lat: 34 })).toEqual([]);
});

test("rejects a first-launch picture whose view is outside bounds", () => {
  const bounds = { ...AREA_BOUNDS, north: 32.8 };

  expect(() => planPictures({ bounds, pictures: false, firstLaunchPicture: "a.jpg" })).toThrow(
    "--first-launch-picture a.jpg: expected --bounds that contain 32.975, -115.125",
  );
});
