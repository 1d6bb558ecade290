import type { SurfaceDevices } from "../../services/surfaces/surfaceDevices";
import { createAlertNotifier } from "../alertNotifier";
import { systemClock } from "../systemClock";
import { createNotificationSurface } from "./ongoingNotification";
import { createRideActionSource } from "./rideActionSource";
import { createWidgetPublisher } from "./widgetPublisher";

export function createSurfaceDevices(): SurfaceDevices {
  return {
    actions: createRideActionSource(),
    guidance: createNotificationSurface(systemClock, createAlertNotifier()),
    widgets: createWidgetPublisher(systemClock),
  };
}
