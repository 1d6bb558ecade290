import type { MapViewHandle } from "../types";
import { diffScenes, type CameraMessage, type MapMessage, type MapScene } from "./sceneUpdates";

interface MessageSender extends MapViewHandle {
  /** Sends a newly loaded page the whole scene, then the camera messages that were waiting for it. */
  connectPage: (postMessage: (messageJson: string) => void) => void;
  setScene: (scene: MapScene) => void;
}

/** The host's end of the message channel. */
export function createMessageSender(initialScene: MapScene): MessageSender {
  let currentScene = initialScene;
  let sendMessage: ((message: MapMessage) => void) | null = null;
  const cameraQueue: CameraMessage[] = [];

  function sendCameraMessage(message: CameraMessage): void {
    if (sendMessage) sendMessage(message);
    else cameraQueue.push(message);
  }

  return {
    connectPage(postMessage) {
      sendMessage = (message) => postMessage(JSON.stringify(message));
      sendMessage({ type: "setScene", scene: currentScene });
      for (const message of cameraQueue.splice(0)) sendMessage(message);
    },
    setScene(scene) {
      const update = diffScenes(currentScene, scene);
      currentScene = scene;
      if (update) sendMessage?.({ type: "updateScene", update });
    },
    zoomBy: (zoomDelta) => sendCameraMessage({ type: "zoomBy", zoomDelta }),
    moveCamera: (target) => sendCameraMessage({ type: "moveCamera", target }),
  };
}
