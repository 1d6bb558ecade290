import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { useStore, type StoreApi } from "zustand";
import type { StoreStates } from "../stores";
import { useServices } from "./useServices";

/** Subscribes to a slice of one store. `selectSlice` must return a primitive or a stable reference. */
export function useAppStore<Name extends keyof StoreStates, Slice>(
  storeName: Name,
  selectSlice: (state: StoreStates[Name]) => Slice,
): Slice {
  const store: StoreApi<StoreStates[Name]> = useServices().stores[storeName];
  return useStore(store, selectSlice);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** For slices that change every second: a tab stays mounted for the whole ride, even when it is hidden. */
export function useAppStoreWhileFocused<Name extends keyof StoreStates, Slice>(
  storeName: Name,
  selectSlice: (state: StoreStates[Name]) => Slice,
): Slice {
  const store: StoreApi<StoreStates[Name]> = useServices().stores[storeName];
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, () =>
    selectSlice(store.getState()),
  );
}
