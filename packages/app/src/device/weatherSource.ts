import { WEATHER_POINT } from "@slipface/catalog";
import axios from "axios";
import type { WeatherSource } from "../services/weather/weatherDevices";

const REQUEST_TIMEOUT_MS = 10_000;

export function createWeatherSource(apiBaseUrl: string): WeatherSource {
  return {
    async fetchWeather() {
      const response = await axios.get<unknown>(`${apiBaseUrl}/weather`, {
        params: WEATHER_POINT,
        timeout: REQUEST_TIMEOUT_MS,
      });
      return response.data;
    },
  };
}
