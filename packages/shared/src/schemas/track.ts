import { z } from "zod";
import type { LatLon } from "../geo";

export const MAX_TRACK_NAME_LENGTH = 80;
export const TRACK_SOURCES = ["phone", "watch", "imported"] as const;

export const trackNameSchema = z.string().trim().min(1).max(MAX_TRACK_NAME_LENGTH);

export type TrackSource = (typeof TRACK_SOURCES)[number];

export interface TrackPoint extends LatLon {
  /** Epoch milliseconds; null only in an imported file without times. */
  t: number | null;
  altM: number | null;
  speedMps: number | null;
  /** Null only in an imported file without accuracies. */
  accuracyM: number | null;
  /** Increments at each pause. No statistic counts across segments. */
  segmentIndex: number;
}

export interface TrackStatistics {
  distanceM: number;
  movingTimeS: number;
  topSpeedMps: number;
  climbM: number;
}

/** A track without its points. A field is null when an imported file lacks the data for it. */
export interface TrackSummary {
  id: string;
  name: string;
  source: TrackSource;
  startedAt: string | null;
  endedAt: string | null;
  distanceM: number;
  movingTimeS: number | null;
  topSpeedMps: number | null;
  climbM: number | null;
}

export interface Track extends TrackSummary {
  points: TrackPoint[];
}
