import {
  formatBearing,
  formatDegreesMinutes,
  formatDistance,
  formatDuration,
  formatLength,
  formatSpeed,
  formatTemperature,
  joinQuantity,
} from "../../src/units";

test.each([
  [0, "imperial", "0 ft"],
  [304.4, "imperial", "999 ft"],
  [304.7, "imperial", "0.2 mi"],
  [2000, "imperial", "1.2 mi"],
  [160_900, "imperial", "100 mi"],
  [999.4, "metric", "999 m"],
  [999.6, "metric", "1.0 km"],
  [2_500_000, "metric", "2,500 km"],
])("formats %d m in %s units as %s", (distanceM, units, expectedText) => {
  expect(joinQuantity(formatDistance(distanceM, units))).toBe(expectedText);
});

test("keeps a length in feet above 1,000", () => {
  expect(joinQuantity(formatLength(652.3, "imperial"))).toBe("2,140 ft");
});

test.each([
  ["imperial", "22 mph"],
  ["metric", "36 km/h"],
])("formats 10 m/s in %s units as %s", (units, expectedText) => {
  expect(joinQuantity(formatSpeed(10, units))).toBe(expectedText);
});

test("formats a temperature just below freezing without a negative zero", () => {
  expect(joinQuantity(formatTemperature(31.5, "metric"))).toBe("0°C");
});

test("formats a bearing of 359.6° as 0°", () => {
  expect(formatBearing(359.6)).toBe("0° N");
});

test("carries rounded minutes into the degrees", () => {
  expect(formatDegreesMinutes({ lat: 32.9999999, lon: -115.07 })).toEqual({
    lat: "N 33° 00.000'",
    lon: "W 115° 04.200'",
  });
});

test.each([
  [59.9, "0:59"],
  [712, "11:52"],
  [4360, "1:12:40"],
])("formats %d s as %s", (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
