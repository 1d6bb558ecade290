import { z } from "zod";
import type { LatLon } from "../geo";

export const MAX_WAYPOINT_NAME_LENGTH = 40;
export const MAX_WAYPOINT_NOTE_LENGTH = 500;

/** Purple is absent: on the map it means a closed area and nothing else. */
export const WAYPOINT_COLORS = [
  "red",
  "orange",
  "yellow",
  "green",
  "teal",
  "blue",
  "pink",
  "black",
] as const;

export type WaypointColor = (typeof WAYPOINT_COLORS)[number];

export const DEFAULT_WAYPOINT_COLOR: WaypointColor = "orange";

/** The fields that a rider edits. */
export const waypointFieldsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_WAYPOINT_NAME_LENGTH),
  note: z.string().trim().max(MAX_WAYPOINT_NOTE_LENGTH),
  color: z.enum(WAYPOINT_COLORS),
});

export type WaypointFields = z.infer<typeof waypointFieldsSchema>;

export interface Waypoint extends WaypointFields, LatLon {
  id: string;
  createdAt: string;
  updatedAt: string;
}
