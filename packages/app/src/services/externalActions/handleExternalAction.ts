import { MINUTE_MS, SECOND_MS } from "@slipface/shared/units";
import { handledRequestsDocument } from "../../db/externalActionRepository";
import { commitChanges } from "../commitChanges";
import type { Unsubscribe } from "../devices";
import { requestRoute } from "../routeRequests";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { buildConfirmationRoute } from "./actionLinks";
import { externalActionSchema, type ActionRequest } from "./externalAction";
import { runExternalAction } from "./runExternalAction";
import { listVoiceDestinations } from "./voiceDestinations";

/** An older request would mark wherever the rider has ridden to since. */
const MAX_REQUEST_AGE_MS = MINUTE_MS;
/** A second Mark Camp this soon is a double press, and would make Undo restore the first one. */
const DEBOUNCE_INTERVAL_MS = 3 * SECOND_MS;
const MAX_HANDLED_REQUEST_COUNT = 20;

/** Records `request` as handled. Returns false for a second delivery or a double press. */
function claimRequest(services: Services, { id, name, createdAtMs }: ActionRequest): boolean {
  const handledRequests = handledRequestsDocument.read(services.database) ?? [];
  const isRepeat = handledRequests.some(
    (handled) =>
      handled.id === id ||
      (handled.name === name && Math.abs(createdAtMs - handled.createdAtMs) < DEBOUNCE_INTERVAL_MS),
  );
  if (isRepeat) return false;

  const latestRequests = [...handledRequests, { id, name, createdAtMs }].slice(
    -MAX_HANDLED_REQUEST_COUNT,
  );
  commitChanges(services, (transaction) =>
    handledRequestsDocument.write(transaction, latestRequests),
  );
  return true;
}

/** Neither the location task nor a permission dialog can start in the background. */
function waitUntilActive({ stores }: Services): Promise<void> {
  if (stores.session.getState().isActive) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = stores.session.subscribe(({ isActive }) => {
      if (!isActive) return;
      unsubscribe();
      resolve();
    });
  });
}

/** The one path of every request from a widget, control, shortcut or voice assistant. */
export async function handleExternalAction(
  services: Services,
  request: ActionRequest,
): Promise<void> {
  const { devices, stores, t } = services;
  const action = externalActionSchema.safeParse(request).data;
  if (!action || !claimRequest(services, request)) return;
  await waitUntilActive(services);

  const isTrusted = request.isTrusted || request.linkToken === stores.surfaces.getState().linkToken;
  if (Math.abs(devices.clock.getNowMs() - request.createdAtMs) > MAX_REQUEST_AGE_MS) {
    showToast(services, { message: t("surfaces.actions.expired") });
  } else if (isTrusted && stores.settings.getState().disclaimerAccepted) {
    await runExternalAction(services, action);
  } else {
    // At first launch the route opens once the rider is past the disclaimer.
    requestRoute(services, buildConfirmationRoute(action));
  }
}

export function startExternalActions(services: Services): Unsubscribe {
  const { actions } = services.devices.surfaces;
  // After a failure the assistant keeps the destinations of the previous launch.
  void Promise.allSettled([actions.publishDestinations(listVoiceDestinations(services))]);
  return actions.subscribe((request) => void handleExternalAction(services, request));
}
