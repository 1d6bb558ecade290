import { getRecorderStatistics } from "@slipface/shared/recording";
import type { ReactNode } from "react";
import { useAppStore } from "../../hooks/useAppStore";
import { EmptyRideDialog } from "./EmptyRideDialog";
import { RecoveredRideDialog } from "./RecoveredRideDialog";
import { SaveRideSheet } from "./SaveRideSheet";
import { StartDialog } from "./StartDialog";

/** The questions of a ride, one at a time, above whichever screen is open. */
export function RecordingDialogs(): ReactNode {
  const endReason = useAppStore("recording", (recording) => recording.endReason);
  const hasDistance = useAppStore(
    "recording",
    ({ recorder }) => getRecorderStatistics(recorder).distanceM > 0,
  );
  return (
    <>
      {endReason === null && <StartDialog />}
      {endReason !== null && !hasDistance && <EmptyRideDialog />}
      {endReason === "interrupted" && hasDistance && <RecoveredRideDialog />}
      {hasDistance && <SaveRideSheet isOpen={endReason === "stopped"} />}
    </>
  );
}
