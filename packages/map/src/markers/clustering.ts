import { computeBounds, type Bounds, type LatLon } from "@slipface/shared/geo";
import Supercluster from "supercluster";
import { ZOOM_TOLERANCE } from "../camera/poses";
import { TILE_SIZE } from "../camera/projection";
import type { MapPin } from "../types";
import { spreadPins } from "./spreadPins";

const CLUSTER_RADIUS = 38;
const MAX_CLUSTER_ZOOM = 15;

export interface PinCluster extends LatLon {
  id: string;
  pinCount: number;
  bounds: Bounds;
  /** The lowest zoom at which the cluster splits. */
  expansionZoom: number;
}

export interface ClusteredPins {
  pins: MapPin[];
  clusters: PinCluster[];
}

/** Returns the markers within `bounds` at `zoom`, and every pin that cannot cluster. */
export type QueryPins = (bounds: Bounds, zoom: number) => ClusteredPins;

export function indexPins(allPins: readonly MapPin[]): QueryPins {
  const standalonePins = allPins.filter((pin) => !pin.canCluster);
  const index = new Supercluster<{ pin: MapPin }, object>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    allPins
      .filter((pin) => pin.canCluster)
      .map((pin) => ({
        type: "Feature",
        geometry: { type: "Point", coordinates: [pin.lon, pin.lat] },
        properties: { pin },
      })),
  );

  function createCluster(clusterId: number, [lon = 0, lat = 0]: number[]): PinCluster {
    const members = index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin);
    return {
      id: `cluster:${clusterId}`,
      lat,
      lon,
      pinCount: members.length,
      bounds: computeBounds(members),
      expansionZoom: index.getClusterExpansionZoom(clusterId),
    };
  }

  return ({ west, south, east, north }, zoom) => {
    const pins = [...standalonePins];
    const clusters: PinCluster[] = [];
    const zoomLevel = Math.floor(zoom + ZOOM_TOLERANCE);
    const features = index.getClusters([west, south, east, north], zoomLevel);
    for (const { properties, geometry } of features) {
      if ("pin" in properties) pins.push(properties.pin);
      else clusters.push(createCluster(properties.cluster_id, geometry.coordinates));
    }
    return { pins: zoomLevel > MAX_CLUSTER_ZOOM ? spreadPins(pins, zoom) : pins, clusters };
  };
}
