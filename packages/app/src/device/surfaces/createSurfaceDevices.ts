// The iOS adapters. Android resolves createSurfaceDevices.android.ts.
import type { SurfaceDevices } from "../../services/surfaces/surfaceDevices";
import { systemClock } from "../systemClock";
import { createAppIntentSource } from "./appIntentSource";
import { createLiveActivitySurface } from "./liveActivity";
import { createWidgetPublisher } from "./widgetPublisher";

export function createSurfaceDevices(): SurfaceDevices {
  return {
    actions: createAppIntentSource(systemClock),
    guidance: createLiveActivitySurface(),
    widgets: createWidgetPublisher(systemClock),
  };
}
