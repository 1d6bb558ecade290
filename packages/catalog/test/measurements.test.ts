import { convertMeasurements, PLACES } from "../src";

test.each([
  ["The face rises about 200 ft.", "The face rises about 61 m."],
  ["1,200 ft", "370 m"],
  ["0.2 mi west and 18 mi south", "0.3 km west and 29 km south"],
  ["up to 79 mph", "up to 127 km/h"],
  ["In 1926, 3,200 miners", "In 1926, 3,200 miners"],
])("converts %j to %j in metric units", (text, expectedText) => {
  expect(convertMeasurements(text, "metric")).toBe(expectedText);
});

test("leaves the text unchanged in imperial units", () => {
  expect(convertMeasurements("200 ft in 0.2 mi", "imperial")).toBe("200 ft in 0.2 mi");
});

test("leaves no imperial unit in the catalog's text", () => {
  expect(convertMeasurements(JSON.stringify(PLACES), "metric")).not.toMatch(/\b(ft|mi|mph)\b/);
});
