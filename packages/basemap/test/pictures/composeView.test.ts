import { composeView } from "../../src/pictures/composeView";
import { buildDune, buildTerrain, ORIGIN } from "./fixtures";

const getHeightM = buildDune({ eastM: -500, northM: 0 });
const closeUpView = composeView(buildTerrain(getHeightM), ORIGIN, "camp");

test("faces the dune to within 30 degrees", () => {
  expect(Math.abs(closeUpView.camera.headingDeg - 270)).toBeLessThanOrEqual(30);
});

test("lights the east face of a near dune with the morning sun", () => {
  expect(closeUpView.sunAzimuthDeg).toBeLessThan(180);
});

test("shows a place on a coarse grid from high above, with a marker", () => {
  const view = composeView(buildTerrain(getHeightM, { resolutionM: 48 }), ORIGIN, "camp");

  expect(view.camera.heightM).toBeGreaterThan(3 * closeUpView.camera.heightM);
  expect(view.hasMarker).toBe(true);
});
