import type { CameraMode, CameraTarget, MapViewHandle } from "@slipface/map";
import { useCallback, useRef, useState, type RefObject } from "react";

/** The zoom at which single bowls and faces can be read. */
export const RIDING_ZOOM = 13;

export interface MapCameraControl {
  mapRef: RefObject<MapViewHandle | null>;
  initialTarget: CameraTarget;
  mode: CameraMode;
  setMode: (mode: CameraMode) => void;
  moveCamera: (target: CameraTarget, mode?: CameraMode) => void;
}

/** Holds the camera of one DuneMap. Both arguments are read on the first render only. */
export function useMapCamera(
  target: CameraTarget,
  initialMode: CameraMode = "northUp",
): MapCameraControl {
  const mapRef = useRef<MapViewHandle>(null);
  const [initialTarget] = useState(target);
  const [mode, setMode] = useState(initialMode);
  const moveCamera = useCallback((nextTarget: CameraTarget, nextMode: CameraMode = "northUp") => {
    setMode(nextMode);
    mapRef.current?.moveCamera(nextTarget);
  }, []);
  return { mapRef, initialTarget, mode, setMode, moveCamera };
}
