"use dom";

import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { Barlow_700Bold } from "@expo-google-fonts/barlow/700Bold";
import { useFonts } from "expo-font";
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from "expo/dom";
import { useEffect, useEffectEvent, type ReactElement, type Ref } from "react";
import { OpenLayersScene } from "./OpenLayersScene";
import type { MapCallbacks } from "./sceneUpdates";
import { useMessageReceiver } from "./useMessageReceiver";

export interface OpenLayersPageHandle extends DOMImperativeFactory {
  /** Takes a MapMessage as JSON text, so that a browser makes the same round trip as a phone. */
  receiveMessage: (messageJson: unknown) => void;
}

export interface OpenLayersPageProps extends MapCallbacks {
  ref: Ref<OpenLayersPageHandle>;
  dom: DOMProps;
  /** Called when the page can receive messages, and again if the system reloads the WebView. */
  onReady: () => void;
}

/** The root of the web page: on a phone, Expo runs this module and its imports in a WebView. */
export default function OpenLayersPage(props: OpenLayersPageProps): ReactElement | null {
  const { ref, onReady, onPinPress, onLongPress, onPan, onCameraChange } = props;
  // A WebView does not share the app's fonts.
  useFonts({ Barlow_600SemiBold, Barlow_700Bold });
  const { scene, mapRef, receiveMessage } = useMessageReceiver();
  useDOMImperativeHandle(ref, () => ({ receiveMessage }), [receiveMessage]);

  const notifyReady = useEffectEvent(onReady);
  useEffect(() => {
    notifyReady();
  }, []);

  if (!scene) return null;
  return (
    <OpenLayersScene
      {...scene}
      ref={mapRef}
      onPinPress={onPinPress}
      onLongPress={onLongPress}
      onPan={onPan}
      onCameraChange={onCameraChange}
    />
  );
}
