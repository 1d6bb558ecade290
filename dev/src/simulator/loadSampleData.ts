import { saveCamp } from "@slipface/app/src/services/camp/campService";
import type { Services } from "@slipface/app/src/services/types";
import { createWaypoint } from "@slipface/app/src/services/waypoints/waypointService";
import { offsetPosition } from "@slipface/shared/geo";
import { DAY_MS, HOUR_MS } from "@slipface/shared/units";
import { POSITION_PRESETS } from "./presets";
import { saveSampleTracks } from "./sampleTracks";

const ORIGIN = POSITION_PRESETS["Open dunes"];

const SAMPLE_CAMPS = [
  { eastM: 3600, northM: 3300, ageMs: 42 * DAY_MS },
  { eastM: -2900, northM: -1700, ageMs: 14 * DAY_MS + HOUR_MS },
  { eastM: -950, northM: -1150, ageMs: 3 * HOUR_MS },
];

const SAMPLE_WAYPOINTS = [
  { eastM: -700, northM: 650, name: "Lunch", color: "red", note: "Flat spot out of the wind." },
  { eastM: 500, northM: -900, name: "Big bowl", color: "blue", note: "" },
  {
    eastM: 1900,
    northM: -2600,
    name: "Lost a whip flag",
    color: "yellow",
    note: "Look on the way back.",
  },
] as const;

const SAMPLE_TRACKS = [
  {
    id: "sample-1",
    name: "Morning bowl run",
    source: "phone",
    ageMs: 2 * HOUR_MS,
    durationS: 420,
    directionRad: 2.6,
  },
  {
    id: "sample-2",
    name: "Sunset ride",
    source: "watch",
    ageMs: 18 * HOUR_MS,
    durationS: 260,
    directionRad: 5.7,
  },
  {
    id: "sample-3",
    name: "Out to the flats",
    source: "imported",
    ageMs: 14 * DAY_MS,
    durationS: 500,
    directionRad: 1.2,
  },
] as const;

/** Adds made-up camps, waypoints and tracks, unless they are already there. */
export function loadSampleData(services: Services): void {
  if (services.stores.tracks.getState().tracks.some(({ id }) => id.startsWith("sample-"))) return;
  const nowMs = services.devices.clock.getNowMs();

  for (const { eastM, northM, ageMs } of SAMPLE_CAMPS) {
    saveCamp(services, {
      ...offsetPosition(ORIGIN, eastM, northM),
      markedAt: new Date(nowMs - ageMs).toISOString(),
    });
  }
  for (const { eastM, northM, ...fields } of SAMPLE_WAYPOINTS) {
    createWaypoint(services, offsetPosition(ORIGIN, eastM, northM), fields);
  }
  saveSampleTracks(services, SAMPLE_TRACKS);
}
