import { isFixMarkable } from "@slipface/shared/location";
import type { LocationAccess } from "../../stores/locationStore";
import type { Services } from "../types";
import { syncLocationMode } from "./syncLocationMode";

async function applyAccess(services: Services, access: LocationAccess): Promise<LocationAccess> {
  services.stores.location.setState({ access });
  await syncLocationMode(services);
  return access;
}

export async function refreshLocationAccess(services: Services): Promise<LocationAccess> {
  return applyAccess(services, await services.devices.permissions.getLocationAccess());
}

/** Neither platform reports a change of access, so it is polled whenever good fixes are not arriving. */
export async function refreshLocationAccessIfSilent(services: Services): Promise<void> {
  const { access, fix, mode } = services.stores.location.getState();
  const hasGoodFix = fix !== null && isFixMarkable(fix, services.devices.clock.getNowMs());
  if (access !== "granted" || mode === "off" || !hasGoodFix) await refreshLocationAccess(services);
}

/** Shows the system's while-using permission dialog. */
export async function requestLocationAccess(services: Services): Promise<LocationAccess> {
  return applyAccess(services, await services.devices.permissions.requestLocationAccess());
}

/** Returns whether precise location is available, after asking for it or prompting to open the settings. */
export async function ensureLocationAccess(services: Services): Promise<boolean> {
  let access = await refreshLocationAccess(services);
  if (access === "undetermined") access = await requestLocationAccess(services);
  services.stores.location.setState({ isAccessPromptVisible: access !== "granted" });
  return access === "granted";
}

export function dismissAccessPrompt({ stores }: Services): void {
  stores.location.setState({ isAccessPromptVisible: false });
}

/** Takes the rider to wherever the current access problem is fixed. */
export async function resolveLocationAccess(services: Services): Promise<void> {
  dismissAccessPrompt(services);
  const { access } = services.stores.location.getState();
  if (access === "undetermined") await requestLocationAccess(services);
  else if (access === "disabled") await services.devices.permissions.openLocationSettings();
  else await services.devices.permissions.openAppSettings();
}
