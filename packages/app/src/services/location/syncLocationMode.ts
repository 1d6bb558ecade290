import type { LocationMode } from "../../stores/locationStore";
import { isRideInProgress } from "../recording/isRideInProgress";
import type { Services } from "../types";

function isTaskNeeded({ stores }: Services): boolean {
  return (
    isRideInProgress(stores.recording.getState()) || stores.guidance.getState().target !== null
  );
}

function selectIdleMode({ stores }: Services): LocationMode {
  const { access, mode } = stores.location.getState();
  if (access !== "granted" && access !== "approximate") return "off";
  // The system suspends a position subscription in the background, so an existing one is kept.
  return stores.session.getState().isActive || mode === "foreground" ? "foreground" : "off";
}

async function applyMode({ devices, stores, t }: Services, mode: LocationMode): Promise<boolean> {
  try {
    await devices.location.setMode(mode, {
      title: t("location.service.title"),
      body: t("location.service.body"),
    });
  } catch {
    return false;
  }
  stores.location.setState({ mode });
  return true;
}

/**
 * Starts or stops the location task and the position subscription to match what is running.
 * Returns false if the required mode could not start; the position subscription is then the fallback.
 */
export async function syncLocationMode(services: Services): Promise<boolean> {
  if (!isTaskNeeded(services)) return applyMode(services, selectIdleMode(services));

  // The task stays registered while `access` is "disabled", so that fixes resume when location is enabled.
  const { access } = services.stores.location.getState();
  const isPermitted = access !== "denied" && access !== "undetermined";
  if (isPermitted && (await applyMode(services, "background"))) return true;
  await applyMode(services, selectIdleMode(services));
  return false;
}
