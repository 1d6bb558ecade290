import { parseLatLonQuery } from "../shareLinks";
import type { RawPosition } from "./types";

const LINK_PATTERN = /\b(https?:\/\/|slipface:\/\/|geo:)([^\s?]*)(?:\?([^\s#]*))?/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,!?)>"”]+$/;
const POSITION_PATTERN = /^(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)(?:\s*\((.*)\))?/;

/** The parameters in which Google Maps and Apple Maps write a pin as "lat,lon", in order of precedence. */
const PIN_PARAMETERS = ["q", "query", "coordinate", "destination", "daddr", "ll"];

/** Parses the first of `candidates` that starts with "lat,lon" or "lat,lon(name)". */
function parseFirstPosition(candidates: (string | null)[]): RawPosition {
  const match = candidates.map((candidate) => POSITION_PATTERN.exec(candidate ?? "")).find(Boolean);
  const lat = Number(match?.[1]);
  const lon = Number(match?.[2]);
  return !match || (lat === 0 && lon === 0)
    ? { cause: "linkWithoutPosition" }
    : { lat, lon, name: match[3] };
}

/** Reads the share link, map link or geo: URI in `text`, which may be a whole message. Null if there is no link. */
export function parseLink(text: string): RawPosition | null {
  const match = LINK_PATTERN.exec(text);
  if (!match) return null;
  const [, scheme = "", path = "", queryText = ""] = match;
  if (scheme.toLowerCase() === "geo:") {
    // Android writes "geo:0,0?q=lat,lon(name)", so `q` takes precedence over the path.
    return parseFirstPosition([new URLSearchParams(queryText).get("q"), path]);
  }

  const query = new URLSearchParams(queryText.replace(TRAILING_PUNCTUATION_PATTERN, ""));
  const sharedPosition = parseLatLonQuery(query);
  return sharedPosition.success
    ? { ...sharedPosition.data, name: query.get("n") ?? undefined }
    : parseFirstPosition(PIN_PARAMETERS.map((parameter) => query.get(parameter)));
}
