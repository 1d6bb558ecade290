import { AREA_BOUNDS } from "@slipface/catalog";
import type { CameraTarget } from "@slipface/map";
import { computeDistanceM, isInsideBounds, type LatLon } from "@slipface/shared/geo";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { PIN_COLORS } from "../../theme/colors";
import { DuneMap } from "./DuneMap";
import { LABEL_PRIORITY, type PinAppearance } from "./mapPins";
import { RIDING_ZOOM, useMapCamera } from "./useMapCamera";
import { useMapPins } from "./useMapPins";
import { OVERVIEW_TARGET } from "./useRiderCamera";

/** A share link rounds a position by up to this much. */
const SAME_POSITION_M = 1;

interface SpotMapProps extends Partial<PinAppearance> {
  position: LatLon;
  label: string;
}

function getCameraTarget(center: LatLon): CameraTarget {
  return isInsideBounds(center, AREA_BOUNDS) ? { center, zoom: RIDING_ZOOM } : OVERVIEW_TARGET;
}

/** A map that stays centered on one spot, whose pin replaces any other at that position. */
export function SpotMap({
  position: { lat, lon },
  label,
  icon = "map-marker",
  color = PIN_COLORS.landmark,
}: SpotMapProps): ReactNode {
  const target = useMemo(() => getCameraTarget({ lat, lon }), [lat, lon]);
  const camera = useMapCamera(target);
  const { moveCamera } = camera;
  const shownTargetRef = useRef(target);
  useEffect(() => {
    if (shownTargetRef.current !== target) moveCamera(target);
    shownTargetRef.current = target;
  }, [moveCamera, target]);

  const mapPins = useMapPins();
  const pins = useMemo(
    () => [
      ...mapPins.filter((pin) => computeDistanceM(pin, { lat, lon }) > SAME_POSITION_M),
      {
        id: "spot",
        lat,
        lon,
        label,
        icon,
        color,
        canCluster: false,
        labelPriority: LABEL_PRIORITY.destination,
      },
    ],
    [mapPins, lat, lon, label, icon, color],
  );
  return <DuneMap camera={camera} pins={pins} />;
}
