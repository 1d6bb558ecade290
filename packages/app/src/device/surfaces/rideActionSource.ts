import { requireNativeModule, type EventSubscription } from "expo";
import type { ActionRequest } from "../../services/externalActions/externalAction";
import type { ActionSource } from "../../services/surfaces/surfaceDevices";

interface NativeRequest {
  id: string;
  name: string;
  destination: string;
  createdAtMs: number;
  /** True if the request came through the alias that any app can start. */
  isExported: boolean;
  callerPackage: string | null;
}

/** Implemented in modules/ride-actions. */
interface RideActionsModule {
  activityComponent: string;
  takeRequests: () => NativeRequest[];
  addListener: (eventName: "onRequest", listener: () => void) => EventSubscription;
}

const ASSISTANT_PACKAGE = "com.google.android.googlequicksearchbox";

function convertRequest({ isExported, callerPackage, ...request }: NativeRequest): ActionRequest {
  return { ...request, isTrusted: !isExported || callerPackage === ASSISTANT_PACKAGE };
}

/** Widgets, tiles, launcher shortcuts and App Actions all start one activity, which queues a request. */
export function createRideActionSource(): ActionSource {
  const rideActions = requireNativeModule<RideActionsModule>("RideActions");
  return {
    subscribe(listener) {
      function deliverRequests(): void {
        for (const request of rideActions.takeRequests()) listener(convertRequest(request));
      }
      const subscription = rideActions.addListener("onRequest", deliverRequests);
      deliverRequests();
      return () => subscription.remove();
    },
    buildActionUrl: (name) =>
      `intent:#Intent;action=${name};component=${rideActions.activityComponent};end`,
    // Assistant passes the spoken name as text and needs no list.
    publishDestinations: () => Promise.resolve(),
  };
}
