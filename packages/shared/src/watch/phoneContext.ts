// What the phone sends. PhoneContext.swift is the other side of this format.
import type { Camp, Settings } from "../schemas";
import { computeSunTimes, type ZonedPosition } from "../sun";
import { DAY_MS } from "../units";
import { buildWeatherView, type HourlyForecast, type WeatherCache } from "../weather";
import { WATCH_PROTOCOL_VERSION, type WatchCamp } from "./watchMessage";

const SUNSET_DAY_COUNT = 30;
/** Bounds the size of the context. A message with an older id is resent, then acknowledged again. */
const MAX_ACKNOWLEDGED_ID_COUNT = 100;

type Conditions = Pick<HourlyForecast, "tempF" | "windMph" | "gustMph" | "windDirDeg">;
type WatchSettings = Pick<Settings, "units" | "offTrackM" | "vibrate">;

interface WatchWeather {
  fetchedAtMs: number;
  current: Conditions;
  hourly: { startsAtMs: number; conditions: Conditions }[];
}

/** The phone's whole state as the watch needs it. Each context replaces the one before. */
export interface PhoneContext {
  version: number;
  /** Makes each context distinct, so that the system delivers it to a reinstalled watch app. */
  sentAtMs: number;
  settings: WatchSettings;
  camp: WatchCamp | null;
  weather: WatchWeather | null;
  timeZone: string;
  sunsetTimesMs: number[];
  /** The watch deletes a queued message only when its id appears here. */
  acknowledgedIds: string[];
}

export interface PhoneContextInputs {
  nowMs: number;
  settings: WatchSettings;
  camp: Camp | null;
  weatherCache: WeatherCache | null;
  weatherPosition: ZonedPosition;
  /** From the least to the most recently received. */
  receivedIds: readonly string[];
}

function pickConditions({ tempF, windMph, gustMph, windDirDeg }: Conditions): Conditions {
  return { tempF, windMph, gustMph, windDirDeg };
}

function convertWeather({ fetchedAt, current, hourly }: WeatherCache): WatchWeather {
  return {
    fetchedAtMs: Date.parse(fetchedAt),
    current: pickConditions(current),
    hourly: hourly.map((hour) => ({
      startsAtMs: Date.parse(hour.startsAt),
      conditions: pickConditions(hour),
    })),
  };
}

export function buildPhoneContext(inputs: PhoneContextInputs): PhoneContext {
  const { nowMs, settings, camp, weatherCache, weatherPosition, receivedIds } = inputs;
  return {
    version: WATCH_PROTOCOL_VERSION,
    sentAtMs: nowMs,
    settings: { units: settings.units, offTrackM: settings.offTrackM, vibrate: settings.vibrate },
    camp: camp && { lat: camp.lat, lon: camp.lon, markedAtMs: Date.parse(camp.markedAt) },
    weather: weatherCache && convertWeather(buildWeatherView(weatherCache, nowMs, weatherPosition)),
    timeZone: weatherPosition.timeZone,
    sunsetTimesMs: Array.from(
      { length: SUNSET_DAY_COUNT },
      (_, dayIndex) => computeSunTimes(nowMs + dayIndex * DAY_MS, weatherPosition).sunsetMs,
    ),
    acknowledgedIds: receivedIds.slice(-MAX_ACKNOWLEDGED_ID_COUNT),
  };
}
