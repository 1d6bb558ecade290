import { SECOND_MS } from "@slipface/shared/units";
import type { Unsubscribe } from "./devices";
import { startExternalActions } from "./externalActions/handleExternalAction";
import { startWakeLockSync } from "./guidance/startWakeLockSync";
import { startCompassSync } from "./location/compassService";
import { refreshLocationAccess, refreshLocationAccessIfSilent } from "./location/locationAccess";
import type { Services } from "./types";
import { startWeatherRefresh } from "./weather/startWeatherRefresh";

/**
 * Samples the clock once a second while the app is active. Location access is rechecked on a tick
 * and not in the lifecycle listener, where adding a position subscription can crash Android.
 */
function startClockTicks(services: Services): Unsubscribe {
  const { devices, stores } = services;
  let cancelTimer: Unsubscribe | undefined;

  function scheduleTick(): void {
    cancelTimer?.();
    if (!stores.session.getState().isActive) return;
    cancelTimer = devices.clock.startTimer(() => {
      stores.session.setState({ nowMs: devices.clock.getNowMs() });
      void refreshLocationAccessIfSilent(services);
      scheduleTick();
    }, SECOND_MS);
  }

  scheduleTick();
  const unsubscribe = stores.session.subscribe((state, previousState) => {
    if (state.isActive !== previousState.isActive) scheduleTick();
  });
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}

/** Starts the work that only a mounted interface needs. */
export function startSession(services: Services): Unsubscribe {
  void refreshLocationAccess(services);
  const subscriptions = [
    startClockTicks(services),
    startCompassSync(services),
    startExternalActions(services),
    startWakeLockSync(services),
    startWeatherRefresh(services),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
