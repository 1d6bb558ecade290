// Every change of status runs in the fix queue, so that it falls between two batches.
import { pauseRecorder, resumeRecorder } from "@slipface/shared/recording";
import { IDLE_RECORDING, type RecordingState } from "../../stores/recordingStore";
import { commitChanges } from "../commitChanges";
import { ensureLocationAccess } from "../location/locationAccess";
import { syncLocationMode } from "../location/syncLocationMode";
import type { Services } from "../types";
import { requestRidePermissions } from "./recordingPermissions";
import { commitRideDraft, writeRideDraft } from "./rideDraft";
import { advanceTimer } from "./rideTimer";
import { syncSignalWarning } from "./signalWarning";

/** Applies `changes` in memory and starts the location task. If the system refuses, it reverts them. */
async function startLocationTask(
  services: Services,
  changes: Partial<RecordingState>,
): Promise<boolean> {
  const store = services.stores.recording;
  const previousState = store.getState();
  store.setState({ ...changes, status: "recording", endReason: null, dialog: null });
  if (await syncLocationMode(services)) return true;

  store.setState({ ...previousState, endReason: null, dialog: "startRefused" });
  return false;
}

async function createRide(services: Services): Promise<boolean> {
  const { clock, createUuid } = services.devices;
  const store = services.stores.recording;
  if (store.getState().status !== "idle") return true;

  const nowMs = clock.getNowMs();
  const timer = { startedAtMs: nowMs, checkpointAtMs: nowMs, elapsedMs: 0 };
  if (!(await startLocationTask(services, { trackDraftId: createUuid(), timer }))) return false;

  if (!commitChanges(services, (transaction) => writeRideDraft(transaction, store.getState()))) {
    store.setState(IDLE_RECORDING);
    await syncLocationMode(services);
    return false;
  }
  await syncSignalWarning(services);
  return true;
}

/** Starts a ride unless one exists, and returns whether one exists now. A refused start leaves no draft. */
export async function startRecording(services: Services): Promise<boolean> {
  if (!(await ensureLocationAccess(services))) return false;
  if (!(await services.enqueueTask(() => createRide(services)))) return false;
  // These come last: a permission screen puts the app in the background, where Android refuses the task.
  await requestRidePermissions(services);
  return true;
}

/** Continues a paused, stopped or interrupted ride in a new segment. */
export async function resumeRecording(services: Services): Promise<void> {
  if (!(await ensureLocationAccess(services))) {
    // The access prompt cannot open above the Save sheet or the recovery dialog.
    await pauseRecording(services);
    return;
  }
  await services.enqueueTask(async () => {
    const store = services.stores.recording;
    const state = store.getState();
    if (state.status !== "paused") return;

    const timer = advanceTimer(state, services.devices.clock.getNowMs());
    await startLocationTask(services, { timer, recorder: resumeRecorder(state.recorder) });
    commitRideDraft(services, store.getState());
    await syncSignalWarning(services);
  });
}

function suspendRide(services: Services, endReason: RecordingState["endReason"]): Promise<void> {
  return services.enqueueTask(async () => {
    const state = services.stores.recording.getState();
    if (state.status === "idle") return;

    const timer = advanceTimer(state, services.devices.clock.getNowMs());
    commitRideDraft(services, {
      ...state,
      status: "paused",
      endReason,
      timer,
      recorder: pauseRecorder(state.recorder),
    });
    await syncLocationMode(services);
    await syncSignalWarning(services);
  });
}

/** Pauses the ride, and closes the Save sheet or the recovery dialog. */
export function pauseRecording(services: Services): Promise<void> {
  return suspendRide(services, null);
}

/** Pauses the ride, releases the GPS and opens the Save sheet. */
export function stopRecording(services: Services): Promise<void> {
  return suspendRide(services, "stopped");
}
