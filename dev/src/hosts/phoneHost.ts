import { createDeviceMapView } from "@slipface/app/src/device/map/createDeviceMapView";
import { openDatabase } from "@slipface/app/src/device/openDatabase";
import type { AppConfig } from "@slipface/app/src/services/appConfig";
import type { Host } from "./host";

export async function loadHost(config: AppConfig): Promise<Host> {
  // A separate file keeps simulated rides out of the production entry's data.
  return {
    database: await openDatabase("slipface-simulator.db"),
    MapView: createDeviceMapView(config),
  };
}
