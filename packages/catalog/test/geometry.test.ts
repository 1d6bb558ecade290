import type { LatLon } from "@slipface/shared/geo";
import { booleanPointInPolygon, kinks, lineString, pointToLineDistance, polygon } from "@turf/turf";
import closureRecords from "../data/closures.json";
import roadRecords from "../data/roads.json";
import { CLOSURES, HAZARD_LINES, PLACES, ROADS, type Place } from "../src";
import { findDuplicates, listNames } from "./fixtures";
import { closureSchema, roadSchema } from "./schemas";

function findContainingClosureId({ lat, lon }: LatLon): string | undefined {
  return closureRecords.find((closure) =>
    booleanPointInPolygon([lon, lat], polygon(closure.polygon)),
  )?.id;
}

function findPlacesNearPath(path: number[][], maxDistanceM: number): Place[] {
  return PLACES.filter(
    ({ lat, lon }) =>
      pointToLineDistance([lon, lat], lineString(path), { units: "meters" }) <= maxDistanceM,
  );
}

describe("closures", () => {
  test("match the schema", () => {
    expect(closureSchema.array().safeParse(CLOSURES).error).toBeUndefined();
  });

  test("have unique ids", () => {
    expect(findDuplicates(CLOSURES.map((closure) => closure.id))).toEqual([]);
  });

  test("have closed rings that do not cross themselves", () => {
    const invalidClosures = closureRecords.filter(
      (closure) => kinks(polygon(closure.polygon)).features.length > 0,
    );

    expect(listNames(invalidClosures)).toEqual([]);
  });

  test.each([
    ["north-algodones-dunes-wilderness", { lat: 33.01, lon: -115.15 }],
    ["chocolate-mountains-aerial-gunnery-range", { lat: 33.15, lon: -115.1 }],
    ["mexico", { lat: 32.69, lon: -114.9 }],
  ])("%s contains %j", (expectedId, position) => {
    expect(findContainingClosureId(position)).toBe(expectedId);
  });
});

describe("roads", () => {
  test("match the schema", () => {
    expect(roadSchema.array().safeParse(ROADS).error).toBeUndefined();
  });

  test("have unique ids", () => {
    expect(findDuplicates(ROADS.map((road) => road.id))).toEqual([]);
  });

  test("that are hazard lines are the railway, Highway 78 and Interstate 8", () => {
    expect(listNames(HAZARD_LINES)).toEqual([
      "Union Pacific Railroad",
      "Highway 78",
      "Interstate 8",
    ]);
  });
});

describe("places", () => {
  test("have a closureId exactly when they are inside that closure", () => {
    expect(PLACES.filter((place) => place.closureId !== findContainingClosureId(place))).toEqual(
      [],
    );
  });

  test("within 500 m of the railway carry a notice about it", () => {
    const railwayPath = roadRecords.find((road) => road.id === "railway")?.paths[0] ?? [];

    const nearbyPlaces = findPlacesNearPath(railwayPath, 500);

    expect(nearbyPlaces.filter((place) => !place.notice?.includes("railroad"))).toEqual([]);
  });

  test("within 3 km of the border carry a notice about it", () => {
    const borderRing = closureRecords.find((closure) => closure.id === "mexico")?.polygon[0] ?? [];

    const nearbyPlaces = findPlacesNearPath(borderRing, 3000);

    expect(nearbyPlaces.filter((place) => !place.notice?.includes("border"))).toEqual([]);
  });
});
