import { useEffect, useRef, useState, type RefObject } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import type MapView from "react-native-maps";
import type { MapViewProps } from "react-native-maps";
import type { CameraPose } from "../camera/projection";
import type { Camera } from "../camera/useCamera";
import type { TileSource } from "../types";
import { useStableCallback } from "../useStableCallback";
import {
  computeCameraZoomRange,
  createAppleCameraAdapter,
  createGoogleCameraAdapter,
} from "./cameraAdapters";

function useReducedMotionRef(): RefObject<boolean> {
  const isReducedRef = useRef(false);
  useEffect(() => {
    function setIsReduced(isReduced: boolean): void {
      isReducedRef.current = isReduced;
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReducedRef;
}

/** Returns the MapView props that connect it to `camera`. */
export function useNativeCamera(
  mapRef: RefObject<MapView | null>,
  { controller, viewport, layoutPose }: Camera,
  tileSource: TileSource,
): MapViewProps {
  const [adapter] = useState(
    Platform.OS === "android" ? createGoogleCameraAdapter : createAppleCameraAdapter,
  );
  const [initialCamera] = useState(() => adapter.convertToCamera(layoutPose, viewport));
  const isMotionReducedRef = useReducedMotionRef();
  const commandCountRef = useRef(0);

  const applyPose = useStableCallback((pose: CameraPose, durationMs: number) => {
    commandCountRef.current++;
    const camera = adapter.convertToCamera(pose, viewport);
    // animateCamera replaces a duration of 0 with 500.
    if (durationMs === 0 || isMotionReducedRef.current) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: durationMs });
  });

  async function reportRest(): Promise<void> {
    if (!mapRef.current) return;
    const commandCount = commandCountRef.current;
    // The reading rejects if the native view is detached meanwhile; there is then no pose to report.
    const pose = await adapter.readPose(mapRef.current, viewport).catch(() => null);
    const isOutdated = commandCount !== commandCountRef.current;
    if (pose && Number.isFinite(pose.zoom) && !isOutdated) controller.handleRest(pose);
  }

  return {
    ...(Platform.OS === "ios" && { cameraZoomRange: computeCameraZoomRange(tileSource, viewport) }),
    initialCamera,
    onMapReady: () => controller.attachRenderer(applyPose),
    onRegionChangeComplete: () => void reportRest(),
    onPanDrag: controller.handleGesture,
    onDoublePress: controller.handleGesture,
    // A pinch around a fixed center is not reported as a drag.
    onTouchStart: (event) => {
      if (event.nativeEvent.touches.length > 1) controller.handleGesture();
    },
  };
}
