import { useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Marker, type MapMarker } from "react-native-maps";
import type { AnchorProps } from "../markers/anchor";
import { convertToLatLng } from "./coordinates";

/** How long Google keeps redrawing a changed marker, which covers its layout and its icon font. */
export const MARKER_REDRAW_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** A marker takes its size from its first native child, which therefore must not be flattened. */
function MarkerContent({ accessibilityLabel, onPress, children }: AnchorProps): ReactElement {
  const isAccessible = accessibilityLabel !== undefined;
  return (
    <View
      collapsable={false}
      accessible={isAccessible}
      aria-hidden={!isAccessible}
      aria-label={accessibilityLabel}
      role={onPress ? "button" : "img"}
      onAccessibilityTap={onPress}
    >
      {children}
    </View>
  );
}

/** MapKit shows a marker's live view, and has no rotation prop. */
export function AppleMarkerAnchor(props: AnchorProps): ReactElement {
  const { zIndex, rotation, onPress, children } = props;
  const rotationDeg = rotation ? rotation.bearingDeg - rotation.mapHeadingDeg : 0;
  return (
    <Marker coordinate={convertToLatLng(props)} zIndex={zIndex} onPress={onPress}>
      <MarkerContent {...props}>
        <View style={rotation && { transform: [{ rotate: `${rotationDeg}deg` }] }}>{children}</View>
      </MarkerContent>
    </Marker>
  );
}

/** Google draws a marker's view into a bitmap, repeatedly while `tracksViewChanges` is on. */
export function GoogleMarkerAnchor(props: AnchorProps): ReactElement {
  const { zIndex, appearanceKey, accessibilityLabel, rotation, onPress } = props;
  const markerRef = useRef<MapMarker>(null);
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      // The library stops tracking by itself when the view's size is unchanged, as for a new color.
      markerRef.current?.redraw();
      setDrawnAppearanceKey(appearanceKey);
    }, MARKER_REDRAW_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  function handlePress(): void {
    markerRef.current?.hideCallout();
    onPress?.();
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(props)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      // A flat marker turns with the map, so its rotation is a bearing.
      flat={rotation !== undefined}
      rotation={rotation?.bearingDeg}
      // TalkBack reads the title. A press also opens it as a callout, which handlePress closes.
      title={accessibilityLabel}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      onPress={handlePress}
    >
      <MarkerContent {...props} />
    </Marker>
  );
}
