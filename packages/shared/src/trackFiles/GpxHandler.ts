import type { TrackPoint } from "../schemas";
import { parseColor } from "./colors";
import type { ElementHandler, XmlAttributes } from "./readXml";
import type { RawSegment, RawTrack, RawWaypoint, TrackFileBuilder } from "./TrackFileBuilder";
import type { TrackMeasurements } from "./types";
import {
  parseIsoTime,
  parseNonNegativeNumber,
  parseNumber,
  parsePoint,
  parseTimeMs,
} from "./values";

// onX writes every field into <desc> as key=value lines.
const ONX_DESCRIPTION_PATTERN = /^name=.*[\r\n]+notes=([\s\S]*?)[\r\n]id=/;

function parseMeasurements(attributes: XmlAttributes): TrackMeasurements | null {
  const distanceM = parseNonNegativeNumber(attributes.distanceM);
  if (distanceM === null) return null;
  return {
    startedAt: parseIsoTime(attributes.startedAt),
    endedAt: parseIsoTime(attributes.endedAt),
    distanceM,
    movingTimeS: parseNonNegativeNumber(attributes.movingTimeS),
    topSpeedMps: parseNonNegativeNumber(attributes.topSpeedMps),
    climbM: parseNonNegativeNumber(attributes.climbM),
  };
}

function readPointField(point: TrackPoint, name: string, parentName: string, text: string): void {
  switch (name) {
    case "ele":
      if (parentName === "trkpt" || parentName === "rtept") point.altM = parseNumber(text);
      break;
    case "time":
      // A route point's time is when it was drawn, not when it was ridden.
      if (parentName === "trkpt") point.t = parseTimeMs(text);
      break;
    case "speed":
      point.speedMps = parseNonNegativeNumber(text);
      break;
    case "accuracy":
    case "hAcc":
      point.accuracyM = parseNonNegativeNumber(text);
      break;
  }
}

function readWaypointField(
  waypoint: RawWaypoint,
  name: string,
  parentName: string,
  text: string,
): void {
  if (name === "color") waypoint.color = parseColor(text) ?? waypoint.color;
  if (parentName !== "wpt") return;
  switch (name) {
    case "name":
      waypoint.name = text;
      break;
    case "desc":
      if (text.trim() !== "") waypoint.note = ONX_DESCRIPTION_PATTERN.exec(text)?.[1] ?? text;
      break;
    case "cmt":
      waypoint.note ||= text;
      break;
    case "sym":
      waypoint.color ??= parseColor(text);
      break;
    case "time":
      waypoint.createdAt = parseIsoTime(text);
      break;
  }
}

/** Reads the waypoints, routes and tracks of GPX 1.0 and 1.1. */
export class GpxHandler implements ElementHandler {
  private readonly builder: TrackFileBuilder;
  private waypoint: RawWaypoint | null = null;
  private track: RawTrack | null = null;
  private segment: RawSegment = [];
  private point: TrackPoint | null = null;

  constructor(builder: TrackFileBuilder) {
    this.builder = builder;
  }

  openElement(name: string, parentName: string, getAttributes: () => XmlAttributes): void {
    switch (name) {
      // Garmin's <rpt> holds the line between two route points.
      case "trkpt":
      case "rtept":
      case "rpt": {
        const { lat, lon } = getAttributes();
        this.point = parsePoint(lat, lon);
        this.segment.push(this.point);
        break;
      }
      case "trkseg":
        this.startSegment();
        break;
      case "trk":
      case "rte":
        if (parentName !== "gpx") break;
        this.track = { name: "", segments: [], measurements: null };
        this.startSegment();
        break;
      case "wpt": {
        if (parentName !== "gpx") break;
        const { lat, lon } = getAttributes();
        const position = parsePoint(lat, lon);
        this.waypoint = { position, name: "", note: "", color: null, createdAt: null };
        break;
      }
      case "measurements":
        if (this.track !== null) this.track.measurements = parseMeasurements(getAttributes());
        break;
    }
  }

  closeElement(name: string, parentName: string, text: string): void {
    if (name === "trkpt" || name === "rtept") this.point = null;
    else if (parentName === "gpx") this.finishFeature();
    else if (this.point !== null) readPointField(this.point, name, parentName, text);
    else if (this.waypoint !== null) readWaypointField(this.waypoint, name, parentName, text);
    else if (
      this.track !== null &&
      name === "name" &&
      (parentName === "trk" || parentName === "rte")
    ) {
      this.track.name = text;
    }
  }

  private startSegment(): void {
    this.segment = [];
    this.track?.segments.push(this.segment);
  }

  private finishFeature(): void {
    if (this.waypoint !== null) this.builder.addWaypoint(this.waypoint);
    if (this.track !== null) this.builder.addTrack(this.track);
    this.waypoint = null;
    this.track = null;
  }
}
