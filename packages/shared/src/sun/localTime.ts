import { DAY_MS } from "../units";

/** The calendar date and time of day in one time zone. */
export interface LocalTime {
  /** ISO 8601 date: "2027-01-15". */
  date: string;
  /** 0 to 23. */
  hour: number;
  minute: number;
}

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Converts an instant to the date and time in `timeZone`, an IANA identifier. */
export function getLocalTime(epochMs: number, timeZone: string): LocalTime {
  const text = getFormatter(timeZone).format(epochMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g) ?? [];
  // With hour12 off, some engines print the first hour of the day as 24.
  return { date: [year, month, day].join("-"), hour: Number(hour) % 24, minute: Number(minute) };
}

/** Returns the number of calendar days from `fromDate` to `toDate`, both ISO 8601 dates. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Formats a time on the 12-hour clock, in two parts so that each can have its own type size. */
export function formatClockTime({ hour, minute }: LocalTime): { value: string; unit: "AM" | "PM" } {
  return {
    value: `${hour % 12 || 12}:${String(minute).padStart(2, "0")}`,
    unit: hour < 12 ? "AM" : "PM",
  };
}
