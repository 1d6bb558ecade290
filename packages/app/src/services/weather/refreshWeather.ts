import { retainKnownAlerts, weatherCacheSchema, type WeatherCache } from "@slipface/shared/weather";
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
    stores.session.setState({ writeError: String(error) });
  }
  stores.weather.setState({
    cache,
    isRefreshing: false,
    lastRefresh: { endedAtMs, hasFailed: !reply },
  });
}

/** Refreshes at the rider's request and, unlike an automatic refresh, reports a failure. */
export async function requestWeatherRefresh(services: Services): Promise<void> {
  await refreshWeather(services);
  const { isRefreshing, lastRefresh } = services.stores.weather.getState();
  if (!isRefreshing && lastRefresh?.hasFailed)
    showToast(services, { message: services.t("weather.refreshFailed") });
}
