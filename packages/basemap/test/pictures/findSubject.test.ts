import { findSubject } from "../../src/pictures/findSubject";
import { buildDune, buildTerrain, ORIGIN } from "./fixtures";

const getEastDuneHeightM = buildDune({ eastM: 900, northM: 0 });
const getWestDuneHeightM = buildDune({ eastM: -2000, northM: 0 });

test("selects the nearer of two equal dunes", () => {
  const terrain = buildTerrain((point) => getEastDuneHeightM(point) + getWestDuneHeightM(point));

  expect(findSubject(terrain, ORIGIN, 5000).bearingDeg).toBeCloseTo(90, -1);
});

test("selects a large dune over a nearer small one", () => {
  const terrain = buildTerrain(
    (point) => 0.1 * getEastDuneHeightM(point) + getWestDuneHeightM(point),
  );

  expect(findSubject(terrain, ORIGIN, 5000).bearingDeg).toBeCloseTo(270, -1);
});
