import type { Unsubscribe } from "../devices";
import type { Services } from "../types";

/** Runs the compass only while the app is active and something on screen shows a heading. */
export function startCompassSync({ devices, stores }: Services): Unsubscribe {
  let unsubscribeCompass: Unsubscribe | null = null;

  function stopCompass(): void {
    unsubscribeCompass?.();
    unsubscribeCompass = null;
    stores.location.setState({ compass: null });
  }

  function syncCompass(): void {
    const isNeeded =
      stores.session.getState().isActive && stores.location.getState().compassSubscriberCount > 0;
    if (!isNeeded) stopCompass();
    else
      unsubscribeCompass ??= devices.compass.subscribe((compass) =>
        stores.location.setState({ compass }),
      );
  }

  syncCompass();
  const unsubscribeSession = stores.session.subscribe((state, previousState) => {
    if (state.isActive !== previousState.isActive) syncCompass();
  });
  const unsubscribeLocation = stores.location.subscribe((state, previousState) => {
    if (state.compassSubscriberCount !== previousState.compassSubscriberCount) syncCompass();
  });
  return () => {
    unsubscribeSession();
    unsubscribeLocation();
    stopCompass();
  };
}

/** Registers a need for compass readings until the returned function is called. */
export function retainCompass({ stores }: Services): Unsubscribe {
  function changeSubscriberCount(delta: number): void {
    stores.location.setState((state) => ({
      compassSubscriberCount: state.compassSubscriberCount + delta,
    }));
  }
  changeSubscriberCount(1);
  return () => changeSubscriberCount(-1);
}
