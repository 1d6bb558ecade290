import { formatDecimalDegrees } from "../units";
import type { SharedSpot } from "./shareQuery";

/** The path of a share link, on the server and in the app's router. */
export const SHARE_PATH = "/s";

/** Returns the path and query of a link to `spot`. Five decimals resolve about 1 m. */
export function buildSharePath({ name, lat, lon }: SharedSpot): `/s?${string}` {
  const query = new URLSearchParams({ n: name, lat: lat.toFixed(5), lon: lon.toFixed(5) });
  // "+" means a space only to form decoders; "%20" means one to every URL parser.
  return `${SHARE_PATH}?${query.toString().replace(/\+/g, "%20")}`;
}

/** Returns the web link to `spot` on the server at `baseUrl`. */
export function buildShareLink(baseUrl: string, spot: SharedSpot): string {
  return baseUrl.replace(/\/+$/, "") + buildSharePath(spot);
}

/** Returns the custom-scheme link that opens `spot` in the installed app. */
export function buildAppLink(spot: SharedSpot): string {
  return `slipface:/${buildSharePath(spot)}`;
}

/** Returns the text to send. Its plain coordinates serve a recipient who has no data signal. */
export function buildShareMessage(baseUrl: string, spot: SharedSpot): string {
  return [spot.name, formatDecimalDegrees(spot), buildShareLink(baseUrl, spot)].join("\n");
}
