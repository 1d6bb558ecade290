import { createDevices } from "./src/device/createDevices";
import { defineLocationTask } from "./src/device/locationTask";
import { createDeviceMapView } from "./src/device/map/createDeviceMapView";
import { openDatabase } from "./src/device/openDatabase";
import { readAppConfig } from "./src/readAppConfig";
import { registerApp } from "./src/registerApp";
import { createServices } from "./src/services/createServices";
import type { Services } from "./src/services/types";

const config = readAppConfig();

async function startServices(): Promise<Services> {
  return createServices({
    config,
    database: await openDatabase("slipface.db"),
    devices: createDevices(config),
  });
}

// Module scope: a headless start has no React tree, and shares this one instance with the interface.
const servicesPromise = startServices();
defineLocationTask(servicesPromise);
registerApp(
  servicesPromise.then((services) => ({ services, MapView: createDeviceMapView(config) })),
);
