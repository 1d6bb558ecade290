import { parseLatLonQuery } from "../shareLinks";
import type { RawPosition } from "./types";

const LINK_PATTERN = /\b(https?:\/\/|slipface:\/\/|geo:)([^\s?]*)(?:\?([^\s#]*))?/i;
const GEO_POSITION_PATTERN = /^(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)(?:\s*\((.*)\))?/;

/** Android writes "geo:0,0?q=lat,lon(name)", so a position in `q` comes before the one in the path. */
function parseGeoUri(path: string, query: URLSearchParams): RawPosition {
  const match = GEO_POSITION_PATTERN.exec(query.get("q") ?? "") ?? GEO_POSITION_PATTERN.exec(path);
  const lat = Number(match?.[1]);
  const lon = Number(match?.[2]);
  return !match || (lat === 0 && lon === 0)
    ? { cause: "linkWithoutPosition" }
    : { lat, lon, name: match[3] };
}

/** Reads the share link or geo: URI in `text`, which may be a whole message. Null if there is no link. */
export function parseLink(text: string): RawPosition | null {
  const match = LINK_PATTERN.exec(text);
  if (!match) return null;
  const [, scheme = "", path = "", queryText = ""] = match;
  if (scheme.toLowerCase() === "geo:") return parseGeoUri(path, new URLSearchParams(queryText));

  // Punctuation after a link belongs to the sentence around it.
  const query = new URLSearchParams(queryText.replace(/[.,!)>]+$/, ""));
  const position = parseLatLonQuery(query);
  return position.success
    ? { ...position.data, name: query.get("n") ?? undefined }
    : { cause: "linkWithoutPosition" };
}
