import type { ClosureArea, HazardLine } from "@slipface/shared/closures";
import closureRecords from "../data/closures.json";
import roadRecords from "../data/roads.json";
import type { Road } from "./types";

const HAZARD_ROAD_IDS = ["railway", "highway-78", "interstate-8"];

// The tests validate both files against a schema, so the app does not pay for that at start-up.
export const CLOSURES: readonly ClosureArea[] = closureRecords.map((record) => ({
  ...record,
  kind: record.kind as ClosureArea["kind"],
  polygon: record.polygon as [number, number][][],
}));

export const ROADS: readonly Road[] = roadRecords.map((record) => ({
  ...record,
  kind: record.kind as Road["kind"],
  paths: record.paths as [number, number][][],
}));

export const HAZARD_LINES: readonly HazardLine[] = ROADS.filter((road) =>
  HAZARD_ROAD_IDS.includes(road.id),
);
