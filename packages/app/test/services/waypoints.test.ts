import { offsetPosition } from "@slipface/shared/geo";
import { filterWaypoints, sortWaypoints } from "../../src/services/waypoints/waypointQueries";
import {
  createWaypoint,
  getDefaultWaypointFields,
} from "../../src/services/waypoints/waypointService";
import { OPEN_DUNES } from "../support/positions";
import { createTestPhone } from "../support/testPhone";

const WAYPOINTS = [
  { name: "Waypoint 10", note: "", ...offsetPosition(OPEN_DUNES, 200, 0) },
  { name: "Piñata’s bowl", note: "Lost a flag 🚩", ...offsetPosition(OPEN_DUNES, 300, 0) },
  { name: "Waypoint 2", note: "", ...offsetPosition(OPEN_DUNES, 100, 0) },
];

function listNames(waypoints) {
  return waypoints.map(({ name }) => name);
}

describe("sortWaypoints", () => {
  test.each([
    ["newest", ["Waypoint 10", "Piñata’s bowl", "Waypoint 2"]],
    ["nearest", ["Waypoint 2", "Waypoint 10", "Piñata’s bowl"]],
    ["name", ["Piñata’s bowl", "Waypoint 2", "Waypoint 10"]],
  ])("sorts by %s", (order, expectedNames) => {
    expect(listNames(sortWaypoints(WAYPOINTS, order, OPEN_DUNES))).toEqual(expectedNames);
  });

  test("sorts by name when nearest has no origin", () => {
    expect(sortWaypoints(WAYPOINTS, "nearest", null)[0].name).toBe("Piñata’s bowl");
  });
});

describe("filterWaypoints", () => {
  test.each([
    ["PINATAS", "Piñata’s bowl"],
    ["flag bowl", "Piñata’s bowl"],
    ["🚩", "Piñata’s bowl"],
    ["waypoint2", "Waypoint 2"],
  ])("%j matches only %s", (query, expectedName) => {
    expect(listNames(filterWaypoints(WAYPOINTS, query))).toEqual([expectedName]);
  });
});

describe("getDefaultWaypointFields", () => {
  test("skips a number that is in use", async () => {
    const { services } = await createTestPhone();
    createWaypoint(services, OPEN_DUNES, { name: "Waypoint 2", note: "", color: "red" });

    expect(getDefaultWaypointFields(services).name).toBe("Waypoint 3");
  });

  test("ignores a blank suggestedName", async () => {
    const { services } = await createTestPhone();

    expect(getDefaultWaypointFields(services, " ").name).toBe("Waypoint 1");
  });

  test("keeps a suggestedName of 40 emoji", async () => {
    const { services } = await createTestPhone();
    const name = "🌵".repeat(40);

    expect(getDefaultWaypointFields(services, name)).toMatchObject({ name, note: "" });
  });
});
