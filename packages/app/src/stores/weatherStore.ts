import type { WeatherCache } from "@slipface/shared/weather";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface WeatherState {
  cache: WeatherCache | null;
  isRefreshing: boolean;
  /** The outcome of the last finished refresh; null before the first. */
  lastRefresh: { endedAtMs: number; hasFailed: boolean } | null;
}

export function createWeatherStore(): StoreApi<WeatherState> {
  return createStore<WeatherState>(() => ({ cache: null, isRefreshing: false, lastRefresh: null }));
}
