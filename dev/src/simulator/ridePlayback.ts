import { computeOffset, interpolatePosition } from "@slipface/shared/geo";
import type { TrackPoint } from "@slipface/shared/schemas";
import type { SimulatorState } from "./simulatorStore";

export type RidePoint = Pick<TrackPoint, "lat" | "lon"> & Partial<Pick<TrackPoint, "t" | "altM">>;

const UNTIMED_SPEED_MPS = 12;

/** Yields the rider's state for each second of a ride along `points`. */
export function* generateRideStates(
  points: readonly RidePoint[],
): Generator<Partial<SimulatorState>, void> {
  for (const [index, start] of points.entries()) {
    const end = points[index + 1];
    if (!end) break;
    const { distanceM, bearingDeg } = computeOffset(start, end);
    const durationS = start.t && end.t ? (end.t - start.t) / 1000 : distanceM / UNTIMED_SPEED_MPS;
    const stepCount = Math.max(1, Math.round(durationS));
    for (let step = 1; step <= stepCount; step += 1) {
      yield {
        position: interpolatePosition(start, end, step / stepCount),
        headingDeg: bearingDeg,
        speedMps: distanceM / stepCount,
        ...(typeof end.altM === "number" && { altM: end.altM }),
      };
    }
  }
}
