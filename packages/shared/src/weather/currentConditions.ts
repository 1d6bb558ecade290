import { MINUTE_MS } from "../units";
import type { CurrentWeather, HourlyForecast } from "./weatherCache";

/** From this age, the forecast for the current hour replaces a reading. */
export const MAX_READING_AGE_MS = 90 * MINUTE_MS;

export type CurrentConditions = Omit<CurrentWeather, "uvIndex">;

export function convertHourToConditions(hour: HourlyForecast): CurrentConditions {
  const { tempF, condition, windMph, gustMph, windDirDeg } = hour;
  const conditions = { tempF, condition, windMph, gustMph, windDirDeg };
  return { ...conditions, source: "forecast", gustSource: "forecast", station: null };
}
