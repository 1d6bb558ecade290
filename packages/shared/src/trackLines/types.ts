import type { LatLon } from "../geo";
import type { TrackPoint } from "../schemas";

/** The fields of a track point that decide how it is drawn. */
export type LinePoint = Pick<TrackPoint, "lat" | "lon" | "t" | "segmentIndex">;

export interface TrackLine<Position extends LatLon = LatLon> {
  /** "gap" is the straight line across a pause or a signal gap, which nobody is known to have ridden. */
  kind: "ridden" | "gap";
  positions: Position[];
}
