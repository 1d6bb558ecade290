import { offsetPosition } from "@slipface/shared/geo";
import { insertTrack } from "../../src/db/trackRepository";
import { loadTracks } from "../../src/services/tracks/loadTracks";
import { OPEN_DUNES, START_TIME_MS } from "./positions";

/** One waypoint and one route of 1,112 m with no times or elevations. */
export const ROUTE_GPX = `<gpx>
  <wpt lat="32.95" lon="-115.1"><name>Lunch</name></wpt>
  <rte><name>Ridge line</name><rtept lat="32.94" lon="-115.1"/><rtept lat="32.95" lon="-115.1"/></rte>
</gpx>`;

/** Builds a ride of 1 km due north in 100 s, from 100 m to 150 m of altitude. */
export function buildTrack({ start = OPEN_DUNES, startTimeMs = START_TIME_MS, ...overrides } = {}) {
  return {
    id: "track-1",
    name: "Bowl run",
    source: "phone",
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(startTimeMs + 100_000).toISOString(),
    distanceM: 1000,
    movingTimeS: 100,
    topSpeedMps: 10,
    climbM: 50,
    points: Array.from({ length: 11 }, (_, index) => ({
      ...offsetPosition(start, 0, index * 100),
      t: startTimeMs + index * 10_000,
      altM: 100 + index * 5,
      speedMps: 10,
      accuracyM: 4,
      segmentIndex: 0,
    })),
    ...overrides,
  };
}

export function saveTracks({ services }, tracks) {
  services.database.transaction((transaction) => {
    for (const track of tracks) insertTrack(transaction, track);
  });
  loadTracks(services);
}

export function getTracks({ services }) {
  return services.stores.tracks.getState().tracks;
}
