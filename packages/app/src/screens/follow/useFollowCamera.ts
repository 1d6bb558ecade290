import type { MapCameraControl } from "../../components/map/useMapCamera";
import { useRiderCamera } from "../../components/map/useRiderCamera";

/** Close enough that the next point and the default threshold lie outside the rider's marker. */
const FOLLOW_ZOOM = 14.5;

export function useFollowCamera(): MapCameraControl {
  const camera = useRiderCamera();
  if (!("center" in camera.initialTarget)) return camera;
  return { ...camera, initialTarget: { ...camera.initialTarget, zoom: FOLLOW_ZOOM } };
}
