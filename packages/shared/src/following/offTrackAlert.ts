import { z } from "zod";

const OFF_TRACK_DELAY_MS = 10_000;
/** Hysteresis: without it, GPS drift at the threshold would repeat the vibration. */
const REARM_THRESHOLD_RATIO = 0.7;

export const offTrackAlertSchema = z.object({
  /** Time of the first of the consecutive fixes beyond the threshold. */
  outsideSinceMs: z.number().nullable(),
  /** Whether the banner shows. */
  isActive: z.boolean(),
  /** Whether the next activation vibrates. */
  isArmed: z.boolean(),
});

export type OffTrackAlert = z.infer<typeof offTrackAlertSchema>;

/** "offTrack" is emitted only when the alert must vibrate; "backOnTrack" whenever the banner clears. */
export type OffTrackEvent = "offTrack" | "backOnTrack";

export const INITIAL_OFF_TRACK_ALERT: OffTrackAlert = {
  outsideSinceMs: null,
  isActive: false,
  isArmed: true,
};

export function updateOffTrackAlert(
  alert: OffTrackAlert,
  fixTimeMs: number,
  crossTrackM: number,
  offTrackM: number,
): { alert: OffTrackAlert; events: OffTrackEvent[] } {
  if (crossTrackM <= offTrackM) {
    const isArmed = alert.isArmed || crossTrackM <= REARM_THRESHOLD_RATIO * offTrackM;
    return {
      alert: { outsideSinceMs: null, isActive: false, isArmed },
      events: alert.isActive ? ["backOnTrack"] : [],
    };
  }

  // The minimum restarts the delay after a backward clock step.
  const outsideSinceMs = Math.min(alert.outsideSinceMs ?? fixTimeMs, fixTimeMs);
  if (fixTimeMs - outsideSinceMs < OFF_TRACK_DELAY_MS) {
    return { alert: { ...alert, outsideSinceMs }, events: [] };
  }
  return {
    alert: { outsideSinceMs, isActive: true, isArmed: false },
    events: alert.isArmed ? ["offTrack"] : [],
  };
}
