import { formatMonth } from "../../i18n/dates";
import type { ListedTrack } from "../../stores/trackStore";

export interface MonthItem {
  type: "month";
  /** "January 2027"; null for the tracks without a date. */
  month: string | null;
  trackCount: number;
  distanceM: number;
}

export type TrackListItem = MonthItem | { type: "track"; track: ListedTrack };

/** Puts a header with totals before the tracks of each month. `tracks` must be sorted by date. */
export function buildListItems(tracks: readonly ListedTrack[]): TrackListItem[] {
  const items: TrackListItem[] = [];
  let header: MonthItem | undefined;
  for (const track of tracks) {
    const month = track.startedAt === null ? null : formatMonth(track.startedAt);
    if (header?.month !== month) {
      header = { type: "month", month, trackCount: 0, distanceM: 0 };
      items.push(header);
    }
    header.trackCount += 1;
    header.distanceM += track.distanceM;
    items.push({ type: "track", track });
  }
  return items;
}
