// No timer runs in a suspended or killed app, so the warning is a scheduled notification that fixes postpone.
import { STALE_FIX_AGE_MS } from "@slipface/shared/location";
import { SECOND_MS } from "@slipface/shared/units";
import type { RecordingState } from "../../stores/recordingStore";
import type { RiderAlert } from "../devices";
import type { Services } from "../types";

const SIGNAL_WARNING_ID = "recordingSignalLost";
const RESCHEDULE_INTERVAL_MS = 5 * SECOND_MS;
const WARNING_DELAY_MS = STALE_FIX_AGE_MS + RESCHEDULE_INTERVAL_MS;

/** Fixes that the recorder rejects count as no signal. */
export function isSignalLost(
  { status, timer }: Pick<RecordingState, "status" | "timer">,
  nowMs: number,
): boolean {
  return status === "recording" && nowMs - timer.checkpointAtMs > STALE_FIX_AGE_MS;
}

export function buildSignalWarning({ t }: Services): RiderAlert {
  return {
    id: SIGNAL_WARNING_ID,
    title: t("recording.signalLost.notificationTitle"),
    body: t("recording.signalLost.notificationBody"),
  };
}

async function postponeWarning(services: Services): Promise<void> {
  const { devices, stores } = services;
  const nowMs = devices.clock.getNowMs();
  const scheduleAgeMs = Math.abs(
    nowMs - (stores.recording.getState().signalWarningScheduledAtMs ?? -Infinity),
  );
  if (scheduleAgeMs < RESCHEDULE_INTERVAL_MS) return;

  stores.recording.setState({ signalWarningScheduledAtMs: nowMs });
  const mayBeShown = scheduleAgeMs >= WARNING_DELAY_MS;
  if (mayBeShown) await devices.alertNotifier.cancelNotification(SIGNAL_WARNING_ID);
  await devices.alertNotifier.showNotification(buildSignalWarning(services), {
    shouldVibrate: stores.settings.getState().vibrate,
    delayS: WARNING_DELAY_MS / SECOND_MS,
  });
}

function cancelWarning({ devices, stores }: Services): Promise<void> {
  stores.recording.setState({ signalWarningScheduledAtMs: null });
  return devices.alertNotifier.cancelNotification(SIGNAL_WARNING_ID);
}

/** Postpones the warning while recording, and removes it otherwise. A refusal does not affect the ride. */
export async function syncSignalWarning(services: Services): Promise<void> {
  const isRecording = services.stores.recording.getState().status === "recording";
  await Promise.allSettled([isRecording ? postponeWarning(services) : cancelWarning(services)]);
}
