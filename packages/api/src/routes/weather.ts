import { AREA_BOUNDS } from "@slipface/catalog";
import { isInsideBounds } from "@slipface/shared/geo";
import { describeQueryError, parseLatLonQuery } from "@slipface/shared/shareLinks";
import { Hono } from "hono";
import type { WeatherService } from "../services/weatherService";

const CACHE_CONTROL_BY_STATUS = {
  200: "public, max-age=60, stale-while-revalidate=60, stale-if-error=86400",
  400: "public, max-age=3600",
  502: "public, max-age=15",
};

const OUTSIDE_BOUNDS_MESSAGE =
  `The point is outside the map: lat must be from ${AREA_BOUNDS.south} to ${AREA_BOUNDS.north} ` +
  `and lon from ${AREA_BOUNDS.west} to ${AREA_BOUNDS.east}.`;

function createJsonResponse(status: 200 | 400 | 502, body: BodyInit): Response {
  const headers = {
    "Content-Type": "application/json",
    "Cache-Control": CACHE_CONTROL_BY_STATUS[status],
    // The data is public, and a plain GET needs no preflight.
    "Access-Control-Allow-Origin": "*",
  };
  return new Response(body, { status, headers });
}

function createErrorResponse(status: 400 | 502, error: string): Response {
  return createJsonResponse(status, JSON.stringify({ error }));
}

/** GET /weather?lat=&lon= */
export function createWeatherRoute(weatherService: WeatherService): Hono {
  const route = new Hono();
  route.get("/", async (context) => {
    const position = parseLatLonQuery(new URL(context.req.url).searchParams);
    if (!position.success) return createErrorResponse(400, describeQueryError(position.error));
    if (!isInsideBounds(position.data, AREA_BOUNDS)) {
      return createErrorResponse(400, OUTSIDE_BOUNDS_MESSAGE);
    }
    const snapshot = await weatherService.getSnapshot(position.data);
    return snapshot
      ? createJsonResponse(200, snapshot.jsonBytes)
      : createErrorResponse(502, "The National Weather Service returned no usable forecast.");
  });
  return route;
}
