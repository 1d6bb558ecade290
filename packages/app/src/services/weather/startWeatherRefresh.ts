import { MINUTE_MS } from "@slipface/shared/units";
import type { Unsubscribe } from "../devices";
import type { Services } from "../types";
import { refreshWeather } from "./refreshWeather";

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
/** A weak signal can become usable without any network event. */
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Refreshes now, when signal returns, and at intervals while the app is in the foreground. */
export function startWeatherRefresh(services: Services): Unsubscribe {
  const { devices, stores } = services;
  void refreshWeather(services);

  // The system also sends an event for each change of an existing connection.
  let wasOnline = false;
  const unsubscribeNetwork = devices.weather.network.subscribe((isOnline) => {
    if (isOnline && !wasOnline) void refreshWeather(services);
    wasOnline = isOnline;
  });

  const unsubscribeSession = stores.session.subscribe(({ isActive, nowMs }) => {
    const { lastRefresh } = stores.weather.getState();
    if (!isActive || !lastRefresh) return;
    const intervalMs = lastRefresh.hasFailed ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS;
    if (nowMs - lastRefresh.endedAtMs >= intervalMs) void refreshWeather(services);
  });

  return () => {
    unsubscribeNetwork();
    unsubscribeSession();
  };
}
