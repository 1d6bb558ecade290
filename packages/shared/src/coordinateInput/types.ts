import type { LatLon } from "../geo";

export type CoordinateError =
  | { cause: "unexpectedText"; text: string }
  | {
      cause:
        | "empty"
        | "missingValue"
        | "multiplePositions"
        | "unrecognizedFormat"
        | "ambiguousCommas"
        | "ambiguousPoints"
        | "ambiguousSplit"
        | "conflictingHemispheres"
        | "minutesOutOfRange"
        | "latitudeOutOfRange"
        | "longitudeOutOfRange"
        | "linkWithoutPosition";
    };

/** The angles as written, before any range check, or the reason that they cannot be read. */
export type RawPosition = (LatLon & { name?: string }) | CoordinateError;
