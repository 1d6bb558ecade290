import { weatherCacheSchema } from "@slipface/shared/weather";
import type { Services } from "../types";

export async function loadWeather({ devices, stores }: Services): Promise<void> {
  try {
    const json = await devices.weather.storage.readJson();
    if (json !== null)
      stores.weather.setState({ cache: weatherCacheSchema.parse(JSON.parse(json)) });
  } catch {
    // An unreadable cache must not stop the launch; the next refresh overwrites it.
  }
}
