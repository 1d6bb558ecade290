import type { LocationFix } from "@slipface/shared/location";
import {
  extendLiveLine,
  getLastAcceptedFix,
  recordFixes,
  skipCachedFix,
} from "@slipface/shared/recording";
import type { FixUpdate } from "../location/fixUpdate";
import type { Services } from "../types";
import { isRideInProgress } from "./isRideInProgress";
import { prepareDraftUpdate } from "./rideDraft";
import { advanceTimer } from "./rideTimer";
import { syncSignalWarning } from "./signalWarning";

export function prepareRecordingUpdate(
  services: Services,
  fixes: readonly LocationFix[],
): FixUpdate | null {
  const state = services.stores.recording.getState();
  const [firstFix] = fixes;
  if (!firstFix || !isRideInProgress(state)) return null;

  const initialRecorder = skipCachedFix(state.recorder, firstFix, state.timer.checkpointAtMs);
  const { state: recorder, points } = recordFixes(initialRecorder, fixes);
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
