import { useAppDependencies } from "../providers/AppContext";
import type { Services } from "../services/types";

export function useServices(): Services {
  return useAppDependencies().services;
}
