import { AREA_BOUNDS } from "@slipface/catalog";
import type { CameraTarget, MapLine } from "@slipface/map";
import { computeBounds, isInsideBounds } from "@slipface/shared/geo";
import { useEffect, useMemo, type ReactNode } from "react";
import { DuneMap } from "../../components/map/DuneMap";
import { useMapCamera } from "../../components/map/useMapCamera";
import { useMapPins } from "../../components/map/useMapPins";
import { OVERVIEW_TARGET } from "../../components/map/useRiderCamera";
import type { ListedTrack } from "../../stores/trackStore";

/** Every line is a native map overlay. */
const MAX_LINE_COUNT = 20;

function buildOverview(tracks: readonly ListedTrack[]): { lines: MapLine[]; target: CameraTarget } {
  const lines = tracks
    .filter(
      ({ outline }) =>
        outline.length > 1 && outline.every((position) => isInsideBounds(position, AREA_BOUNDS)),
    )
    .slice(0, MAX_LINE_COUNT)
    .map(({ id, outline }): MapLine => ({ id, style: "track", positions: outline }));
  if (lines.length === 0) return { lines, target: OVERVIEW_TARGET };
  const bounds = computeBounds(lines.flatMap(({ positions }) => positions));
  return { lines, target: { bounds } };
}

/** The outlines of the newest tracks in the dunes, shown beside the list on a wide screen. */
export function TracksOverviewMap({ tracks }: { tracks: readonly ListedTrack[] }): ReactNode {
  const pins = useMapPins();
  const { lines, target } = useMemo(() => buildOverview(tracks), [tracks]);
  const camera = useMapCamera(target);
  const { moveCamera } = camera;
  useEffect(() => moveCamera(target), [moveCamera, target]);
  return <DuneMap camera={camera} pins={pins} lines={lines} hasLinePriority={lines.length > 0} />;
}
