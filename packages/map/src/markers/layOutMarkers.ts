import { computeBounds, type Bounds, type LatLon } from "@slipface/shared/geo";
import {
  computeWorldSize,
  projectPosition,
  unprojectPoint,
  type CameraPose,
  type Viewport,
} from "../camera/projection";
import { placeClosureLabel, type ProjectedClosure } from "../labels/closureLabels";
import { createLabelSpace, createRectangle, type MapLabel } from "../labels/labelSpace";
import { placePinLabels } from "../labels/pinLabels";
import { placeRoadLabel, type ProjectedRoad } from "../labels/roadLabels";
import type { Rectangle } from "../types";
import type { ClusteredPins, QueryPins } from "./clustering";
import { getClusterDiameter, getPinDiameter } from "./markerSizes";

export interface MarkerSources {
  queryPins: QueryPins;
  closures: readonly ProjectedClosure[];
  roads: readonly ProjectedRoad[];
  controlRectangles?: readonly Rectangle[];
}

export interface MarkerLayout extends ClusteredPins {
  labels: MapLabel[];
}

/** Extends past the screen, so that a drag or a rotation uncovers pins that are already drawn. */
function computeMarkerBounds(pose: CameraPose, { width, height }: Viewport): Bounds {
  const { x, y } = projectPosition(pose.center);
  const radius = Math.hypot(width, height) / computeWorldSize(pose.zoom);
  return computeBounds([
    unprojectPoint({ x: x - radius, y: y - radius }),
    unprojectPoint({ x: x + radius, y: y + radius }),
  ]);
}

/**
 * Clusters the pins, then gives the remaining room to the labels of pins that cannot cluster (camp
 * and the destination), closures, other pins and roads, in that order.
 */
export function layOutMarkers(
  sources: MarkerSources,
  pose: CameraPose,
  viewport: Viewport,
): MarkerLayout {
  const { pins, clusters } = sources.queryPins(computeMarkerBounds(pose, viewport), pose.zoom);
  const space = createLabelSpace(pose, viewport);
  for (const rectangle of sources.controlRectangles ?? []) space.occupyRectangle(rectangle);

  function occupyDisc(position: LatLon, diameter: number): void {
    const center = space.convertToScreen(projectPosition(position));
    space.occupyRectangle(createRectangle(center, { width: diameter, height: diameter }));
  }
  for (const pin of pins) occupyDisc(pin, getPinDiameter(pin));
  for (const cluster of clusters) occupyDisc(cluster, getClusterDiameter(cluster.pinCount));

  const standalonePins = pins.filter((pin) => !pin.canCluster);
  const otherPins = pins.filter((pin) => pin.canCluster);
  const labels = [
    ...placePinLabels(standalonePins, space),
    ...sources.closures.map((closure) => placeClosureLabel(closure, space)),
    ...placePinLabels(otherPins, space),
    ...sources.roads.map((road) => placeRoadLabel(road, space)),
  ];
  return { pins, clusters, labels: labels.filter((label) => label !== null) };
}
