import { AREA_TIME_ZONE } from "@slipface/catalog";
import { countDaysBetween, getLocalTime } from "@slipface/shared/sun";
import type { WeatherAlert } from "@slipface/shared/weather";
import type { TFunction } from "i18next";
import { formatDate, formatTime } from "../../i18n/dates";

// An ISO date parses as midnight UTC.
const WEEKDAY_FORMATS = {
  short: new Intl.DateTimeFormat("en-US", { timeZone: "UTC", weekday: "short" }),
  long: new Intl.DateTimeFormat("en-US", { timeZone: "UTC", weekday: "long" }),
};

export function formatWeekday(isoDate: string, width: keyof typeof WEEKDAY_FORMATS): string {
  return WEEKDAY_FORMATS[width].format(new Date(isoDate));
}

/** Formats a timestamp as "8:00 PM today", "8:00 PM Monday" or, a week or more away, with its date. */
export function formatTimeWithDay(t: TFunction, timestamp: string, nowMs: number): string {
  const time = formatTime(timestamp);
  const { date } = getLocalTime(Date.parse(timestamp), AREA_TIME_ZONE);
  const dayOffset = countDaysBetween(getLocalTime(nowMs, AREA_TIME_ZONE).date, date);
  if (dayOffset === 0) return t("weather.times.today", { time });
  if (dayOffset === 1) return t("weather.times.tomorrow", { time });
  if (dayOffset === -1) return t("weather.times.yesterday", { time });
  const day = Math.abs(dayOffset) < 7 ? formatWeekday(date, "long") : formatDate(timestamp);
  return t("weather.times.other", { time, day });
}

export function formatAlertPeriod(
  t: TFunction,
  { onset, expires }: WeatherAlert,
  nowMs: number,
): string {
  const end = formatTimeWithDay(t, expires, nowMs);
  return onset !== null && Date.parse(onset) > nowMs
    ? t("weather.alerts.fromUntil", { start: formatTimeWithDay(t, onset, nowMs), end })
    : t("weather.alerts.until", { end });
}
