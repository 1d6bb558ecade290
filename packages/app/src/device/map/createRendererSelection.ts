import AsyncStorage from "@react-native-async-storage/async-storage";
import { selectMapRenderer, type MapRenderer, type MapRendererConditions } from "@slipface/map";
import { getNetworkStateAsync } from "expo-network";
import { Platform } from "react-native";
import { createStore, type StoreApi } from "zustand";

const GOOGLE_MAP_LOADED_KEY = "map.hasGoogleMapLoaded";

export interface RendererSelection {
  /** Null until `selectRenderer` has read the network state and the stored flag. */
  renderer: MapRenderer | null;
  /** True from the choice of Google's view until any map has loaded it or timed out. */
  isAwaitingGoogleMap: boolean;
  selectRenderer: () => Promise<void>;
  handleGoogleMapLoaded: () => void;
  handleGoogleMapTimeout: () => void;
}

/**
 * Holds one choice of renderer for all maps until the app restarts, so that a signal that comes and
 * goes never replaces a map during a ride.
 */
export function createRendererSelection(hasGoogleMapsKey: boolean): StoreApi<RendererSelection> {
  const conditions: MapRendererConditions = {
    platform: Platform.OS,
    hasGoogleMapsKey,
    hasGoogleMapLoaded: false,
    isOnline: false,
    hasLoadTimedOut: false,
  };
  const canUseGoogleMap = Platform.OS === "android" && hasGoogleMapsKey;

  return createStore<RendererSelection>((setState, getState) => ({
    renderer: canUseGoogleMap ? null : selectMapRenderer(conditions),
    isAwaitingGoogleMap: false,

    async selectRenderer() {
      // A failed read counts as "no", which leads to the renderer that needs neither.
      const [storedFlag, networkState] = await Promise.all([
        AsyncStorage.getItem(GOOGLE_MAP_LOADED_KEY).catch(() => null),
        getNetworkStateAsync().catch(() => null),
      ]);
      if (getState().renderer) return;
      conditions.hasGoogleMapLoaded = storedFlag !== null;
      conditions.isOnline = networkState?.isInternetReachable === true;
      const renderer = selectMapRenderer(conditions);
      setState({ renderer, isAwaitingGoogleMap: renderer === "native" });
    },

    handleGoogleMapLoaded() {
      setState({ isAwaitingGoogleMap: false });
      AsyncStorage.setItem(GOOGLE_MAP_LOADED_KEY, "true").catch((error: unknown) => {
        console.warn(`Failed to store ${GOOGLE_MAP_LOADED_KEY}`, error);
      });
    },

    handleGoogleMapTimeout() {
      conditions.hasLoadTimedOut = true;
      setState({ renderer: selectMapRenderer(conditions), isAwaitingGoogleMap: false });
    },
  }));
}
