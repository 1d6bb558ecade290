import { sortPlacesByDistance, sortByName } from "../src";
import { DURING_RELOCATION_MS, getPlace, listNames } from "./fixtures";

test("sortByName orders numbers by value", () => {
  const places = ["wash-10", "wash-2", "gecko-campground"].map(getPlace);

  expect(listNames(sortByName(places))).toEqual(["Gecko Campground", "Wash 2", "Wash 10"]);
});

test("sortPlacesByDistance puts the nearest place first", () => {
  const places = ["china-wall", "oldsmobile-hill", "lizard-hill"].map(getPlace);

  const sortedPlaces = sortPlacesByDistance(places, getPlace("glamis"), DURING_RELOCATION_MS);

  expect(listNames(sortedPlaces)).toEqual(["Oldsmobile Hill", "Lizard Hill", "China Wall"]);
});
