import { z } from "zod";
import { computeDistanceM } from "../geo";
import { computeElapsedS, MIN_MOVING_SPEED_MPS, type RidePoint } from "./ridePoint";

const HIGH_SPEED_MPS = 45;
const HIGH_SPEED_TOLERANCE_MPS = 5;
const MAX_SPEED_SPIKE_MPS = 15;

/** Position error dominates a speed that is derived over a shorter interval. */
export const MIN_DERIVED_SPEED_INTERVAL_S = 5;

export const topSpeedStateSchema = z.object({
  lastReadingMps: z.number().nullable(),
  maxReadingMps: z.number(),
  maxDerivedMps: z.number(),
});

export type TopSpeedState = z.infer<typeof topSpeedStateSchema>;

export const INITIAL_TOP_SPEED_STATE: TopSpeedState = {
  lastReadingMps: null,
  maxReadingMps: 0,
  maxDerivedMps: 0,
};

/** Returns `readingMps` if the adjacent reading `neighborMps` makes it plausible, otherwise 0. */
function confirmReadingMps(readingMps: number | null, neighborMps: number | null): number {
  if (readingMps === null || neighborMps === null) return 0;
  const isPlausible =
    readingMps > HIGH_SPEED_MPS
      ? Math.abs(readingMps - neighborMps) <= HIGH_SPEED_TOLERANCE_MPS
      : readingMps - neighborMps <= MAX_SPEED_SPIKE_MPS;
  return isPlausible ? readingMps : 0;
}

function deriveSpeedMps(from: RidePoint, to: RidePoint): number {
  const intervalS = computeElapsedS(from, to);
  return intervalS >= MIN_DERIVED_SPEED_INTERVAL_S ? computeDistanceM(from, to) / intervalS : 0;
}

/** `recentPoints` is the trailing window of the segment, ending with `point`. */
export function updateTopSpeed(
  state: TopSpeedState,
  point: RidePoint,
  recentPoints: readonly RidePoint[],
): TopSpeedState {
  const neighborMps = recentPoints.length > 1 ? state.lastReadingMps : null;
  return {
    lastReadingMps: point.speedMps ?? neighborMps,
    maxReadingMps: Math.max(
      state.maxReadingMps,
      confirmReadingMps(point.speedMps, neighborMps),
      confirmReadingMps(neighborMps, point.speedMps),
    ),
    maxDerivedMps: Math.max(state.maxDerivedMps, deriveSpeedMps(recentPoints[0] ?? point, point)),
  };
}

/** Prefers the receiver's readings. Android reports 0 for a missing one, so those do not count. */
export function getTopSpeedMps({ maxReadingMps, maxDerivedMps }: TopSpeedState): number {
  return maxReadingMps >= MIN_MOVING_SPEED_MPS ? maxReadingMps : maxDerivedMps;
}
