import type { LatLon } from "@slipface/shared/geo";
import type { Camp } from "@slipface/shared/schemas";
import { insertCamp, listCamps } from "../../db/campRepository";
import { commitChanges } from "../commitChanges";
import { requestPosition } from "../location/requestPosition";
import { showToast } from "../toasts";
import type { Services } from "../types";

export function loadCamps({ database, stores }: Services): void {
  const [camp = null, ...earlierCamps] = listCamps(database);
  stores.camp.setState({ camp, earlierCamps });
}

/** Makes `camp` the current camp and returns whether it was stored. */
export function saveCamp(services: Services, camp: Camp): boolean {
  const isCommitted = commitChanges(services, (transaction) => insertCamp(transaction, camp));
  if (isCommitted) loadCamps(services);
  return isCommitted;
}

/** A restored camp also gets the current time, because the watch keeps the latest `markedAt`. */
function saveCampNow(services: Services, { lat, lon }: LatLon): boolean {
  return saveCamp(services, {
    lat,
    lon,
    markedAt: new Date(services.devices.clock.getNowMs()).toISOString(),
  });
}

export function restoreCamp(services: Services, camp: Camp): void {
  if (saveCampNow(services, camp)) showToast(services, { message: services.t("camp.restored") });
}

/** Moves camp to `position`, with a toast that offers Undo if a camp was replaced. */
export function setCamp(services: Services, position: LatLon): boolean {
  const { stores, t } = services;
  const previousCamp = stores.camp.getState().camp;
  if (!saveCampNow(services, position)) return false;

  if (previousCamp) {
    const action = { label: t("common.undo"), onPress: () => restoreCamp(services, previousCamp) };
    showToast(services, { message: t("camp.replaced"), action });
  } else {
    showToast(services, { message: t("camp.marked") });
  }
  return true;
}

/** Marks camp at the rider's position, waiting for a good fix if necessary. */
export async function markCamp(services: Services): Promise<boolean> {
  const fix = await requestPosition(services);
  return fix !== null && setCamp(services, fix);
}
