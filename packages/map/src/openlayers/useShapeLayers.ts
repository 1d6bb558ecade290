import type { ClosureArea } from "@slipface/shared/closures";
import { convertToLatLon, RADIANS_PER_DEGREE, type LonLatPair } from "@slipface/shared/geo";
import type { Coordinate } from "ol/coordinate";
import Feature from "ol/Feature";
import Circle from "ol/geom/Circle";
import type Geometry from "ol/geom/Geometry";
import LineString from "ol/geom/LineString";
import MultiLineString from "ol/geom/MultiLineString";
import Polygon, { fromExtent } from "ol/geom/Polygon";
import VectorLayer from "ol/layer/Vector";
import type OpenLayersMap from "ol/Map";
import VectorSource from "ol/source/Vector";
import Fill from "ol/style/Fill";
import Stroke from "ol/style/Stroke";
import Style from "ol/style/Style";
import { useCallback, useEffect, useState } from "react";
import { EQUATOR_LENGTH_M } from "../camera/projection";
import {
  CLOSURE_STROKE_WIDTH,
  getClosureStrokeColor,
  getRoadStrokes,
  LINE_STROKES,
  MAP_COLORS,
  type StrokeStyle,
} from "../styles";
import type { MapLine, MapRider, MapRoad, MapViewProps } from "../types";
import { convertToCoordinate } from "./createOpenLayersMap";

/** Saves projecting a long track again when another line changes. */
const lineGeometryCache = new WeakMap<MapLine["positions"], LineString>();

function convertPaths(paths: readonly (readonly LonLatPair[])[]): Coordinate[][] {
  return paths.map((path) => path.map(convertToLatLon).map(convertToCoordinate));
}

function createFeature(geometry: Geometry, style: Style | Style[]): Feature {
  const feature = new Feature(geometry);
  feature.setStyle(style);
  return feature;
}

function createFillStyle(color: string): Style {
  return new Style({ fill: new Fill({ color }) });
}

function createStrokeStyle({ zIndex, ...stroke }: StrokeStyle): Style {
  return new Style({ stroke: new Stroke(stroke), zIndex });
}

function createDimmingFeature(): Feature {
  const limit = EQUATOR_LENGTH_M / 2;
  return createFeature(
    fromExtent([-limit, -limit, limit, limit]),
    createFillStyle(MAP_COLORS.dimming),
  );
}

function createClosureFeature(
  closure: ClosureArea,
  isDimmed: boolean,
  strokeScale: number,
): Feature {
  const style = createFillStyle(MAP_COLORS.closureFill);
  style.setStroke(
    new Stroke({
      color: getClosureStrokeColor(isDimmed),
      width: CLOSURE_STROKE_WIDTH * strokeScale,
    }),
  );
  return createFeature(new Polygon(convertPaths(closure.polygon)), style);
}

function createRoadFeature({ paths, kind }: MapRoad, strokeScale: number): Feature {
  return createFeature(
    new MultiLineString(convertPaths(paths)),
    getRoadStrokes(kind, strokeScale).map(createStrokeStyle),
  );
}

function createLineFeature({ positions, style }: MapLine): Feature {
  const geometry =
    lineGeometryCache.get(positions) ?? new LineString(positions.map(convertToCoordinate));
  lineGeometryCache.set(positions, geometry);
  return createFeature(geometry, LINE_STROKES[style].map(createStrokeStyle));
}

function createAccuracyFeature(rider: MapRider): Feature {
  // EPSG:3857 stretches distances by 1 / cos(latitude).
  const radius = rider.accuracyM / Math.cos(rider.lat * RADIANS_PER_DEGREE);
  return createFeature(
    new Circle(convertToCoordinate(rider), radius),
    createFillStyle(MAP_COLORS.accuracyFill),
  );
}

/** Adds a layer above those added before it. */
function useVectorLayer(map: OpenLayersMap, createFeatures: () => Feature[]): void {
  const [source] = useState(() => new VectorSource({ useSpatialIndex: false, wrapX: false }));

  useEffect(() => {
    const layer = new VectorLayer({
      source,
      updateWhileAnimating: true,
      updateWhileInteracting: true,
    });
    map.addLayer(layer);
    return () => {
      map.removeLayer(layer);
    };
  }, [map, source]);

  useEffect(() => {
    const features = createFeatures();
    source.addFeatures(features);
    return () => {
      source.clear();
      // A cached geometry would otherwise keep each feature alive as a listener.
      for (const feature of features) feature.setGeometry(undefined);
    };
  }, [source, createFeatures]);
}

/** Draws everything between the tiles and the markers. */
export function useShapeLayers(map: OpenLayersMap, props: MapViewProps, strokeScale: number): void {
  const { closures, roads, lines, rider, isDimmed } = props;
  const createDimming = useCallback(() => (isDimmed ? [createDimmingFeature()] : []), [isDimmed]);
  const createArea = useCallback(
    () => [
      ...closures.map((closure) => createClosureFeature(closure, isDimmed, strokeScale)),
      ...roads.map((road) => createRoadFeature(road, strokeScale)),
    ],
    [closures, roads, isDimmed, strokeScale],
  );
  const createLines = useCallback(
    () => lines.filter((line) => line.positions.length > 1).map(createLineFeature),
    [lines],
  );
  const createAccuracy = useCallback(
    () => (rider && !rider.isStale ? [createAccuracyFeature(rider)] : []),
    [rider],
  );

  useVectorLayer(map, createDimming);
  useVectorLayer(map, createArea);
  useVectorLayer(map, createAccuracy);
  useVectorLayer(map, createLines);
}
