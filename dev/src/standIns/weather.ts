import { createWeatherSource } from "@slipface/app/src/device/weatherSource";
import { weatherStorage } from "@slipface/app/src/device/weatherStorage";
import type { WeatherDevices } from "@slipface/app/src/services/weather/weatherDevices";
import type { Simulator } from "../simulator/createSimulator";
import { buildSampleWeather } from "./weatherSample";

export function createWeatherStandIns(
  { clock, store }: Simulator,
  apiBaseUrl: string,
): WeatherDevices {
  const apiSource = createWeatherSource(apiBaseUrl);
  return {
    storage: weatherStorage,
    source: {
      async fetchWeather() {
        const { isOnline, usesLocalApi } = store.getState();
        if (!isOnline) throw new Error("The simulated phone is offline");
        return usesLocalApi ? apiSource.fetchWeather() : buildSampleWeather(clock.getNowMs());
      },
    },
    network: {
      subscribe: (listener) =>
        store.subscribe(({ isOnline }, previousState) => {
          if (isOnline !== previousState.isOnline) listener(isOnline);
        }),
    },
  };
}
