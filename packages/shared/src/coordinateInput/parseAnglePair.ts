import { tokenizeCoordinates, type NumberToken, type Token } from "./tokenize";
import type { RawPosition } from "./types";

interface Angle {
  /** Degrees, then optional minutes and seconds. */
  parts: NumberToken[];
  hemisphere: string | undefined;
}

type AnglePair = readonly [first: Angle, second: Angle];

/** A phone keyboard hides the degree symbol, so riders also write "32' 59.4". */
function hasValidUnit({ unitIndex }: NumberToken, index: number, parts: NumberToken[]): boolean {
  const isMinuteSymbolOnDegrees = unitIndex === 1 && index === 0 && parts.length > 1;
  return unitIndex === -1 || unitIndex === index || isMinuteSymbolOnDegrees;
}

/** Matches one to three numbers, with at most one hemisphere letter before or after them. */
function matchAngle(tokens: Token[]): Angle | null {
  const parts = tokens.filter((token) => token.kind === "number");
  const hemisphere = [tokens[0], tokens.at(-1)].find(
    (token) => token?.kind === "hemisphere",
  )?.letter;
  const hasOtherTokens = tokens.length > parts.length + (hemisphere ? 1 : 0);
  if (hasOtherTokens || parts.length === 0 || parts.length > 3) return null;

  const isWellFormed = parts.every(
    ({ sign, hasFraction }, index) =>
      (sign === "" || index === 0) && (!hasFraction || index === parts.length - 1),
  );
  return isWellFormed && parts.every(hasValidUnit) ? { parts, hemisphere } : null;
}

/** Lists every split of `tokens` into two angles, preferring two angles in the same notation. */
function listAnglePairs(tokens: Token[]): AnglePair[] {
  const pairs = tokens.flatMap((token, index): AnglePair[] => {
    const first = matchAngle(tokens.slice(0, index));
    const second = matchAngle(tokens.slice(token.kind === "separator" ? index + 1 : index));
    return first && second ? [[first, second]] : [];
  });
  const uniformPairs = pairs.filter(
    ([first, second]) => first.parts.length === second.parts.length,
  );
  // "32.99 W 115.07" has two uniform splits; the letter belongs to the angle of its own axis.
  const orderedPairs = uniformPairs.filter((pair) => !isLongitudeFirst(pair));
  return [orderedPairs, uniformPairs].find((candidates) => candidates.length > 0) ?? pairs;
}

function isLatitude({ hemisphere }: Angle): boolean {
  return hemisphere === "n" || hemisphere === "s";
}

function isLongitude({ hemisphere }: Angle): boolean {
  return hemisphere === "e" || hemisphere === "w";
}

function isLongitudeFirst([first, second]: AnglePair): boolean {
  return isLongitude(first) || isLatitude(second);
}

function hasConflictingSign({ parts, hemisphere }: Angle): boolean {
  return parts[0]?.sign === "-" && (hemisphere === "n" || hemisphere === "e");
}

function hasMinutesOutOfRange({ parts }: Angle): boolean {
  return parts.slice(1).some(({ magnitude }) => magnitude >= 60);
}

/** The sign applies to the whole angle: "-115 30" is -115.5. */
function computeDegrees({ parts, hemisphere }: Angle): number {
  const magnitude = parts.reduce((sum, part, index) => sum + part.magnitude / 60 ** index, 0);
  return parts[0]?.sign === "-" || hemisphere === "s" || hemisphere === "w"
    ? -magnitude
    : magnitude;
}

function convertAnglePair(pair: AnglePair): RawPosition {
  const [latitude, longitude] = isLongitudeFirst(pair) ? [pair[1], pair[0]] : pair;
  if (isLongitude(latitude) || isLatitude(longitude) || pair.some(hasConflictingSign)) {
    return { cause: "conflictingHemispheres" };
  }
  if (pair.some(hasMinutesOutOfRange)) return { cause: "minutesOutOfRange" };
  return { lat: computeDegrees(latitude), lon: computeDegrees(longitude) };
}

/** Parses two angles in degrees, degrees-minutes or degrees-minutes-seconds, with decimal points. */
export function parseAnglePair(text: string): RawPosition {
  const tokens = tokenizeCoordinates(text);
  if ("cause" in tokens) return tokens;

  // "32 59.4" is a latitude in degrees and minutes, not the position 32, 59.4.
  const singleAngle = matchAngle(tokens);
  if (singleAngle && !hasMinutesOutOfRange(singleAngle)) return { cause: "missingValue" };

  const [pair, alternativePair] = listAnglePairs(tokens);
  if (alternativePair) return { cause: "ambiguousSplit" };
  if (pair) return convertAnglePair(pair);
  return {
    cause: matchAngle(tokens.filter(({ kind }) => kind !== "separator"))
      ? "missingValue"
      : "unrecognizedFormat",
  };
}
