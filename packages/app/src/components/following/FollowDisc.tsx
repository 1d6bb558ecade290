import type { ReactNode } from "react";
import { useFix } from "../../hooks/useFix";
import type { FollowReadout } from "../../services/following/selectFollowReadout";
import { BearingDisc } from "../guidance/BearingDisc";

/** The arrow to the steering target; a checkered flag after the finish. */
export function FollowDisc({ readout, size }: { readout: FollowReadout; size: number }): ReactNode {
  const { isStale } = useFix();
  return (
    <BearingDisc
      bearingDeg={readout.steeringTarget?.bearingDeg ?? null}
      icon={readout.isFinished ? "flag-checkered" : "crosshairs"}
      isStale={isStale && !readout.isFinished}
      size={size}
    />
  );
}
