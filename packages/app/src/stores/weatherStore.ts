import { createStore, type StoreApi } from "zustand/vanilla";

export interface WeatherState {
  cache: null;
}

export function createWeatherStore(): StoreApi<WeatherState> {
  return createStore<WeatherState>(() => ({ cache: null }));
}
