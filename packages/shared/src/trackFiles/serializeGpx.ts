import { escapeUTF8 } from "entities";
import type { TrackPoint, WaypointColor } from "../schemas";
import type { FileTrack, FileWaypoint, TrackMeasurements } from "./types";

export const GPX_MIME_TYPE = "application/gpx+xml";

const GPX_HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Slipface"
  xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"
  xmlns:slipface="urn:slipface:gpx:1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">
`;

/** Everything outside XML 1.0's Char production, which no escape can represent. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Garmin units have flags in these three colors only. */
const GARMIN_SYMBOLS: Partial<Record<WaypointColor, string>> = {
  red: "Flag, Red",
  green: "Flag, Green",
  blue: "Flag, Blue",
};

export interface GpxContent {
  waypoints: Iterable<FileWaypoint>;
  /** Read one at a time, so a generator keeps only one track in memory. */
  tracks: Iterable<FileTrack>;
}

/** Formats `value` as xsd:decimal, which has no exponent form. */
function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes("e") ? value.toFixed(20) : text;
}

/** Returns the element, or nothing if `content` is empty. */
function formatElement(name: string, content: string): string {
  return content === "" ? "" : `<${name}>${content}</${name}>`;
}

function formatTextElement(name: string, text: string | null | undefined): string {
  return formatElement(name, escapeUTF8((text ?? "").replace(INVALID_XML_CHARACTERS, "")));
}

function formatNumberElement(name: string, value: number | null): string {
  return value === null ? "" : formatElement(name, formatDecimal(value));
}

function formatPosition({ lat, lon }: FileWaypoint | TrackPoint): string {
  return `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}"`;
}

function formatWaypoint(waypoint: FileWaypoint): string {
  const children =
    formatTextElement("time", waypoint.createdAt) +
    formatTextElement("name", waypoint.name) +
    formatTextElement("desc", waypoint.note) +
    formatTextElement("sym", GARMIN_SYMBOLS[waypoint.color]) +
    formatElement("extensions", formatElement("slipface:color", waypoint.color));
  return `  <wpt ${formatPosition(waypoint)}>${children}</wpt>\n`;
}

function formatTrackPoint(point: TrackPoint): string {
  const extensions =
    formatElement(
      "gpxtpx:TrackPointExtension",
      formatNumberElement("gpxtpx:speed", point.speedMps),
    ) + formatNumberElement("slipface:accuracy", point.accuracyM);
  const children =
    formatNumberElement("ele", point.altM) +
    formatElement("time", point.t === null ? "" : new Date(point.t).toISOString()) +
    formatElement("extensions", extensions);
  return `      <trkpt ${formatPosition(point)}>${children}</trkpt>`;
}

function formatMeasurements(measurements: TrackMeasurements | null): string {
  if (measurements === null) return "";
  const { startedAt, endedAt, distanceM, movingTimeS, topSpeedMps, climbM } = measurements;
  const attributes = Object.entries({
    startedAt,
    endedAt,
    distanceM,
    movingTimeS,
    topSpeedMps,
    climbM,
  }).flatMap(([name, value]) => (value === null ? [] : [`${name}="${value}"`]));
  return formatElement("extensions", `<slipface:measurements ${attributes.join(" ")}/>`);
}

function formatTrack({ name, points, measurements }: FileTrack): string {
  const lines = [
    `  <trk>${formatTextElement("name", name)}${formatMeasurements(measurements)}`,
    "    <trkseg>",
  ];
  let segmentIndex = points[0]?.segmentIndex;
  for (const point of points) {
    if (point.segmentIndex !== segmentIndex) lines.push("    </trkseg>", "    <trkseg>");
    segmentIndex = point.segmentIndex;
    lines.push(formatTrackPoint(point));
  }
  lines.push("    </trkseg>", "  </trk>\n");
  return lines.join("\n");
}

/** Yields a GPX 1.1 document in chunks: the waypoints, then one chunk for each track. */
export function* serializeGpx({ waypoints, tracks }: GpxContent): Generator<string> {
  yield GPX_HEADER + Array.from(waypoints, formatWaypoint).join("");
  for (const track of tracks) yield formatTrack(track);
  yield "</gpx>\n";
}
