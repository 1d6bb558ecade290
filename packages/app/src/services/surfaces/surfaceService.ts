import { linkTokenDocument } from "../../db/externalActionRepository";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";
import {
  resetRefusedGuidance,
  stopGuidanceSurface,
  syncGuidanceSurface,
} from "./syncGuidanceSurface";
import { syncWidgets } from "./syncWidgets";

function loadLinkToken(services: Services): void {
  const { database, devices, stores } = services;
  const savedToken = linkTokenDocument.read(database);
  const linkToken = savedToken ?? devices.createUuid();
  if (savedToken === null) {
    commitChanges(services, (transaction) => linkTokenDocument.write(transaction, linkToken));
  }
  stores.surfaces.setState({ linkToken });
}

/** Brings the lock screen and the widgets up to date. It never rejects: the ride goes on without them. */
export async function syncSurfaces(services: Services): Promise<void> {
  await Promise.allSettled([
    services.enqueueSurfaceTask(() => syncWidgets(services)),
    services.enqueueSurfaceTask(() => syncGuidanceSurface(services)),
  ]);
}

/**
 * Recovers or removes the surface that an earlier process left, then follows the stores.
 * It needs no timer: the session store ticks while the app is active, and fixes sync otherwise.
 */
export function startSurfaces(services: Services): void {
  const { camp, guidance, session, settings, weather } = services.stores;
  loadLinkToken(services);
  if (guidance.getState().target === null) {
    void Promise.allSettled([services.enqueueSurfaceTask(() => stopGuidanceSurface(services))]);
  }

  session.subscribe((state, previousState) => {
    if (state.isActive && !previousState.isActive) resetRefusedGuidance(services);
  });
  for (const store of [camp, guidance, session, settings, weather]) {
    store.subscribe(() => void syncSurfaces(services));
  }
  void syncSurfaces(services);
}
