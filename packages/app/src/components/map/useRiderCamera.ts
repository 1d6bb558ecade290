import { AREA_BOUNDS } from "@slipface/catalog";
import { isInsideBounds, type LatLon } from "@slipface/shared/geo";
import { useEffect, useRef } from "react";
import { useServices } from "../../hooks/useServices";
import type { LocationState } from "../../stores/locationStore";
import { RIDING_ZOOM, useMapCamera, type MapCameraControl } from "./useMapCamera";

function selectPositionInArea({ fix }: LocationState): LatLon | null {
  return fix && isInsideBounds(fix, AREA_BOUNDS) ? { lat: fix.lat, lon: fix.lon } : null;
}

/**
 * A camera that shows the whole area until the first fix inside it, and then follows the rider,
 * unless the rider has moved the map by then.
 */
export function useRiderCamera(): MapCameraControl {
  const locationStore = useServices().stores.location;
  const center = selectPositionInArea(locationStore.getState());
  const camera = useMapCamera(
    center ? { center, zoom: RIDING_ZOOM } : { bounds: AREA_BOUNDS },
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
