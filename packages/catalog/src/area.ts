import type { Bounds, LatLon } from "@slipface/shared/geo";

export const AREA_BOUNDS: Bounds = { west: -115.4, south: 32.68, east: -114.68, north: 33.25 };
export const AREA_TIME_ZONE = "America/Los_Angeles";

/** The one point that the app requests weather for, so that no request reveals the rider's position. */
export const WEATHER_POINT: LatLon = { lat: 32.99, lon: -115.07 };
