import type { WeatherDevices } from "../services/weather/weatherDevices";

export function createWeatherDevices(apiBaseUrl: string): WeatherDevices {
  return { apiBaseUrl };
}
