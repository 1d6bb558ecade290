import { unByKey } from "ol/Observable";
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from "react";
import { useCamera } from "../camera/useCamera";
import { MapMarkers } from "../markers/MapMarkers";
import { getAreaStrokeScale } from "../styles";
import type { MapRendererProps } from "../types";
import { useStableCallback } from "../useStableCallback";
import {
  applyViewPose,
  convertToPosition,
  createOpenLayersMap,
  readViewPose,
} from "./createOpenLayersMap";
import { listenForGestures } from "./listenForGestures";
import { OpenLayersMapContext, OverlayAnchor } from "./OverlayAnchor";
import { useShapeLayers } from "./useShapeLayers";

const CONTAINER_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  touchAction: "none",
  userSelect: "none",
  WebkitTapHighlightColor: "transparent",
};

/** The renderer itself, which runs in the web page. */
export function OpenLayersScene(props: MapRendererProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map] = useState(() => createOpenLayersMap(props.tileSource));
  const [size, setSize] = useState({ width: window.innerWidth, height: window.innerHeight });
  const camera = useCamera(props, size);
  const { controller } = camera;
  const onLongPress = useStableCallback(props.onLongPress);
  useShapeLayers(map, props, getAreaStrokeScale(camera.layoutPose.zoom));

  useLayoutEffect(() => {
    const view = map.getView();
    const eventKeys = [
      map.on("change:size", () => {
        const [width, height] = map.getSize() ?? [];
        // A map on a hidden screen has no size, and keeps its last one.
        if (width && height) setSize({ width, height });
      }),
      map.on("moveend", () => {
        const pose = readViewPose(view);
        if (pose && !view.getAnimating()) controller.handleRest(pose);
      }),
    ];
    map.setTarget(containerRef.current ?? undefined);
    controller.attachRenderer((pose, durationMs) => applyViewPose(view, pose, durationMs));
    return () => {
      unByKey(eventKeys);
      map.setTarget(undefined);
    };
  }, [map, controller]);

  useEffect(() => {
    if (!containerRef.current) return undefined;
    return listenForGestures(containerRef.current, {
      onGesture: controller.handleGesture,
      onLongPress: (event) => onLongPress(convertToPosition(map.getEventCoordinate(event))),
    });
  }, [map, controller, onLongPress]);

  return (
    <OpenLayersMapContext value={map}>
      <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />
      <MapMarkers Anchor={OverlayAnchor} camera={camera} mapProps={props} />
    </OpenLayersMapContext>
  );
}
