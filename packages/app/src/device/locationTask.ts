import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import { processFixes } from "../services/location/processFixes";
import type { Services } from "../services/types";
import { convertLocations } from "./convertLocations";

export const LOCATION_TASK_NAME = "slipface-location";

/** Call this from the entry file: the system unregisters a task that is undefined when an event arrives. */
export function defineLocationTask(servicesPromise: Promise<Services>): void {
  defineTask<{ locations?: LocationObject[] } | null | undefined>(
    LOCATION_TASK_NAME,
    async ({ data }) => {
      // An event can carry an error and no data. The rider sees that as a stale fix.
      if (!data?.locations) return;
      await processFixes(await servicesPromise, convertLocations(data.locations, "task"));
    },
  );
}
