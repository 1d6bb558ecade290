// Climb is the sum of the valley-to-peak rises of the smoothed altitude.
import { z } from "zod";
import { computeElapsedS, type RidePoint } from "./ridePoint";

const SMOOTHING_WINDOW_S = 3;
/** The least height of a rise that counts, and of the descent that ends a rise. */
const MIN_RISE_M = 3;
const MAX_DRIFT_HEIGHT_M = 15;
const MAX_DRIFT_GRADE = 0.04;

const profileSampleSchema = z.object({ distanceM: z.number(), altitudeM: z.number() });

const riseSchema = z.object({
  valley: profileSampleSchema,
  peakAltitudeM: z.number(),
  isMonotonic: z.boolean(),
  /** The part of the rise that counts so far. It never decreases, so neither does the readout. */
  countedM: z.number(),
});

export const climbStateSchema = z.object({ completedM: z.number(), rise: riseSchema.nullable() });

type ProfileSample = z.infer<typeof profileSampleSchema>;
type Rise = z.infer<typeof riseSchema>;
export type ClimbState = z.infer<typeof climbStateSchema>;

export const INITIAL_CLIMB_STATE: ClimbState = { completedM: 0, rise: null };

/** Returns the mean altitude over the `SMOOTHING_WINDOW_S` that ends at `point`, if any is known. */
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

/** GPS altitude drift makes rises that are low, shallow and not monotonic, all at once. */
function isDrift({ valley, isMonotonic }: Rise, peak: ProfileSample): boolean {
  const heightM = peak.altitudeM - valley.altitudeM;
  const isShallow = heightM < MAX_DRIFT_GRADE * (peak.distanceM - valley.distanceM);
  return heightM < MAX_DRIFT_HEIGHT_M && isShallow && !isMonotonic;
}

function extendRise(rise: Rise, sample: ProfileSample): Rise {
  if (sample.altitudeM < rise.peakAltitudeM) return { ...rise, isMonotonic: false };

  const heightM = sample.altitudeM - rise.valley.altitudeM;
  const countedM = heightM >= MIN_RISE_M && !isDrift(rise, sample) ? heightM : rise.countedM;
  return { ...rise, peakAltitudeM: sample.altitudeM, countedM };
}

function isEndOfRise({ valley, peakAltitudeM }: Rise, { altitudeM }: ProfileSample): boolean {
  return altitudeM <= valley.altitudeM || altitudeM <= peakAltitudeM - MIN_RISE_M;
}

export function getClimbM({ completedM, rise }: ClimbState): number {
  return completedM + (rise?.countedM ?? 0);
}

export function endRise(state: ClimbState): ClimbState {
  return { completedM: getClimbM(state), rise: null };
}

export function updateClimb(state: ClimbState, sample: ProfileSample): ClimbState {
  const { rise } = state;
  if (rise && !isEndOfRise(rise, sample)) return { ...state, rise: extendRise(rise, sample) };
  return {
    completedM: getClimbM(state),
    rise: { valley: sample, peakAltitudeM: sample.altitudeM, isMonotonic: true, countedM: 0 },
  };
}
