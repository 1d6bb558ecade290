import type { LatLon } from "../geo";

const MAX_SHARED_NAME_LENGTH = 100;

const COORDINATE_LIMITS_DEG = { lat: 90, lon: 180 };
const DECIMAL_NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const PARAMETER_LABELS = { n: "name (n)", lat: "latitude (lat)", lon: "longitude (lon)" };

/** Everything that a share link holds. */
export interface SharedSpot extends LatLon {
  name: string;
}

type CoordinateParameter = "lat" | "lon";
type QueryParameter = "n" | CoordinateParameter;

export type QueryError =
  | { parameter: QueryParameter; cause: "missing" | "empty" | "repeated" }
  | { parameter: CoordinateParameter; cause: "notNumber" | "outOfRange" }
  | { parameter: "n"; cause: "tooLong" };

export type QueryResult<Value> =
  { success: true; data: Value } | { success: false; error: QueryError };

function createFailure(error: QueryError): QueryResult<never> {
  return { success: false, error };
}

function parseText(query: URLSearchParams, parameter: QueryParameter): QueryResult<string> {
  const [value, repeatedValue] = query.getAll(parameter);
  if (value === undefined) return createFailure({ parameter, cause: "missing" });
  if (repeatedValue !== undefined) return createFailure({ parameter, cause: "repeated" });
  const text = value.trim();
  return text === "" ? createFailure({ parameter, cause: "empty" }) : { success: true, data: text };
}

function parseCoordinate(
  query: URLSearchParams,
  parameter: CoordinateParameter,
): QueryResult<number> {
  const text = parseText(query, parameter);
  if (!text.success) return text;
  if (!DECIMAL_NUMBER_PATTERN.test(text.data)) {
    return createFailure({ parameter, cause: "notNumber" });
  }
  const angleDeg = Number(text.data);
  return Math.abs(angleDeg) > COORDINATE_LIMITS_DEG[parameter]
    ? createFailure({ parameter, cause: "outOfRange" })
    : { success: true, data: angleDeg };
}

/** Parses the `lat` and `lon` parameters. */
export function parseLatLonQuery(query: URLSearchParams): QueryResult<LatLon> {
  const lat = parseCoordinate(query, "lat");
  if (!lat.success) return lat;
  const lon = parseCoordinate(query, "lon");
  return lon.success ? { success: true, data: { lat: lat.data, lon: lon.data } } : lon;
}

/** Parses `n`, `lat` and `lon`. Other parameters are ignored, since messengers append their own. */
export function parseShareQuery(query: URLSearchParams): QueryResult<SharedSpot> {
  const name = parseText(query, "n");
  if (!name.success) return name;
  if (Array.from(name.data).length > MAX_SHARED_NAME_LENGTH) {
    return createFailure({ parameter: "n", cause: "tooLong" });
  }
  const position = parseLatLonQuery(query);
  return position.success
    ? { success: true, data: { name: name.data, ...position.data } }
    : position;
}

/** Returns one sentence that names the parameter and the cause, for the person who opened the link. */
export function describeQueryError(error: QueryError): string {
  const subject = `The ${PARAMETER_LABELS[error.parameter]}`;
  switch (error.cause) {
    case "missing":
      return `${subject} is missing.`;
    case "empty":
      return `${subject} is empty.`;
    case "repeated":
      return `${subject} appears more than once.`;
    case "notNumber":
      return `${subject} is not a decimal number.`;
    case "tooLong":
      return `${subject} is longer than ${MAX_SHARED_NAME_LENGTH} characters.`;
    case "outOfRange": {
      const limitDeg = COORDINATE_LIMITS_DEG[error.parameter];
      return `${subject} must be between -${limitDeg} and ${limitDeg}.`;
    }
  }
}
