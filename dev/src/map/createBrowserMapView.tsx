import { createTileSource, SERVED_TILES_PATH, type MapViewProps } from "@slipface/map";
import { OpenLayersMapView } from "@slipface/map/openlayers";
import type { BasemapMetadata } from "@slipface/shared/basemap";
import type { ComponentType, ReactElement } from "react";

/** The map for a browser: the OpenLayers renderer, with tiles from the dev server. */
export function createBrowserMapView(basemap: BasemapMetadata): ComponentType<MapViewProps> {
  const tileSource = createTileSource(basemap, SERVED_TILES_PATH);
  return function BrowserMapView(props: MapViewProps): ReactElement {
    return <OpenLayersMapView {...props} tileSource={tileSource} />;
  };
}
