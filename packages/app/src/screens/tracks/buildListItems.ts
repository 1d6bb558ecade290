import { AREA_TIME_ZONE } from "@slipface/catalog";
import type { ListedTrack } from "../../stores/trackStore";

const MONTH_FORMAT = new Intl.DateTimeFormat("en-US", {
  timeZone: AREA_TIME_ZONE,
  month: "long",
  year: "numeric",
});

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
    const month = track.startedAt === null ? null : MONTH_FORMAT.format(new Date(track.startedAt));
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
