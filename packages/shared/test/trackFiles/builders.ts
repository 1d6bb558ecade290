import type { TrackPoint } from "../../src/schemas";
import {
  parseTrackFile,
  serializeGpx,
  type FileTrack,
  type FileWaypoint,
  type GpxContent,
  type ParseTrackFileOptions,
} from "../../src/trackFiles";

export const START_TIME_MS = Date.parse("2027-01-09T16:00:00Z");

export function parseText(text: string, options?: ParseTrackFileOptions) {
  return parseTrackFile(new TextEncoder().encode(text), options);
}

export function exportText({ waypoints = [], tracks = [] }: Partial<GpxContent>) {
  return [...serializeGpx({ waypoints, tracks })].join("");
}

export function exportAndParse(content: Partial<GpxContent>) {
  return parseText(exportText(content));
}

export function buildGpx(body: string) {
  return `<?xml version="1.0"?>\n<gpx version="1.1">\n${body}\n</gpx>`;
}

export function buildTrackGpx(pointElements: string) {
  return buildGpx(`<trk><trkseg>${pointElements}</trkseg></trk>`);
}

export function buildPointElement(children = "") {
  return `<trkpt lat="32.9" lon="-115.1">${children}</trkpt>`;
}

export function buildWaypointGpx(children: string) {
  return buildGpx(`<wpt lat="32.9" lon="-115.1">${children}</wpt>`);
}

export function buildKml(body: string) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

export function buildPoint(overrides: Partial<TrackPoint> = {}): TrackPoint {
  return {
    lat: 32.9,
    lon: -115.1,
    t: null,
    altM: null,
    speedMps: null,
    accuracyM: null,
    segmentIndex: 0,
    ...overrides,
  };
}

export function buildTrack(overrides: Partial<FileTrack> = {}): FileTrack {
  return { name: "Bowl run", points: [buildPoint()], measurements: null, ...overrides };
}

export function buildWaypoint(overrides: Partial<FileWaypoint> = {}): FileWaypoint {
  return {
    lat: 32.9,
    lon: -115.1,
    name: "Lunch",
    note: "",
    color: "red",
    createdAt: null,
    ...overrides,
  };
}
