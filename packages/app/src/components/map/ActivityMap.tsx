import { useMemo, type ReactNode } from "react";
import { useFollowLines } from "../following/useFollowLines";
import { useGuidanceLines } from "../guidance/useGuidanceLines";
import { useRecordingLines } from "../recording/useRecordingLines";
import { DuneMap, type DuneMapProps } from "./DuneMap";
import { useMapPins } from "./useMapPins";
import { useRiderCamera } from "./useRiderCamera";

/** A DuneMap with every pin, and the lines of whatever is running: following, recording and guidance. */
export function ActivityMap(mapProps: Omit<DuneMapProps, "pins" | "lines">): ReactNode {
  const pins = useMapPins();
  const recordingLines = useRecordingLines();
  const followLines = useFollowLines();
  const guidanceLines = useGuidanceLines();
  const lines = useMemo(
    () => [...recordingLines, ...followLines, ...guidanceLines],
    [recordingLines, followLines, guidanceLines],
  );
  return <DuneMap {...mapProps} pins={pins} lines={lines} />;
}

/** An ActivityMap that follows the rider, for a screen that does not move the camera itself. */
export function RiderCenteredMap(): ReactNode {
  return <ActivityMap camera={useRiderCamera()} />;
}
