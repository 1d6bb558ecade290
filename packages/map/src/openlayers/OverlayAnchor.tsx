import type OpenLayersMap from "ol/Map";
import Overlay from "ol/Overlay";
import { createContext, use, useLayoutEffect, useState, type ReactElement } from "react";
import { createPortal } from "react-dom";
import { Pressable, StyleSheet, View } from "react-native";
import type { AnchorProps } from "../markers/anchor";
import { convertToCoordinate } from "./createOpenLayersMap";

export const OpenLayersMapContext = createContext<OpenLayersMap | null>(null);

function createOverlay(zIndex: number): { overlay: Overlay; element: HTMLElement } {
  const element = document.createElement("div");
  // Without stopEvent, a drag that starts on a marker still moves the map.
  const overlay = new Overlay({
    element,
    positioning: "center-center",
    stopEvent: false,
    insertFirst: false,
  });
  element.parentElement?.style.setProperty("z-index", String(zIndex));
  element.parentElement?.style.setProperty("pointer-events", "none");
  return { overlay, element };
}

export function OverlayAnchor(props: AnchorProps): ReactElement {
  const { lat, lon, zIndex } = props;
  const map = use(OpenLayersMapContext);
  const [{ overlay, element }] = useState(() => createOverlay(zIndex));

  useLayoutEffect(() => {
    map?.addOverlay(overlay);
    return () => {
      map?.removeOverlay(overlay);
    };
  }, [map, overlay]);
  useLayoutEffect(
    () => overlay.setPosition(convertToCoordinate({ lat, lon })),
    [overlay, lat, lon],
  );

  return createPortal(<OverlayContent {...props} />, element);
}

function OverlayContent({
  accessibilityLabel,
  rotation,
  onPress,
  children,
}: AnchorProps): ReactElement {
  if (accessibilityLabel === undefined) {
    const rotationDeg = rotation ? rotation.bearingDeg - rotation.mapHeadingDeg : 0;
    return (
      <View aria-hidden style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
        {children}
      </View>
    );
  }
  if (!onPress) {
    return (
      <View role="img" aria-label={accessibilityLabel}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { pointerEvents: "auto", borderRadius: "50%" },
  pressed: { opacity: 0.6 },
});
