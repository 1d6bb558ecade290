import { findPlace, type Place } from "../src";

/** Times around Cahuilla Ranger Station's move to Cement Flats. */
export const BEFORE_RELOCATION_MS = Date.parse("2026-02-01T12:00:00Z");
export const DURING_RELOCATION_MS = Date.parse("2027-02-01T12:00:00Z");
export const AFTER_RELOCATION_MS = Date.parse("2028-11-01T12:00:00Z");

export function getPlace(id: string): Place {
  const place = findPlace(id);
  if (!place) throw new Error(`No place has the id "${id}"`);
  return place;
}

export function listNames(records: readonly { name: string }[]): string[] {
  return records.map((record) => record.name);
}

export function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}
