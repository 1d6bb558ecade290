import { retainKnownAlerts, weatherCacheSchema, type WeatherCache } from "@slipface/shared/weather";
import { reportWriteError } from "../commitChanges";
import { showToast } from "../toasts";
import type { Services } from "../types";

/** A CDN or a second server can reply with older data than the phone holds. */
function selectNewerWeather(
  reply: WeatherCache,
  saved: WeatherCache | null,
  nowMs: number,
): WeatherCache {
  if (!saved) return reply;
  const savedAtMs = Date.parse(saved.fetchedAt);
  // A saved time in the future comes from a wrong clock, and would block every update.
  const isSavedNewer = savedAtMs > Date.parse(reply.fetchedAt) && savedAtMs <= nowMs;
  return isSavedNewer ? saved : retainKnownAlerts(reply, saved);
}

async function fetchValidWeather({ devices }: Services): Promise<WeatherCache | null> {
  try {
    return weatherCacheSchema.parse(await devices.weather.source.fetchWeather());
  } catch {
    // No signal, a timeout, a server error and a captive portal's page all mean the same to a rider.
    return null;
  }
}

/** Fetches and saves the weather, unless a refresh is already running. A failure keeps the cache. */
export async function refreshWeather(services: Services): Promise<void> {
  const { devices, stores } = services;
  if (stores.weather.getState().isRefreshing) return;
  stores.weather.setState({ isRefreshing: true });

  const reply = await fetchValidWeather(services);
  const endedAtMs = devices.clock.getNowMs();
  const saved = stores.weather.getState().cache;
  const cache = reply ? selectNewerWeather(reply, saved, endedAtMs) : saved;
  try {
    if (cache !== saved) await devices.weather.storage.writeJson(JSON.stringify(cache));
  } catch (error) {
    reportWriteError(services, error);
  }
  stores.weather.setState({
    cache,
    isRefreshing: false,
    lastRefresh: { endedAtMs, hasFailed: !reply },
  });
}

function waitForRefreshEnd({ stores }: Services): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = stores.weather.subscribe(({ isRefreshing }) => {
      if (isRefreshing) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Refreshes at the rider's request, or waits for the running refresh, and reports a failure. */
export async function requestWeatherRefresh(services: Services): Promise<void> {
  const { stores, t } = services;
  if (stores.weather.getState().isRefreshing) await waitForRefreshEnd(services);
  else await refreshWeather(services);
  if (stores.weather.getState().lastRefresh?.hasFailed) {
    showToast(services, { message: t("weather.refreshFailed") });
  }
}
