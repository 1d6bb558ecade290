import pLimit from "p-limit";
import { migrateDatabase } from "../db/migrateDatabase";
import { createI18n } from "../i18n";
import { createStores } from "../stores";
import { loadCamps } from "./camp/campService";
import { loadClosureAlerts } from "./closures/closureAlertService";
import { loadGuidance } from "./guidance/guidanceService";
import { processFixes } from "./location/processFixes";
import { syncLocationMode } from "./location/syncLocationMode";
import { loadRecording } from "./recording/loadRecording";
import { loadSettings } from "./settings/settingsService";
import { startSurfaces } from "./surfaces/surfaceService";
import { loadTracks } from "./tracks/loadTracks";
import type { ServiceDependencies, Services } from "./types";
import { startWatchSync } from "./watch/startWatchSync";
import { loadWaypoints } from "./waypoints/waypointService";
import { loadWeather } from "./weather/loadWeather";

function trackLifecycle({ devices, stores }: Services): void {
  function setIsActive(isActive: boolean): void {
    stores.session.setState({ isActive, nowMs: devices.clock.getNowMs() });
  }
  setIsActive(devices.lifecycle.isActive());
  devices.lifecycle.subscribe(setIsActive);
}

/** Migrates the database, fills the stores and resumes whatever was running. It needs no React tree. */
export async function createServices(dependencies: ServiceDependencies): Promise<Services> {
  const { database, devices } = dependencies;
  await migrateDatabase(database);
  const i18n = await createI18n();
  const services: Services = {
    ...dependencies,
    stores: createStores(),
    i18n,
    t: i18n.t,
    enqueueSurfaceTask: pLimit(1),
    enqueueTask: pLimit(1),
  };

  trackLifecycle(services);
  services.stores.location.setState({ access: await devices.permissions.getLocationAccess() });
  loadSettings(services);
  loadCamps(services);
  loadWaypoints(services);
  loadTracks(services);
  loadClosureAlerts(services);
  loadRecording(services);
  loadGuidance(services);
  await loadWeather(services);
  startSurfaces(services);

  devices.location.setListener((fixes) => processFixes(services, fixes));
  await syncLocationMode(services);
  startWatchSync(services);
  return services;
}
