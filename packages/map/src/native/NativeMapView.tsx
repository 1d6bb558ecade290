import { Fragment, useRef, useState, type ReactElement } from "react";
import { Dimensions, Platform, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import MapView, { Circle, type MapViewProps } from "react-native-maps";
import type { Size } from "../camera/projection";
import { useCamera } from "../camera/useCamera";
import { MapMarkers } from "../markers/MapMarkers";
import { getAreaStrokeScale, MAP_COLORS } from "../styles";
import type { MapRendererProps } from "../types";
import { AreaShapes } from "./AreaShapes";
import { convertFromLatLng, convertToLatLng } from "./coordinates";
import { AppleMarkerAnchor, GoogleMarkerAnchor } from "./markerAnchors";
import { ChunkedLine } from "./Polylines";
import { Terrain } from "./Terrain";
import { useNativeCamera } from "./useNativeCamera";

const IS_GOOGLE = Platform.OS === "android";
const PROVIDER_PROPS: MapViewProps = IS_GOOGLE
  ? { provider: "google", mapType: "none", toolbarEnabled: false, moveOnMarkerPress: false }
  : { showsPointsOfInterests: false };

export interface NativeMapViewProps extends MapRendererProps {
  /** Called when Google's view has drawn its first complete frame. Never called on iOS. */
  onLoaded?: () => void;
}

/** The main map: react-native-maps, with Google's view on Android and Apple's on iOS. */
export function NativeMapView(props: NativeMapViewProps): ReactElement {
  const { tileSource, closures, roads, lines, rider, isDimmed, onLongPress, onLoaded } = props;
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState<Size>(() => Dimensions.get("window"));
  const camera = useCamera(props, size);
  const cameraProps = useNativeCamera(mapRef, camera, tileSource);
  const strokeScale = getAreaStrokeScale(camera.layoutPose.zoom);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID="map" style={styles.container} onLayout={handleLayout}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        {...PROVIDER_PROPS}
        {...cameraProps}
        // MapKit ignores a camera's heading unless rotation is enabled. A twist is undone at rest.
        rotateEnabled={!IS_GOOGLE}
        pitchEnabled={false}
        showsCompass={false}
        onMapLoaded={onLoaded}
        onLongPress={(event) => onLongPress?.(convertFromLatLng(event.nativeEvent.coordinate))}
      >
        <Terrain tileSource={tileSource} />
        {/* A new or restyled overlay goes on top of the others, so all are added again in order. */}
        <Fragment key={`${String(isDimmed)} ${strokeScale}`}>
          <AreaShapes
            closures={closures}
            roads={roads}
            isDimmed={isDimmed}
            strokeScale={strokeScale}
          />
          {rider && !rider.isStale && (
            <Circle
              center={convertToLatLng(rider)}
              radius={rider.accuracyM}
              fillColor={MAP_COLORS.accuracyFill}
              strokeColor="transparent"
            />
          )}
          {lines.map(({ id, positions, style }) => (
            <ChunkedLine key={id} positions={positions} style={style} />
          ))}
        </Fragment>
        <MapMarkers
          Anchor={IS_GOOGLE ? GoogleMarkerAnchor : AppleMarkerAnchor}
          camera={camera}
          mapProps={props}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: MAP_COLORS.background },
});
