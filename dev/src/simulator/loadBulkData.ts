import { upsertWaypoint } from "@slipface/app/src/db/waypointRepository";
import { commitChanges } from "@slipface/app/src/services/commitChanges";
import type { Services } from "@slipface/app/src/services/types";
import { loadWaypoints } from "@slipface/app/src/services/waypoints/waypointService";
import { offsetPosition } from "@slipface/shared/geo";
import { DAY_MS, HOUR_MS } from "@slipface/shared/units";
import { POSITION_PRESETS } from "./presets";
import { saveSampleTracks } from "./sampleTracks";

/** What a regular rider has after a season; the longest track is a 50-minute ride. */
export const USUAL_SIZE = { trackCount: 50, waypointCount: 100, longestTrackS: 3000 };
export const LONGEST_TRACK_ID = "bulk-0";

/** No screen reads the points of more than one track, so the others stay short. */
const SHORT_TRACK_S = 200;

/** Adds generated tracks and waypoints, `sizeFactor` times the usual amount. */
export function loadBulkData(services: Services, sizeFactor: number): void {
  saveSampleTracks(
    services,
    Array.from({ length: USUAL_SIZE.trackCount * sizeFactor }, (_, index) => ({
      id: `bulk-${index}`,
      name: `Ride ${index + 1}`,
      source: "phone",
      ageMs: (index + 1) * DAY_MS,
      durationS: index === 0 ? USUAL_SIZE.longestTrackS * sizeFactor : SHORT_TRACK_S,
      directionRad: index,
    })),
  );

  const nowMs = services.devices.clock.getNowMs();
  commitChanges(services, (transaction) => {
    for (let index = 0; index < USUAL_SIZE.waypointCount * sizeFactor; index += 1) {
      const createdAt = new Date(nowMs - index * HOUR_MS).toISOString();
      upsertWaypoint(transaction, {
        ...offsetPosition(
          POSITION_PRESETS["Open dunes"],
          5000 * Math.sin(index * 2.1),
          5000 * Math.sin(index * 3.7),
        ),
        id: `bulk-waypoint-${index}`,
        name: `Spot ${index + 1}`,
        note: "",
        color: "teal",
        createdAt,
        updatedAt: createdAt,
      });
    }
  });
  loadWaypoints(services);
}
