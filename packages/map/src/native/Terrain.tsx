import type { LonLatPair } from "@slipface/shared/geo";
import { memo, type ReactElement } from "react";
import { Platform } from "react-native";
import { Polygon, UrlTile } from "react-native-maps";
import { MAX_MERCATOR_LAT, TILE_SIZE } from "../camera/projection";
import { MAP_COLORS } from "../styles";
import type { TileSource } from "../types";
import { convertPath } from "./coordinates";

/** An edge takes the shorter way around the globe, so none may span 180° or more. */
const WORLD_LONGITUDES = [-179.9, -60, 60, 179.9];
const WORLD_RING = convertPath([
  ...WORLD_LONGITUDES.map((lon): LonLatPair => [lon, -MAX_MERCATOR_LAT]),
  ...WORLD_LONGITUDES.map((lon): LonLatPair => [-lon, MAX_MERCATOR_LAT]),
]);

/** The bundled tiles, and the background color around them, for which neither provider has a prop. */
export const Terrain = memo(function Terrain({
  tileSource,
}: {
  tileSource: TileSource;
}): ReactElement {
  const { west, south, east, north } = tileSource.bounds;
  const tileRing = convertPath([
    [west, south],
    [west, north],
    [east, north],
    [east, south],
  ]);
  // Google's polygons ignore zIndex and stay at 0, so the tiles must be below that.
  const providerProps =
    Platform.OS === "android" ? { zIndex: -1 } : { shouldReplaceMapContent: true };
  return (
    <>
      <UrlTile
        urlTemplate={tileSource.urlTemplate}
        tileSize={TILE_SIZE}
        maximumNativeZ={tileSource.maxZoom}
        {...providerProps}
      />
      <Polygon
        coordinates={WORLD_RING}
        holes={[tileRing]}
        fillColor={MAP_COLORS.background}
        strokeColor="transparent"
      />
    </>
  );
});

export function TerrainDimming(): ReactElement {
  return (
    <Polygon coordinates={WORLD_RING} fillColor={MAP_COLORS.dimming} strokeColor="transparent" />
  );
}
