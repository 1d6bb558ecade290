import type { Services } from "./types";

/** Asks the interface to open `route` as soon as it is mounted. */
export function requestRoute({ stores }: Services, route: string): void {
  stores.session.setState({ pendingRoute: route });
}

export function clearPendingRoute({ stores }: Services): void {
  stores.session.setState({ pendingRoute: null });
}
