import type { MapViewProps } from "@slipface/map";
import { createContext, use, type ComponentType } from "react";
import type { Services } from "../services/types";

/** What an entry point passes to the interface. */
export interface AppDependencies {
  services: Services;
  MapView: ComponentType<MapViewProps>;
}

export const AppContext = createContext<AppDependencies | null>(null);

export function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (!dependencies) throw new Error("useAppDependencies was called outside AppProvider");
  return dependencies;
}
