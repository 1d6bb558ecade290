import { MINUTE_MS } from "@slipface/shared/units";
import { buildWeatherView, type WeatherView } from "@slipface/shared/weather";
import { useAppStore, useAppStoreWhileFocused } from "../../hooks/useAppStore";
import { WEATHER_POSITION } from "../../services/weather/weatherPosition";

/** Returns the saved weather as it applies now. A focused screen re-renders at each minute of the cache's age. */
export function useWeatherView(): { view: WeatherView | null; nowMs: number } {
  const cache = useAppStore("weather", (weather) => weather.cache);
  const fetchedAtMs = cache ? Date.parse(cache.fetchedAt) : 0;
  const nowMs = useAppStoreWhileFocused(
    "session",
    (session) => session.nowMs - ((session.nowMs - fetchedAtMs) % MINUTE_MS),
  );
  return { view: cache && buildWeatherView(cache, nowMs, WEATHER_POSITION), nowMs };
}
