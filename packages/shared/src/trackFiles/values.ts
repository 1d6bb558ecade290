import type { TrackPoint } from "../schemas";

const DATE_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Returns the finite number in `text`, which may use a decimal comma, or null. */
export function parseNumber(text: string | undefined): number | null {
  if (text === undefined) return null;
  let value = Number(text);
  if (Number.isNaN(value)) value = Number(text.replace(",", "."));
  // Number() reads blank text as 0.
  if (value === 0 && text.trim() === "") return null;
  return Number.isFinite(value) ? value : null;
}

/** Parses a speed or an accuracy. Loggers write a negative value when it is unknown. */
export function parseNonNegativeNumber(text: string | undefined): number | null {
  const value = parseNumber(text);
  return value !== null && value >= 0 ? value : null;
}

/** Parses an ISO 8601 date and time to epoch milliseconds. With no offset it is UTC, as GPX defines. */
export function parseTimeMs(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [, date = "", time = "", offsetHours, offsetMinutes = "00"] = match;
  const offset = offsetHours === undefined ? "Z" : `${offsetHours}:${offsetMinutes}`;
  const timeMs = Date.parse(`${date}T${time}${offset}`);
  // Loggers write the epoch when their clock is not set.
  return timeMs > 0 ? timeMs : null;
}

/** Returns the time in `text` in the form that the database stores, or null. */
export function parseIsoTime(text: string | undefined): string | null {
  const timeMs = parseTimeMs(text ?? "");
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

/** Returns a point with only a position, or null if that is missing, out of range or 0,0 (no fix). */
export function parsePoint(
  latText: string | undefined,
  lonText: string | undefined,
): TrackPoint | null {
  const lat = parseNumber(latText);
  const lon = parseNumber(lonText);
  if (lat === null || lon === null) return null;
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180 || (lat === 0 && lon === 0)) return null;
  return { lat, lon, t: null, altM: null, speedMps: null, accuracyM: null, segmentIndex: 0 };
}
