import { z } from "zod";
import { latLonSchema } from "../schemas";
import { SECOND_MS } from "../units";

export const MIN_MOVING_SPEED_MPS = 1;

export const rideFixSchema = latLonSchema.extend({
  t: z.number(),
  altM: z.number().nullable(),
  speedMps: z.number().nullable(),
  accuracyM: z.number(),
});

export const ridePointSchema = rideFixSchema.extend({ segmentIndex: z.int().nonnegative() });

/** The fields of a `LocationFix` that the recorder reads. */
export type RideFix = z.infer<typeof rideFixSchema>;

/** A `TrackPoint` made by the recorder, which always has a time and an accuracy. */
export type RidePoint = z.infer<typeof ridePointSchema>;

export function createRidePoint(fix: RideFix, segmentIndex: number): RidePoint {
  const { t, lat, lon, altM, accuracyM } = fix;
  // Apple devices, and the files that they export, report speed -1 when it is unknown.
  const speedMps = fix.speedMps !== null && fix.speedMps >= 0 ? fix.speedMps : null;
  return { t, lat, lon, altM, speedMps, accuracyM, segmentIndex };
}

export function computeElapsedS(from: RideFix, to: RideFix): number {
  return (to.t - from.t) / SECOND_MS;
}
