import { isInsideBounds, type Bounds, type LatLon } from "../geo";
import { parseAnglePair } from "./parseAnglePair";
import { parseLink } from "./parseLink";
import { parseMessage } from "./parseMessage";
import type { CoordinateError, RawPosition } from "./types";

export interface CoordinateInput {
  /** Null exactly when `error` is set. */
  position: LatLon | null;
  error: CoordinateError | null;
  /** The position that a corrected sign or a swap would give, if that lies in the expected area. */
  correction: LatLon | null;
  /** The name in a pasted link. */
  name?: string;
}

/** A comma between digits is a separator or a decimal comma; the text must parse in exactly one of these ways. */
function parseTypedPosition(text: string): RawPosition {
  const withSeparators = parseAnglePair(text);
  if (!/\d,\d/.test(text) || /\d\.\d/.test(text)) return withSeparators;

  const withDecimalCommas = parseAnglePair(text.replace(/(\d),(?=\d)/g, "$1."));
  const [position, alternativePosition] = [withSeparators, withDecimalCommas].filter(
    (result) => !("cause" in result),
  );
  if (alternativePosition || /\d,\d+,\d/.test(text)) return { cause: "ambiguousCommas" };
  return position ?? withDecimalCommas;
}

function parseRawPosition(text: string): RawPosition {
  if (text.trim() === "") return { cause: "empty" };
  const result = parseLink(text) ?? parseTypedPosition(text);
  return "cause" in result ? (parseMessage(text) ?? result) : result;
}

/** `expectedBounds` must lie in the northern and western hemispheres. */
function findCorrection({ lat, lon }: LatLon, expectedBounds: Bounds): LatLon | null {
  if (isInsideBounds({ lat, lon }, expectedBounds)) return null;
  const candidates = [
    { lat: Math.abs(lat), lon: -Math.abs(lon) },
    { lat: Math.abs(lon), lon: -Math.abs(lat) },
  ];
  return candidates.find((candidate) => isInsideBounds(candidate, expectedBounds)) ?? null;
}

/** Parses coordinates as a rider types or pastes them. */
export function parseCoordinateInput(text: string, expectedBounds: Bounds): CoordinateInput {
  const rawPosition = parseRawPosition(text);
  if ("cause" in rawPosition) return { position: null, error: rawPosition, correction: null };

  const { lat, lon, name } = rawPosition;
  const correction = findCorrection(rawPosition, expectedBounds);
  if (Math.abs(lat) > 90)
    return { position: null, error: { cause: "latitudeOutOfRange" }, correction };
  if (Math.abs(lon) > 180)
    return { position: null, error: { cause: "longitudeOutOfRange" }, correction };
  return { position: { lat, lon }, error: null, correction, name };
}
