import { randomUUID } from "expo-crypto";
import type { AppConfig } from "../services/appConfig";
import type { Devices } from "../services/devices";
import { createAlertNotifier } from "./alertNotifier";
import { compass } from "./compass";
import { display } from "./display";
import { createFileDevice } from "./fileDevice";
import { lifecycle } from "./lifecycle";
import { createLocationSource } from "./locationSource";
import { permissions } from "./permissions";
import { createSurfaceDevices } from "./surfaces/createSurfaceDevices";
import { systemActions } from "./systemActions";
import { systemClock } from "./systemClock";
import { createWatchLink } from "./watchLink";
import { createWeatherDevices } from "./weatherDevices";

export function createDevices(config: AppConfig): Devices {
  return {
    alertNotifier: createAlertNotifier(),
    clock: systemClock,
    compass,
    createUuid: randomUUID,
    display,
    files: createFileDevice(),
    lifecycle,
    location: createLocationSource(),
    permissions,
    surfaces: createSurfaceDevices(),
    system: systemActions,
    watch: createWatchLink(systemClock),
    weather: createWeatherDevices(config.apiBaseUrl),
  };
}
