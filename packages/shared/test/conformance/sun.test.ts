import { readFileSync } from "node:fs";
import { computeSunTimes, estimateUvIndex } from "../../src/sun";
import { DUNES } from "../weather/builders";
import { getReferencePath } from "./referenceData";

const SUNSET_TOLERANCE_MS = 90_000;

// Computed with PyEphem 4.1.4.
const expectedValues: { sunset: { local: string }[]; uv: { local: string; uv_300du: number }[] } =
  JSON.parse(readFileSync(getReferencePath("nws/sun-uv-expected.json"), "utf8"));

test.each(expectedValues.sunset)("computes the sunset at $local within 90 s", ({ local }) => {
  const expectedSunsetMs = Date.parse(local);

  const { sunsetMs } = computeSunTimes(expectedSunsetMs, DUNES);

  expect(Math.abs(sunsetMs - expectedSunsetMs)).toBeLessThan(SUNSET_TOLERANCE_MS);
});

test.each(expectedValues.uv)(
  "estimates the UV index at $local within 0.05",
  ({ local, uv_300du }) => {
    expect(estimateUvIndex(Date.parse(local), DUNES)).toBeCloseTo(uv_300du, 1);
  },
);
