import { normalizeDegrees, RADIANS_PER_DEGREE, type LatLon } from "@slipface/shared/geo";
import type { Coordinate } from "ol/coordinate";
import { easeOut } from "ol/easing";
import { defaults as createDefaultInteractions } from "ol/interaction/defaults";
import TileLayer from "ol/layer/Tile";
import OpenLayersMap from "ol/Map";
import { fromLonLat, toLonLat, transformExtent } from "ol/proj";
import XYZ from "ol/source/XYZ";
import View from "ol/View";
import { computeMaxZoom } from "../camera/poses";
import {
  computeMetersPerPoint,
  computeZoom,
  TILE_SIZE,
  type CameraPose,
} from "../camera/projection";
import { resolveTileUrlTemplate } from "../tileSource";
import type { TileSource } from "../types";

/** Two tile pixels per point keep the terrain sharp on a phone's screen. */
const TILE_PIXEL_RATIO = 2;

export function convertToCoordinate({ lat, lon }: LatLon): Coordinate {
  return fromLonLat([lon, lat]);
}

export function convertToPosition(coordinate: Coordinate): LatLon {
  const [lon = 0, lat = 0] = toLonLat(coordinate);
  return { lat, lon };
}

/** A resolution in EPSG:3857 is the scale at the equator. */
function convertToResolution(zoom: number): number {
  return computeMetersPerPoint(zoom, 0);
}

export function createOpenLayersMap(tileSource: TileSource): OpenLayersMap {
  const { west, south, east, north } = tileSource.bounds;
  const tileLayer = new TileLayer({
    extent: transformExtent([west, south, east, north], "EPSG:4326", "EPSG:3857"),
    // Beyond minZoom and maxZoom, OpenLayers scales the nearest level.
    source: new XYZ({
      url: resolveTileUrlTemplate(tileSource.urlTemplate, window.location.protocol),
      minZoom: tileSource.minZoom,
      maxZoom: tileSource.maxZoom,
      tileSize: TILE_SIZE / TILE_PIXEL_RATIO,
      tilePixelRatio: TILE_PIXEL_RATIO,
      transition: 0,
      wrapX: false,
    }),
  });
  const map = new OpenLayersMap({
    layers: [tileLayer],
    controls: [],
    interactions: createDefaultInteractions({
      altShiftDragRotate: false,
      pinchRotate: false,
      shiftDragZoom: false,
    }),
    view: new View({
      minResolution: convertToResolution(computeMaxZoom(tileSource)),
      constrainRotation: false,
    }),
  });
  // With "hidden", focusing an off-screen marker would scroll the viewport.
  map.getViewport()?.style.setProperty("overflow", "clip");
  return map;
}

export function applyViewPose(view: View, pose: CameraPose, durationMs: number): void {
  const center = convertToCoordinate(pose.center);
  const resolution = convertToResolution(pose.zoom);
  const rotation = -pose.headingDeg * RADIANS_PER_DEGREE;
  view.cancelAnimations();
  if (durationMs === 0 || window.matchMedia("(prefers-reduced-motion: reduce)").matches) {
    view.setResolution(resolution);
    view.setRotation(rotation);
    view.setCenter(center);
  } else {
    view.animate({ center, resolution, rotation, duration: durationMs, easing: easeOut });
  }
}

/** Returns null until the view has been given a pose. */
export function readViewPose(view: View): CameraPose | null {
  const center = view.getCenter();
  const resolution = view.getResolution();
  if (!center || resolution === undefined) return null;
  return {
    center: convertToPosition(center),
    zoom: computeZoom(resolution, 0),
    headingDeg: normalizeDegrees(-view.getRotation() / RADIANS_PER_DEGREE),
  };
}
