import { isFixStale, type LocationFix } from "@slipface/shared/location";
import {
  extendLiveLine,
  getLastAcceptedFix,
  recordFixes,
  skipFix,
  type RecorderState,
} from "@slipface/shared/recording";
import type { RecordingState } from "../../stores/recordingStore";
import type { FixUpdate } from "../location/fixUpdate";
import type { Services } from "../types";
import { isRideInProgress } from "./isRideInProgress";
import { prepareDraftUpdate } from "./rideDraft";
import { advanceTimer } from "./rideTimer";
import { syncSignalWarning } from "./signalWarning";

/** The task's first fix can be the system's cached position, from long before the ride. */
function skipCachedFix(
  { recorder, timer }: RecordingState,
  fix: LocationFix | undefined,
): RecorderState {
  const isCached =
    fix && getLastAcceptedFix(recorder) === null && isFixStale(fix, timer.startedAtMs);
  return isCached ? skipFix(recorder, fix) : recorder;
}

export function prepareRecordingUpdate(
  services: Services,
  fixes: readonly LocationFix[],
): FixUpdate | null {
  const state = services.stores.recording.getState();
  if (!isRideInProgress(state)) return null;

  const { state: recorder, points } = recordFixes(skipCachedFix(state, fixes[0]), fixes);
  if (recorder === state.recorder) return null;

  const hasAcceptedFix = getLastAcceptedFix(recorder) !== getLastAcceptedFix(state.recorder);
  const update = prepareDraftUpdate(services, {
    ...state,
    recorder,
    timer: hasAcceptedFix ? advanceTimer(state, services.devices.clock.getNowMs()) : state.timer,
    liveLine: extendLiveLine(state.liveLine, points),
    unsavedPoints: [...state.unsavedPoints, ...points],
  });
  const shouldPostponeWarning = hasAcceptedFix && state.status === "recording";
  return shouldPostponeWarning
    ? { ...update, runEffects: () => syncSignalWarning(services) }
    : update;
}
