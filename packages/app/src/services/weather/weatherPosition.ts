import { AREA_TIME_ZONE, WEATHER_POINT } from "@slipface/catalog";
import type { ZonedPosition } from "@slipface/shared/sun";

/** Where sunset and UV are computed for. */
export const WEATHER_POSITION: ZonedPosition = { ...WEATHER_POINT, timeZone: AREA_TIME_ZONE };
