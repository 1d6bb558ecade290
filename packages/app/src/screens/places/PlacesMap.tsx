import type { Place } from "@slipface/catalog";
import type { CameraTarget } from "@slipface/map";
import { computeBounds, type LatLon } from "@slipface/shared/geo";
import { useEffect, useMemo, type ReactNode } from "react";
import { DuneMap } from "../../components/map/DuneMap";
import { buildPlacePin } from "../../components/map/mapPins";
import { RIDING_ZOOM, useMapCamera } from "../../components/map/useMapCamera";
import { OVERVIEW_TARGET } from "../../components/map/useRiderCamera";
import { useServices } from "../../hooks/useServices";

function computeCameraTarget(positions: readonly LatLon[]): CameraTarget {
  const [first] = positions;
  if (!first) return OVERVIEW_TARGET;
  if (positions.length === 1)
    return { center: { lat: first.lat, lon: first.lon }, zoom: RIDING_ZOOM };
  return { bounds: computeBounds(positions) };
}

/** The map beside the list on a wide screen, fitted to the listed places. */
export function PlacesMap({ places }: { places: readonly Place[] }): ReactNode {
  const { clock } = useServices().devices;
  const pins = useMemo(
    () => places.map((place) => buildPlacePin(place, clock.getNowMs())),
    [clock, places],
  );
  const target = useMemo(() => computeCameraTarget(pins), [pins]);
  const camera = useMapCamera(target);
  const { moveCamera } = camera;
  useEffect(() => moveCamera(target), [moveCamera, target]);
  return <DuneMap camera={camera} pins={pins} />;
}
