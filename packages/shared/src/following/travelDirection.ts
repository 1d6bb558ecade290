// The direction of travel is derived from positions, because a slow rider's fix has no course.
import { z } from "zod";
import { computeBearingDeg, computeDistanceM, type LatLon } from "../geo";
import { latLonSchema } from "../schemas";

/** Longer than the drift of a parked receiver. */
const MIN_BASELINE_M = 15;

export const travelDirectionSchema = z.object({
  /** The position from which the next bearing is measured. */
  anchor: latLonSchema,
  bearingDeg: z.number().nullable(),
});

export type TravelDirection = z.infer<typeof travelDirectionSchema>;

export function updateTravelDirection(
  previous: TravelDirection | null,
  position: LatLon,
): TravelDirection {
  if (!previous) return { anchor: position, bearingDeg: null };
  if (computeDistanceM(previous.anchor, position) < MIN_BASELINE_M) return previous;
  return { anchor: position, bearingDeg: computeBearingDeg(previous.anchor, position) };
}
