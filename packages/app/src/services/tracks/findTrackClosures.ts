import { findCrossings, type ClosureArea } from "@slipface/shared/closures";
import type { TrackLine } from "@slipface/shared/trackLines";
import { AREA_INDEX } from "../closures/areaIndex";

/** Lists the closures that a rider would enter by following `lines`, in the order met. */
export function findTrackClosures(lines: readonly TrackLine[]): ClosureArea[] {
  const closures = lines.flatMap(({ positions }) =>
    positions.flatMap((end, index) => {
      const start = positions[index - 1];
      return start ? findCrossings(AREA_INDEX, start, end).closures : [];
    }),
  );
  return [...new Set(closures)];
}
