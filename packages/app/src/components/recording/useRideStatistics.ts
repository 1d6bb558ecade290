import { getRecorderStatistics } from "@slipface/shared/recording";
import type { TrackStatistics } from "@slipface/shared/schemas";
import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "../../hooks/useAppStore";

export function useRideStatistics(): TrackStatistics {
  return useAppStore(
    "recording",
    useShallow(({ recorder }) => getRecorderStatistics(recorder)),
  );
}
