import { DAY_MS } from "../units";

/** The calendar date and the hour in one time zone. */
export interface LocalTime {
  /** ISO 8601 date: "2027-01-15". */
  date: string;
  /** 0 to 23. */
  hour: number;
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
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Converts an instant to the date and hour in `timeZone`, an IANA identifier. */
export function getLocalTime(epochMs: number, timeZone: string): LocalTime {
  const text = getFormatter(timeZone).format(epochMs);
  const [month, day, year, hour] = text.match(/\d+/g) ?? [];
  // With hour12 off, some engines print the first hour of the day as 24.
  return { date: [year, month, day].join("-"), hour: Number(hour) % 24 };
}

/** Returns the number of calendar days from `fromDate` to `toDate`, both ISO 8601 dates. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
