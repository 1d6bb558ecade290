import type { Services } from "../types";

export async function loadWeather(services: Services): Promise<void> {
  await Promise.resolve(services);
}
