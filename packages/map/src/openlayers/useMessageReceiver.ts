import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import type { MapViewHandle } from "../types";
import {
  applySceneUpdate,
  type CameraMessage,
  type MapMessage,
  type MapScene,
} from "./sceneUpdates";

interface MessageReceiver {
  /** Null until the host has sent a scene. */
  scene: MapScene | null;
  /** Set this on the map that camera messages are for. */
  mapRef: RefObject<MapViewHandle | null>;
  receiveMessage: (messageJson: unknown) => void;
}

/** The page's end of the message channel. */
export function useMessageReceiver(): MessageReceiver {
  const [scene, setScene] = useState<MapScene | null>(null);
  const mapRef = useRef<MapViewHandle>(null);
  const cameraQueueRef = useRef<CameraMessage[]>([]);

  const flushCameraQueue = useCallback(() => {
    const map = mapRef.current;
    if (!map) return;
    for (const message of cameraQueueRef.current.splice(0)) {
      if (message.type === "zoomBy") map.zoomBy(message.zoomDelta);
      else map.moveCamera(message.target);
    }
  }, []);
  // A camera message can arrive before the first scene has mounted the map.
  useEffect(flushCameraQueue);

  const receiveMessage = useCallback(
    (messageJson: unknown) => {
      const message = JSON.parse(String(messageJson)) as MapMessage;
      if (message.type === "setScene") {
        setScene(message.scene);
      } else if (message.type === "updateScene") {
        setScene((current) => current && applySceneUpdate(current, message.update));
      } else {
        cameraQueueRef.current.push(message);
        flushCameraQueue();
      }
    },
    [flushCameraQueue],
  );

  return { scene, mapRef, receiveMessage };
}
