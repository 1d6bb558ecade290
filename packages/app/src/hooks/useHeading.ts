import { selectHeading, type Heading } from "@slipface/shared/location";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { retainCompass } from "../services/location/compassService";
import { useAppStore } from "./useAppStore";
import { useFix } from "./useFix";
import { useServices } from "./useServices";

/** Returns the direction that the rider faces, and runs the compass while the screen is focused. */
export function useHeading(): Heading | null {
  const services = useServices();
  useFocusEffect(useCallback(() => retainCompass(services), [services]));

  const { fix, isStale } = useFix();
  const compass = useAppStore("location", (location) => location.compass);
  const lastCourseDeg = useAppStore("location", (location) => location.lastCourseDeg);
  return selectHeading({ fix: isStale ? null : fix, compass, lastCourseDeg });
}
