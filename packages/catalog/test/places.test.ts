import { findPlace, getPlacePosition, isPositionApproximate } from "../src";
import {
  AFTER_RELOCATION_MS,
  BEFORE_RELOCATION_MS,
  DURING_RELOCATION_MS,
  getPlace,
} from "./fixtures";

test("findPlace returns undefined for an unknown id", () => {
  expect(findPlace("constructor")).toBeUndefined();
});

test.each([
  ["an estimated", "wash-6", true],
  ["a low-confidence", "the-wall", true],
  ["a medium-confidence", "oldsmobile-hill", false],
  ["a high-confidence", "gecko-campground", false],
])("isPositionApproximate for %s position (%s) is %s", (_description, id, expectedResult) => {
  expect(isPositionApproximate(getPlace(id))).toBe(expectedResult);
});

test.each([
  ["before", "cahuilla-ranger-station", BEFORE_RELOCATION_MS],
  ["during", "cement-flats", DURING_RELOCATION_MS],
  ["after", "cahuilla-ranger-station", AFTER_RELOCATION_MS],
])("%s its relocation, Cahuilla has the position of %s", (_period, expectedId, nowMs) => {
  const { lat, lon } = getPlace(expectedId);

  expect(getPlacePosition(getPlace("cahuilla-ranger-station"), nowMs)).toEqual({ lat, lon });
});
