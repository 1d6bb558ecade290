import type { Unsubscribe } from "../devices";

export interface WeatherSource {
  /** Resolves with the reply's unvalidated body. It takes no position, so it cannot send the rider's. */
  fetchWeather: () => Promise<unknown>;
}

export interface WeatherStorage {
  readJson: () => Promise<string | null>;
  writeJson: (json: string) => Promise<void>;
}

export interface NetworkMonitor {
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface WeatherDevices {
  network: NetworkMonitor;
  source: WeatherSource;
  storage: WeatherStorage;
}
