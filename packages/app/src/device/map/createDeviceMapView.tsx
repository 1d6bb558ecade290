import { createTileSource, MAP_COLORS, type MapViewProps } from "@slipface/map";
import { NativeMapView } from "@slipface/map/native";
import { OpenLayersMapView } from "@slipface/map/openlayers";
import type { BasemapMetadata } from "@slipface/shared/basemap";
import { Paths } from "expo-file-system";
import { useEffect, type ComponentType, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { createRendererSelection } from "./createRendererSelection";
import { startForegroundTimeout } from "./startForegroundTimeout";

export const GOOGLE_MAP_TIMEOUT_MS = 8000;

interface DeviceMapOptions {
  basemap: BasemapMetadata;
  hasGoogleMapsKey: boolean;
}

/** Returns the directory in which plugins/withBasemapTiles.js bundles the tiles. */
function getTilesDirectoryUrl(): string {
  return Platform.OS === "android" ? "file:///android_asset/" : `${Paths.bundle.uri}tiles/`;
}

/** The map for a phone: the bundled tiles, in the renderer that can draw them there. */
export function createDeviceMapView({
  basemap,
  hasGoogleMapsKey,
}: DeviceMapOptions): ComponentType<MapViewProps> {
  const tileSource = createTileSource(basemap, getTilesDirectoryUrl());
  const selectionStore = createRendererSelection(hasGoogleMapsKey);
  const { selectRenderer, handleGoogleMapLoaded, handleGoogleMapTimeout } =
    selectionStore.getState();

  return function DeviceMapView(props: MapViewProps): ReactElement {
    const { renderer, isAwaitingGoogleMap } = useStore(selectionStore);

    useEffect(() => {
      if (!renderer) void selectRenderer();
    }, [renderer]);

    useEffect(() => {
      if (!isAwaitingGoogleMap) return undefined;
      return startForegroundTimeout(handleGoogleMapTimeout, GOOGLE_MAP_TIMEOUT_MS);
    }, [isAwaitingGoogleMap]);

    switch (renderer) {
      case "native":
        return (
          <NativeMapView {...props} tileSource={tileSource} onLoaded={handleGoogleMapLoaded} />
        );
      case "openlayers":
        return <OpenLayersMapView {...props} tileSource={tileSource} />;
      case null:
        return <View style={styles.background} />;
    }
  };
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: MAP_COLORS.background },
});
