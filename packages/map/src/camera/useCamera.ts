import { useEffect, useImperativeHandle, useMemo, useState, useSyncExternalStore } from "react";
import type { MapRendererProps } from "../types";
import { CameraController } from "./CameraController";
import type { CameraPose, Size, Viewport } from "./projection";

export interface Camera {
  controller: CameraController;
  viewport: Viewport;
  /** The pose that markers are laid out for. It ignores small camera movements. */
  layoutPose: CameraPose;
}

/** Creates a renderer's camera controller, passes it the current props and exposes it on `props.ref`. */
export function useCamera(props: MapRendererProps, { width, height }: Size): Camera {
  const { ref, padding, tileSource, initialCamera, cameraMode, rider, onPan, onCameraChange } =
    props;
  const { top, right, bottom, left } = padding;
  const viewport = useMemo(
    () => ({ width, height, padding: { top, right, bottom, left } }),
    [width, height, top, right, bottom, left],
  );
  const inputs = { viewport, tileSource, initialCamera, cameraMode, rider, onPan, onCameraChange };
  const [controller] = useState(() => new CameraController(inputs));

  useEffect(() => controller.setInputs(inputs));
  useImperativeHandle(
    ref,
    () => ({ zoomBy: controller.zoomBy, moveCamera: controller.moveCamera }),
    [controller],
  );

  const layoutPose = useSyncExternalStore(
    controller.subscribeToLayoutPose,
    controller.getLayoutPose,
  );
  return useMemo(() => ({ controller, viewport, layoutPose }), [controller, viewport, layoutPose]);
}
