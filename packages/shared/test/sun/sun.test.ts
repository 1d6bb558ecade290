import {
  computeSunTimes,
  countDaysBetween,
  estimateUvIndex,
  getLocalTime,
  getUvCategory,
  isSunUp,
} from "../../src/sun";
import { DUNES } from "../weather/builders";

// Expected sunset times and zenith angles are from PyEphem 4.1.4.
const SUNSET_TOLERANCE_MS = 90_000;

test.each([
  ["2027-01-15T00:00:00-08:00", "2027-01-15T16:56:26-08:00"],
  ["2027-01-15T23:59:00-08:00", "2027-01-15T16:56:26-08:00"],
  ["2027-03-14T00:30:00-08:00", "2027-03-14T18:47:24-07:00"],
  ["2027-06-21T00:05:00-07:00", "2027-06-21T19:52:02-07:00"],
])("at %s returns the sunset of the same local date", (now, expectedSunset) => {
  const { sunsetMs } = computeSunTimes(Date.parse(now), DUNES);

  expect(Math.abs(sunsetMs - Date.parse(expectedSunset))).toBeLessThan(SUNSET_TOLERANCE_MS);
});

test("throws for a latitude in polar night", () => {
  expect(() => computeSunTimes(Date.parse("2027-01-01"), { ...DUNES, lat: 85 })).toThrow("lat 85");
});

test("estimates the UV index at solar noon in July", () => {
  expect(estimateUvIndex(Date.parse("2027-07-15T12:46:18-07:00"), DUNES)).toBeCloseTo(11.9, 1);
});

test("estimates a UV index of 0 at night", () => {
  expect(estimateUvIndex(Date.parse("2027-07-15T21:00:00-07:00"), DUNES)).toBe(0);
});

test("reports the sun as up before sunset and down after it", () => {
  expect(isSunUp(Date.parse("2027-01-15T16:45:00-08:00"), DUNES)).toBe(true);
  expect(isSunUp(Date.parse("2027-01-15T17:05:00-08:00"), DUNES)).toBe(false);
});

test.each([
  [2.4, "low"],
  [2.5, "moderate"],
  [6, "high"],
  [10.4, "veryHigh"],
  [11, "extreme"],
])("classifies UV index %d as %s", (uvIndex, expectedCategory) => {
  expect(getUvCategory(uvIndex)).toBe(expectedCategory);
});

test("returns hour 0 just after local midnight", () => {
  expect(getLocalTime(Date.parse("2027-01-16T08:05:00Z"), DUNES.timeZone)).toEqual({
    date: "2027-01-16",
    hour: 0,
  });
});

test("counts calendar days across a year boundary", () => {
  expect(countDaysBetween("2026-12-31", "2027-01-02")).toBe(2);
});
