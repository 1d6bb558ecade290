import { z } from "zod";
import { computeElapsedS, type RidePoint } from "./ridePoint";

const SMOOTHING_WINDOW_S = 3;
const MIN_RISE_M = 3;

const riseSchema = z.object({ valleyM: z.number(), peakM: z.number() });

export const climbStateSchema = z.object({ completedM: z.number(), rise: riseSchema.nullable() });

export type ClimbState = z.infer<typeof climbStateSchema>;

export const INITIAL_CLIMB_STATE: ClimbState = { completedM: 0, rise: null };

export function computeMeanAltitudeM(
  point: RidePoint,
  recentPoints: readonly RidePoint[],
): number | null {
  let sumM = 0;
  let sampleCount = 0;
  for (const sample of recentPoints) {
    if (sample.altM === null || computeElapsedS(sample, point) >= SMOOTHING_WINDOW_S) continue;
    sumM += sample.altM;
    sampleCount += 1;
  }
  return sampleCount === 0 ? null : sumM / sampleCount;
}

export function getClimbM({ completedM, rise }: ClimbState): number {
  const heightM = rise ? rise.peakM - rise.valleyM : 0;
  return heightM >= MIN_RISE_M ? completedM + heightM : completedM;
}

export function endRise(state: ClimbState): ClimbState {
  return { completedM: getClimbM(state), rise: null };
}

export function updateClimb(state: ClimbState, altitudeM: number | null): ClimbState {
  const { rise } = state;
  if (altitudeM === null) return state;
  if (rise === null || altitudeM <= rise.valleyM || altitudeM <= rise.peakM - MIN_RISE_M) {
    return { completedM: getClimbM(state), rise: { valleyM: altitudeM, peakM: altitudeM } };
  }
  return altitudeM > rise.peakM ? { ...state, rise: { ...rise, peakM: altitudeM } } : state;
}
