import { isInsideBounds } from "@slipface/shared/geo";
import { AREA_BOUNDS, ESSENTIAL_PLACES, findPlace, isPositionApproximate, PLACES } from "../src";
import { findDuplicates, getPlace, listNames } from "./fixtures";
import { placeSchema } from "./schemas";

function splitSentences(text: string): string[] {
  return text.split(/(?<=[.!?]) (?=[A-Z])/);
}

describe("records", () => {
  test("match the schema, which requires a source for each", () => {
    expect(placeSchema.array().safeParse(PLACES).error).toBeUndefined();
  });

  test.each(["id", "name"] as const)("have a unique %s", (field) => {
    expect(findDuplicates(PLACES.map((place) => place[field]))).toEqual([]);
  });

  test.each([
    ["camp", 37],
    ["poi", 36],
    ["vendor", 1],
    ["food", 1],
    ["ranger", 2],
  ])("of category %s number %i", (category, expectedCount) => {
    expect(PLACES.filter((place) => place.category === category)).toHaveLength(expectedCount);
  });

  test("lie inside the area's bounds", () => {
    expect(PLACES.filter((place) => !isInsideBounds(place, AREA_BOUNDS))).toEqual([]);
  });

  test("relocate only to a place that exists", () => {
    expect(PLACES.filter(({ relocation }) => relocation && !findPlace(relocation.placeId))).toEqual(
      [],
    );
  });
});

describe("essentials", () => {
  test("are six places in set order", () => {
    expect(listNames(ESSENTIAL_PLACES)).toEqual([
      "Oldsmobile Hill",
      "Competition Hill",
      "Osborne Overlook",
      "China Wall",
      "Glamis Beach Store",
      "Old Plank Road",
    ]);
  });

  test("are the only places with an essentialOrder", () => {
    expect(PLACES.filter((place) => place.essential !== (place.essentialOrder !== null))).toEqual(
      [],
    );
  });
});

describe("estimates", () => {
  test("cover only eight washes, the store and Vendor Row, each with its accuracy", () => {
    const accuracyEntries = PLACES.filter((place) => place.positionConfidence === "estimated").map(
      (place) => [place.id, place.positionAccuracyM],
    );

    expect(Object.fromEntries(accuracyEntries)).toEqual({
      "wash-2": 600,
      "wash-3": 600,
      "wash-5": 600,
      "wash-6": 600,
      "wash-7": 600,
      "wash-8": 600,
      "wash-9": 600,
      "wash-10": 600,
      "vendor-row": 600,
      "glamis-beach-store": 200,
    });
  });

  test.each([2, 3, 5, 6, 7, 8, 9, 10])("put Wash %i between its neighbors", (washNumber) => {
    const { lon } = getPlace(`wash-${washNumber}`);

    expect(lon).toBeGreaterThan(getPlace(`wash-${washNumber - 1}`).lon);
    expect(lon).toBeLessThan(getPlace(`wash-${washNumber + 1}`).lon);
  });

  test("and low-confidence positions have a positionNote", () => {
    expect(PLACES.filter((place) => isPositionApproximate(place) && !place.positionNote)).toEqual(
      [],
    );
  });
});

describe("stories", () => {
  test("have two to four sentences", () => {
    const invalidPlaces = PLACES.filter(
      (place) => ![2, 3, 4].includes(splitSentences(place.story).length),
    );

    expect(invalidPlaces).toEqual([]);
  });

  test("share no sentence, even with different figures", () => {
    const sentences = PLACES.flatMap((place) => splitSentences(place.story.replace(/\d/g, "")));

    expect(findDuplicates(sentences)).toEqual([]);
  });

  test("and notices use only the unit symbols that convertMeasurements translates", () => {
    expect(JSON.stringify(PLACES)).not.toMatch(/\b(miles?|feet|yards|acres)\b|\d (m|km)\b|\d-foot/);
  });
});
