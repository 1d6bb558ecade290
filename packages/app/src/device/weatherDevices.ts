import { addNetworkStateListener } from "expo-network";
import type { NetworkMonitor, WeatherDevices } from "../services/weather/weatherDevices";
import { createWeatherSource } from "./weatherSource";
import { weatherStorage } from "./weatherStorage";

const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(state.isInternetReachable === true),
    );
    return () => subscription.remove();
  },
};

export function createWeatherDevices(apiBaseUrl: string): WeatherDevices {
  return { network, source: createWeatherSource(apiBaseUrl), storage: weatherStorage };
}
