import { requestRoute } from "@slipface/app/src/services/routeRequests";
import { updateSettings } from "@slipface/app/src/services/settings/settingsService";
import type { Services } from "@slipface/app/src/services/types";
import type { Settings } from "@slipface/shared/schemas";
import type { Simulator } from "./simulator/createSimulator";
import { loadSampleData } from "./simulator/loadSampleData";
import { startSampleRide } from "./simulator/rideActions";

/** Publishes the simulator as `globalThis.slipface`, for Playwright and the browser console. */
export function exposeSimulator(simulator: Simulator, services: Services): void {
  Object.assign(globalThis, {
    slipface: {
      ...simulator,
      services,
      loadSampleData: () => loadSampleData(services),
      openRoute: (route: string) => requestRoute(services, route),
      startSampleRide: () => startSampleRide(simulator),
      updateSettings: (changes: Partial<Settings>) => updateSettings(services, changes),
    },
  });
}
