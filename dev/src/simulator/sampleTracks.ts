import { insertTrack } from "@slipface/app/src/db/trackRepository";
import { commitChanges } from "@slipface/app/src/services/commitChanges";
import { loadTracks } from "@slipface/app/src/services/tracks/loadTracks";
import type { Services } from "@slipface/app/src/services/types";
import { computeRideStatistics } from "@slipface/shared/recording";
import type { Track } from "@slipface/shared/schemas";
import { SECOND_MS } from "@slipface/shared/units";
import { POSITION_PRESETS } from "./presets";
import { generateSampleRide } from "./sampleRide";

export interface SampleTrack extends Pick<Track, "id" | "name" | "source"> {
  ageMs: number;
  durationS: number;
  directionRad: number;
}

function buildTrack(
  { ageMs, durationS, directionRad, ...identity }: SampleTrack,
  nowMs: number,
): Track {
  const startTimeMs = nowMs - ageMs;
  const points = generateSampleRide({
    start: POSITION_PRESETS["Open dunes"],
    startTimeMs,
    durationS,
    directionRad,
  });
  const statistics = computeRideStatistics(points);
  if (!statistics) throw new Error(`Sample track ${identity.id} has no times`);
  return {
    ...identity,
    ...statistics,
    points,
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(startTimeMs + durationS * SECOND_MS).toISOString(),
  };
}

export function saveSampleTracks(services: Services, samples: readonly SampleTrack[]): void {
  commitChanges(services, (transaction) => {
    for (const sample of samples) {
      const track = buildTrack(sample, services.devices.clock.getNowMs());
      insertTrack(transaction, track);
    }
  });
  loadTracks(services);
}
