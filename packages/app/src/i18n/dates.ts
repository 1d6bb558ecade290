import { AREA_TIME_ZONE } from "@slipface/catalog";

// Times are dune time: near the Arizona line a phone's own zone changes with the cell tower.
const DATE_FORMAT = new Intl.DateTimeFormat("en-US", {
  timeZone: AREA_TIME_ZONE,
  month: "short",
  day: "numeric",
  year: "numeric",
});
const TIME_FORMAT = new Intl.DateTimeFormat("en-US", {
  timeZone: AREA_TIME_ZONE,
  hour: "numeric",
  minute: "2-digit",
});
const MONTH_FORMAT = new Intl.DateTimeFormat("en-US", {
  timeZone: AREA_TIME_ZONE,
  month: "long",
  year: "numeric",
});

/** Formats epoch milliseconds or an ISO string as "Jan 9, 2027". */
export function formatDate(time: number | string): string {
  return DATE_FORMAT.format(new Date(time));
}

/** Formats epoch milliseconds or an ISO string as "8:14 AM". */
export function formatTime(time: number | string): string {
  // ICU puts U+202F before the day period, and Barlow has no glyph for it.
  return TIME_FORMAT.format(new Date(time)).replace("\u202f", " ");
}

export function formatDateTime(time: number | string): string {
  return `${formatDate(time)} · ${formatTime(time)}`;
}

/** Formats an ISO string as "January 2027". */
export function formatMonth(time: string): string {
  return MONTH_FORMAT.format(new Date(time));
}
