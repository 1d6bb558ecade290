import { openGuidance } from "@slipface/app/src/components/guidance/openGuidance";
import { requestRoute } from "@slipface/app/src/services/routeRequests";
import { updateSettings } from "@slipface/app/src/services/settings/settingsService";
import type { Services } from "@slipface/app/src/services/types";
import type { GuidanceTarget } from "@slipface/shared/guidance";
import type { Settings } from "@slipface/shared/schemas";
import type { Simulator } from "./simulator/createSimulator";
import { loadBulkData } from "./simulator/loadBulkData";
import { loadSampleData } from "./simulator/loadSampleData";
import { startSampleRide } from "./simulator/rideActions";

/** Publishes the simulator as `globalThis.slipface`, for Playwright and the browser console. */
export function exposeSimulator(simulator: Simulator, services: Services): void {
  Object.assign(globalThis, {
    slipface: {
      ...simulator,
      services,
      loadBulkData: (sizeFactor: number) => loadBulkData(services, sizeFactor),
      openGuidance: (target: GuidanceTarget) => openGuidance(services, target),
      loadSampleData: () => loadSampleData(services),
      openRoute: (route: string) => requestRoute(services, route),
      startSampleRide: () => startSampleRide(simulator),
      updateSettings: (changes: Partial<Settings>) => updateSettings(services, changes),
    },
  });
}
