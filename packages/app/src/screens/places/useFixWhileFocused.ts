import { isFixStale, type LocationFix } from "@slipface/shared/location";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { useServices } from "../../hooks/useServices";

function skipSubscription(): () => void {
  return () => undefined;
}

/** Like `useFix`, but idle while another screen is in front: a tab stays mounted for the whole ride. */
export function useFixWhileFocused(): { fix: LocationFix | null; isStale: boolean } {
  const { location, session } = useServices().stores;
  const isFocused = useIsFocused();
  const fix = useSyncExternalStore(
    isFocused ? location.subscribe : skipSubscription,
    () => location.getState().fix,
  );
  const isStale = useSyncExternalStore(
    isFocused ? session.subscribe : skipSubscription,
    () => fix !== null && isFixStale(fix, session.getState().nowMs),
  );
  return { fix, isStale };
}
