import type { MapLine } from "@slipface/map";
import { getPositionAlongRoute, type FollowRoute } from "@slipface/shared/following";

/** Splits the route at `completedM` into gray completed lines and blue remaining ones. Gaps stay dashed. */
export function buildFollowLines(route: FollowRoute, completedM: number): MapLine[] {
  return route.lines.flatMap(({ kind, positions }, lineIndex): MapLine[] => {
    function createLine(style: MapLine["style"], linePositions: MapLine["positions"]): MapLine {
      return { id: `follow-${style}-${lineIndex}`, style, positions: linePositions };
    }

    if (kind === "gap") return [createLine("gap", positions)];
    const isCompleted = positions.every(({ alongTrackM }) => alongTrackM <= completedM);
    if (isCompleted) return [createLine("completed", positions)];
    const splitIndex = positions.findIndex(({ alongTrackM }) => alongTrackM >= completedM);
    if (splitIndex === 0) return [createLine("track", positions)];

    const splitPosition = getPositionAlongRoute(route, completedM);
    // Both parts end at the rider, because the native renderer then redraws only their last chunks.
    return [
      createLine("completed", [...positions.slice(0, splitIndex), splitPosition]),
      createLine("track", [...positions.slice(splitIndex).reverse(), splitPosition]),
    ];
  });
}
