import { AREA_BOUNDS } from "@slipface/catalog";
import type { CameraTarget } from "@slipface/map";
import { isInsideBounds, type LatLon } from "@slipface/shared/geo";
import { useEffect, useRef } from "react";
import { useServices } from "../../hooks/useServices";
import type { LocationState } from "../../stores/locationStore";
import { RIDING_ZOOM, useMapCamera, type MapCameraControl } from "./useMapCamera";

/** The widest view of the dune field in which the tiles still fill a phone's screen. */
export const OVERVIEW_TARGET: CameraTarget = { center: { lat: 32.955, lon: -115.05 }, zoom: 9.7 };

function selectPositionInArea({ fix }: LocationState): LatLon | null {
  return fix && isInsideBounds(fix, AREA_BOUNDS) ? { lat: fix.lat, lon: fix.lon } : null;
}

/**
 * A camera that shows an overview until the first fix inside the area, and then follows the rider,
 * unless the rider has moved the map by then.
 */
export function useRiderCamera(): MapCameraControl {
  const locationStore = useServices().stores.location;
  const center = selectPositionInArea(locationStore.getState());
  const camera = useMapCamera(
    center ? { center, zoom: RIDING_ZOOM } : OVERVIEW_TARGET,
    center ? "follow" : "northUp",
  );
  const { moveCamera, setMode } = camera;
  const isAwaitingFixRef = useRef(center === null);

  useEffect(
    () =>
      locationStore.subscribe((location) => {
        const position = isAwaitingFixRef.current && selectPositionInArea(location);
        if (!position) return;
        isAwaitingFixRef.current = false;
        moveCamera({ center: position, zoom: RIDING_ZOOM }, "follow");
      }),
    [locationStore, moveCamera],
  );

  return {
    ...camera,
    setMode(mode) {
      isAwaitingFixRef.current = false;
      setMode(mode);
    },
    moveCamera(target, mode) {
      isAwaitingFixRef.current = false;
      moveCamera(target, mode);
    },
  };
}
