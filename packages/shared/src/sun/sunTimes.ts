import { getPosition, getTimes } from "suncalc";
import type { LatLon } from "../geo";
import { HOUR_MS } from "../units";
import { getLocalTime } from "./localTime";

/** A position with its IANA time zone. */
export interface ZonedPosition extends LatLon {
  timeZone: string;
}

export interface SunTimes {
  sunriseMs: number;
  sunsetMs: number;
}

/** Returns sunrise and sunset on the local calendar date that contains `epochMs`. */
export function computeSunTimes(epochMs: number, { lat, lon, timeZone }: ZonedPosition): SunTimes {
  // suncalc selects the solar day, which differs from the calendar day around midnight.
  const middayMs = epochMs + (12 - getLocalTime(epochMs, timeZone).hour) * HOUR_MS;
  const { sunrise, sunset } = getTimes(new Date(middayMs), lat, lon);
  if (!sunrise || !sunset) {
    throw new RangeError(`No sunrise or sunset at lat ${lat} on the date of epochMs ${epochMs}`);
  }
  return { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() };
}

export function isSunUp(epochMs: number, { lat, lon }: LatLon): boolean {
  return getPosition(new Date(epochMs), lat, lon).altitude > 0;
}
