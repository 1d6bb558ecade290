import { parseShareQuery } from "@slipface/shared/shareLinks";
import { Hono } from "hono";
import { randomBytes } from "node:crypto";
import { renderInvalidLinkPage } from "../page/errorPages";
import { createPageHeaders } from "../page/pageHeaders";
import { renderSpotPage } from "../page/spotPage";

/** GET /s?n=&lat=&lon= */
export function createSharedSpotRoute(googleMapsKey: string | undefined): Hono {
  const route = new Hono();
  route.get("/", (context) => {
    const { host, searchParams } = new URL(context.req.url);
    const spot = parseShareQuery(searchParams);
    if (!spot.success) {
      return context.html(renderInvalidLinkPage(spot.error), 400, createPageHeaders(null));
    }
    const googleMaps = googleMapsKey
      ? { key: googleMapsKey, nonce: randomBytes(16).toString("base64") }
      : null;
    const page = renderSpotPage({ spot: spot.data, host, googleMaps });
    return context.html(page, 200, createPageHeaders(googleMaps?.nonce ?? null));
  });
  return route;
}
