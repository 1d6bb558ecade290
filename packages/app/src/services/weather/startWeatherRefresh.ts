import type { Unsubscribe } from "../devices";
import type { Services } from "../types";

export function startWeatherRefresh(services: Services): Unsubscribe {
  return services.stores.weather.subscribe(() => undefined);
}
