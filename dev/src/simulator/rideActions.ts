import type { Services } from "@slipface/app/src/services/types";
import { resolveDestination } from "@slipface/app/src/services/guidance/resolveDestination";
import type { Simulator } from "./createSimulator";
import { generateSampleRide } from "./sampleRide";

/** Starts a 15-minute ride to the southeast. From "Open dunes" it retraces the first sample track. */
export function startSampleRide({ store, clock, startRide }: Simulator): void {
  startRide(
    generateSampleRide({
      start: store.getState().position,
      startTimeMs: clock.getNowMs(),
      durationS: 900,
      directionRad: 2.6,
    }),
  );
}

export function startRideToDestination(
  { store, appendLog, startRide }: Simulator,
  services: Services,
): void {
  const destination = resolveDestination(services);
  if (destination) startRide([store.getState().position, destination]);
  else appendLog("No destination: tap Go first");
}
