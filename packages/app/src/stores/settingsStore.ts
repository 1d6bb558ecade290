import { DEFAULT_SETTINGS, type Settings } from "@slipface/shared/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";

export function createSettingsStore(): StoreApi<Settings> {
  return createStore<Settings>(() => DEFAULT_SETTINGS);
}
