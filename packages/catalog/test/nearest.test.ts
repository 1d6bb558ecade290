import { findNearestLandmark, findNearestPlaces, findNearestRangerStation } from "../src";
import { DURING_RELOCATION_MS, getPlace, listNames } from "./fixtures";

test("findNearestPlaces returns placeCount places, nearest first", () => {
  const places = findNearestPlaces(getPlace("china-wall"), DURING_RELOCATION_MS, 3);

  expect(listNames(places)).toEqual(["China Wall", "The Wall", "Lizard Hill"]);
});

test("findNearestLandmark skips a place with an approximate position", () => {
  expect(findNearestLandmark(getPlace("the-wall"), DURING_RELOCATION_MS).id).toBe("china-wall");
});

test("findNearestLandmark skips a position that represents a large area", () => {
  expect(findNearestLandmark(getPlace("the-washes"), DURING_RELOCATION_MS).id).toBe("glamis-flats");
});

test("findNearestLandmark names the temporary site instead of the relocated place", () => {
  const origin = getPlace("cahuilla-ranger-station");

  expect(findNearestLandmark(origin, DURING_RELOCATION_MS).id).toBe("cement-flats");
});

test.each([
  ["oldsmobile-hill", "cahuilla-ranger-station"],
  ["ogilby-camp", "buttercup-ranger-station"],
])("the ranger station nearest to %s is %s", (originId, expectedId) => {
  expect(findNearestRangerStation(getPlace(originId), DURING_RELOCATION_MS).id).toBe(expectedId);
});
