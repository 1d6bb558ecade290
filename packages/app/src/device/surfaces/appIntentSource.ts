import * as AppIntents from "expo-app-intents";
import { randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import type { Clock, Unsubscribe } from "../../services/devices";
import { buildWidgetLink, parseWidgetLink } from "../../services/externalActions/actionLinks";
import type { ActionRequest } from "../../services/externalActions/externalAction";
import type { ActionSource } from "../../services/surfaces/surfaceDevices";

type RequestListener = (request: ActionRequest) => void;

/** The kind that app-intents/DestinationEntity.swift queries. */
const ENTITY_KIND = "destination";

function subscribeToIntents(listener: RequestListener): Unsubscribe {
  async function deliverInvocation({
    id,
    name,
    params,
    createdAt,
  }: AppIntents.AppIntentInvocation): Promise<void> {
    listener({
      id,
      name,
      destination: params.destination,
      createdAtMs: createdAt,
      isTrusted: true,
    });
    await AppIntents.removePendingInvocationAsync(id);
  }

  async function deliverPendingInvocations(): Promise<void> {
    await Promise.all((await AppIntents.getPendingInvocationsAsync()).map(deliverInvocation));
  }

  // These reject only for an unreadable queue, which the library then empties.
  const subscription = AppIntents.addAppIntentListener(
    (invocation) => void Promise.allSettled([deliverInvocation(invocation)]),
  );
  void Promise.allSettled([deliverPendingInvocations()]);
  return () => subscription.remove();
}

function subscribeToWidgetLinks(clock: Clock, listener: RequestListener): Unsubscribe {
  function deliverLink(url: string | null): void {
    const link = url === null ? null : parseWidgetLink(url);
    if (!link) return;
    // iOS keeps the last URL for the life of the process, and a reload would deliver it again.
    Linking.clearInitialURL();
    listener({ ...link, id: randomUUID(), createdAtMs: clock.getNowMs(), isTrusted: false });
  }

  const subscription = Linking.addEventListener("url", ({ url }) => deliverLink(url));
  deliverLink(Linking.getLinkingURL());
  return () => subscription.remove();
}

/** Siri, controls and the Action button run App Intents; widgets open links. */
export function createAppIntentSource(clock: Clock): ActionSource {
  return {
    subscribe(listener) {
      const unsubscribeFromIntents = subscribeToIntents(listener);
      const unsubscribeFromLinks = subscribeToWidgetLinks(clock, listener);
      return () => {
        unsubscribeFromIntents();
        unsubscribeFromLinks();
      };
    },
    buildActionUrl: buildWidgetLink,
    publishDestinations: (destinations) =>
      AppIntents.setEntityCatalogAsync(ENTITY_KIND, destinations),
  };
}
