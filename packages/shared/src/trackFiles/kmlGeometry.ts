import type { TrackPoint } from "../schemas";
import type { RawSegment } from "./TrackFileBuilder";
import { parseNonNegativeNumber, parseNumber, parsePoint, parseTimeMs } from "./values";

/** The parallel arrays of a <gx:Track>. */
export interface KmlTrackArrays {
  coords: string[];
  whens: string[];
  /** The values of each <gx:SimpleArrayData>, by its name. */
  valuesByName: Map<string, string[]>;
}

function parseTuple(fields: string[]): TrackPoint | null {
  // More fields mean decimal commas or a missing separator; any reading would be a guess.
  if (fields.length > 3) return null;
  const point = parsePoint(fields[1], fields[0]);
  if (point !== null) point.altM = parseNumber(fields[2]);
  return point;
}

/** A line drawn on the ground has altitude 0 throughout, which is not a measurement. */
function removeZeroAltitudes(segment: RawSegment): RawSegment {
  if (segment.some((point) => (point?.altM ?? 0) !== 0)) return segment;
  return segment.map((point) => point && { ...point, altM: null });
}

/** Parses the "lon,lat[,alt]" tuples of <coordinates>. Like Google Earth, it allows a space beside a comma. */
export function parseCoordinates(text: string): RawSegment {
  const tuples = text.trim().replace(/\s+/g, " ").replace(/ ?, ?/g, ",");
  if (tuples === "") return [];
  return removeZeroAltitudes(tuples.split(" ").map((tuple) => parseTuple(tuple.split(","))));
}

export function parseTrackArrays({ coords, whens, valuesByName }: KmlTrackArrays): RawSegment {
  const speeds = valuesByName.get("speed");
  const accuracies = valuesByName.get("accuracy");
  const segment = coords.map((coord, index) => {
    const point = parseTuple(coord.trim().split(/\s+/));
    if (point === null) return null;
    point.t = parseTimeMs(whens[index] ?? "");
    point.speedMps = parseNonNegativeNumber(speeds?.[index]);
    point.accuracyM = parseNonNegativeNumber(accuracies?.[index]);
    return point;
  });
  return removeZeroAltitudes(segment);
}
