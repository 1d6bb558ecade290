import type { LatLon } from "../geo";
import type { TrackPoint, TrackSummary, WaypointColor } from "../schemas";

/** The fields of a TrackSummary that are measured, not chosen by the rider. */
export type TrackMeasurements = Omit<TrackSummary, "id" | "name" | "source">;

export interface FileWaypoint extends LatLon {
  name: string | null;
  note: string;
  color: WaypointColor;
  createdAt: string | null;
}

/** A track or a route, with at least one point. A route's points have no times. */
export interface FileTrack {
  name: string | null;
  points: TrackPoint[];
  /** Present only in Slipface's own export: the recorder also measures fixes that it does not store. */
  measurements: TrackMeasurements | null;
}

export interface TrackFile {
  waypoints: FileWaypoint[];
  tracks: FileTrack[];
  /** Track points and waypoints without a valid position. */
  skippedPointCount: number;
  /** KML polygons, which are neither tracks nor waypoints. */
  skippedPolygonCount: number;
  truncatedNameCount: number;
  truncatedNoteCount: number;
}
