import { convertMeasurements } from "@slipface/catalog";
import { useAppStore } from "../../hooks/useAppStore";

/** Returns a function that rewrites the figures of the catalog's text in the rider's units. */
export function usePlaceText(): (text: string) => string {
  const units = useAppStore("settings", (settings) => settings.units);
  return (text) => convertMeasurements(text, units);
}
