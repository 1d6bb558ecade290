import { selectHeading, type Heading } from "@slipface/shared/location";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { retainCompass } from "../services/location/compassService";
import { useAppStoreWhileFocused } from "./useAppStore";
import { useFix } from "./useFix";
import { useServices } from "./useServices";

/** Returns the direction that the rider faces, and runs the compass while the screen is focused. */
export function useHeading(): Heading | null {
  const services = useServices();
  useFocusEffect(useCallback(() => retainCompass(services), [services]));

  const { fix, isStale } = useFix();
  const compass = useAppStoreWhileFocused("location", (location) => location.compass);
  const lastCourseDeg = useAppStoreWhileFocused("location", (location) => location.lastCourseDeg);
  return selectHeading({ fix: isStale ? null : fix, compass, lastCourseDeg });
}
