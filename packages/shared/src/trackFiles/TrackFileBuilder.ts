import type { LatLon } from "../geo";
import {
  DEFAULT_WAYPOINT_COLOR,
  MAX_TRACK_NAME_LENGTH,
  MAX_WAYPOINT_NAME_LENGTH,
  MAX_WAYPOINT_NOTE_LENGTH,
  truncateText,
  type TrackPoint,
  type WaypointColor,
} from "../schemas";
import type { TrackFile, TrackMeasurements } from "./types";

/** A waypoint as the file gives it. `position` is null when it is invalid. */
export interface RawWaypoint {
  position: LatLon | null;
  name: string;
  note: string;
  color: WaypointColor | null;
  createdAt: string | null;
}

/** A segment's points as the file gives them, with null for each invalid one. */
export type RawSegment = (TrackPoint | null)[];

export interface RawTrack {
  name: string;
  segments: RawSegment[];
  measurements: TrackMeasurements | null;
}

/** Shortens a `text` that exceeds `maxLength` to that length, ellipsis included. */
function ellipsizeText(text: string, maxLength: number): string {
  if (truncateText(text, maxLength) === text) return text;
  return `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

/** Applies the rules that GPX and KML share, and counts what they change. */
export class TrackFileBuilder {
  readonly file: TrackFile = {
    waypoints: [],
    tracks: [],
    skippedPointCount: 0,
    skippedPolygonCount: 0,
    truncatedNameCount: 0,
    truncatedNoteCount: 0,
  };
  hasNetworkLink = false;

  addWaypoint({ position, name, note, color, createdAt }: RawWaypoint): void {
    if (position === null) {
      this.file.skippedPointCount += 1;
      return;
    }
    this.file.waypoints.push({
      lat: position.lat,
      lon: position.lon,
      name: this.normalizeName(name, MAX_WAYPOINT_NAME_LENGTH),
      note: this.normalizeNote(note),
      color: color ?? DEFAULT_WAYPOINT_COLOR,
      createdAt,
    });
  }

  addTrack({ name, segments, measurements }: RawTrack): void {
    const points: TrackPoint[] = [];
    for (const segment of segments) {
      const segmentIndex = (points.at(-1)?.segmentIndex ?? -1) + 1;
      for (const point of segment) {
        if (point === null) {
          this.file.skippedPointCount += 1;
        } else {
          point.segmentIndex = segmentIndex;
          points.push(point);
        }
      }
    }
    if (points.length === 0) return;
    this.file.tracks.push({
      name: this.normalizeName(name, MAX_TRACK_NAME_LENGTH),
      points,
      measurements,
    });
  }

  private normalizeName(rawName: string, maxLength: number): string | null {
    const lines = rawName
      .trim()
      .normalize()
      .split(/[\r\n]\s*/);
    const name = lines.map((line) => line.trimEnd()).join(" ");
    if (name === "") return null;
    const validName = ellipsizeText(name, maxLength);
    if (validName !== name) this.file.truncatedNameCount += 1;
    return validName;
  }

  private normalizeNote(rawNote: string): string {
    const note = rawNote.trim().normalize().replace(/\r\n?/g, "\n");
    const validNote = ellipsizeText(note, MAX_WAYPOINT_NOTE_LENGTH);
    if (validNote !== note) this.file.truncatedNoteCount += 1;
    return validNote;
  }
}
