import type { FileDevice } from "@slipface/app/src/services/tracks/fileDevice";
import type { Simulator } from "../simulator/createSimulator";

export function createFileStandIn(simulator: Simulator): FileDevice {
  return { simulator };
}
