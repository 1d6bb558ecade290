import type { MapLine } from "@slipface/map";
import { useMemo } from "react";
import { useAppStoreWhileFocused } from "../../hooks/useAppStore";
import { useDestination } from "../../hooks/useDestination";

/** Returns the straight line from the rider to the destination, or no line without either. */
export function useGuidanceLines(): readonly MapLine[] {
  const { lat, lon } = useDestination() ?? {};
  const fix = useAppStoreWhileFocused("location", (location) =>
    lat === undefined ? null : location.fix,
  );
  return useMemo(() => {
    if (!fix || lat === undefined || lon === undefined) return [];
    return [
      {
        id: "guidance",
        style: "guidance",
        positions: [
          { lat: fix.lat, lon: fix.lon },
          { lat, lon },
        ],
      },
    ];
  }, [fix, lat, lon]);
}
