import { searchPlaces } from "../src";
import { listNames } from "./fixtures";

test.each([
  ["olds", "Oldsmobile Hill"],
  ["comp", "Competition Hill"],
  ["wash6", "Wash 6"],
  ["Wash #6", "Wash 6"],
  ["wash 1", "Wash 1"],
  ["  CHINA   wall ", "China Wall"],
  ["Obregón", "Obregon"],
  ["fillers", "Filler's Hole"],
  ["gray’s well", "Grays Well"],
  ["dune buggy", "Dunebuggy Flats"],
  ["garbage", "Palo Verde Flats"],
  ["glamis store", "Glamis Beach Store"],
  ["gordons well", "Gordons Well"],
])("the best match for %j is %s", (query, expectedName) => {
  expect(searchPlaces(query)[0]?.name).toBe(expectedName);
});

test("matches places of every category", () => {
  expect(listNames(searchPlaces("buttercup"))).toEqual([
    "Buttercup Campground",
    "Buttercup Ranger Station",
  ]);
});

test.each(["", "   ", ".*", "zzz"])("%j matches nothing", (query) => {
  expect(searchPlaces(query)).toEqual([]);
});
