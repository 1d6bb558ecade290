import type { MapLine } from "@slipface/map";
import { useMemo } from "react";
import { useAppStore, useAppStoreWhileFocused } from "../../hooks/useAppStore";
import { buildFollowLines } from "./buildFollowLines";
import { useFollowReadout } from "./useFollowReadout";

/** Returns the followed track and, beyond the threshold, a dashed line from the rider back to it. */
export function useFollowLines(): readonly MapLine[] {
  const readout = useFollowReadout();
  const completedM = readout?.completedM ?? 0;
  const returnPosition = readout?.returnPoint?.position;
  const route = useAppStore("following", ({ session }) => session?.route);
  const fix = useAppStoreWhileFocused("location", (location) => returnPosition && location.fix);

  const routeLines = useMemo(
    () => (route ? buildFollowLines(route, completedM) : []),
    [route, completedM],
  );
  return useMemo(() => {
    if (!fix || !returnPosition) return routeLines;
    return [...routeLines, { id: "follow-return", style: "gap", positions: [returnPosition, fix] }];
  }, [routeLines, fix, returnPosition]);
}
