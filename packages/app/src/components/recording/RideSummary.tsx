import { buildLiveLines } from "@slipface/shared/recording";
import type { ReactNode } from "react";
import { useAppStore } from "../../hooks/useAppStore";
import { TrackOutline } from "../tracks/TrackOutline";
import { RideFigures } from "./RideFigures";
import { useRideStatistics } from "./useRideStatistics";

const OUTLINE_SIZE = 76;

/** The figures and shape of an ended ride. */
export function RideSummary(): ReactNode {
  const statistics = useRideStatistics();
  const liveLine = useAppStore("recording", (recording) => recording.liveLine);
  return (
    <RideFigures statistics={statistics}>
      <TrackOutline
        outline={buildLiveLines(liveLine).flatMap(({ positions }) => positions)}
        size={OUTLINE_SIZE}
      />
    </RideFigures>
  );
}
