import type { WeatherDevices } from "@slipface/app/src/services/weather/weatherDevices";
import type { Simulator } from "../simulator/createSimulator";

export function createWeatherStandIns(simulator: Simulator, apiBaseUrl: string): WeatherDevices {
  return { simulator, apiBaseUrl };
}
