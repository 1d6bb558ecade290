import { isFixMarkable, type LocationFix } from "@slipface/shared/location";
import { MINUTE_MS } from "@slipface/shared/units";
import { showToast } from "../toasts";
import type { Services } from "../types";
import { ensureLocationAccess } from "./locationAccess";

/** A later fix would mark wherever the rider has ridden to since asking. */
const POSITION_REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

function waitForPosition(services: Services): Promise<LocationFix | null> {
  const { stores } = services;
  const { clock } = services.devices;
  const startedAtMs = clock.getNowMs();
  stores.location.setState({ positionRequest: { startedAtMs, isAccepted: false } });

  return new Promise((resolve) => {
    function finishRequest(fix: LocationFix | null): void {
      unsubscribe();
      cancelTimer();
      stores.location.setState({ positionRequest: null });
      resolve(fix);
    }
    function expireRequest(): void {
      finishRequest(null);
      showToast(services, { message: services.t("location.request.timedOut") });
    }
    const cancelTimer = clock.startTimer(expireRequest, POSITION_REQUEST_TIMEOUT_MS);
    const unsubscribe = stores.location.subscribe(({ fix, positionRequest }) => {
      const nowMs = clock.getNowMs();
      // The timer does not run while the phone is locked.
      const isExpired = nowMs - startedAtMs > POSITION_REQUEST_TIMEOUT_MS;
      if (!positionRequest) finishRequest(null);
      else if (isExpired) expireRequest();
      else if (fix && (positionRequest.isAccepted || isFixMarkable(fix, nowMs))) finishRequest(fix);
    });
  });
}

/**
 * Gets a fix that is good enough to store as the rider's position, waiting visibly if necessary.
 * Resolves to null without location access, if the rider cancels, on timeout, or if another request waits.
 */
export async function requestPosition(services: Services): Promise<LocationFix | null> {
  if (!(await ensureLocationAccess(services))) return null;
  const { fix, positionRequest } = services.stores.location.getState();
  if (fix && isFixMarkable(fix, services.devices.clock.getNowMs())) return fix;
  return positionRequest ? null : waitForPosition(services);
}

export function acceptCurrentFix({ stores }: Services): void {
  stores.location.setState(({ positionRequest }) => ({
    positionRequest: positionRequest && { ...positionRequest, isAccepted: true },
  }));
}

export function cancelPositionRequest({ stores }: Services): void {
  stores.location.setState({ positionRequest: null });
}
