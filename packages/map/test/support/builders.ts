import type { ClosureArea } from "@slipface/shared/closures";
import { offsetPosition, type LatLon, type LonLatPair } from "@slipface/shared/geo";
import type { MapPin, MapRendererProps, MapRider, MapRoad, TileSource } from "../../src";
import {
  createScreenTransform,
  projectPosition,
  type CameraPose,
  type Point,
  type Viewport,
} from "../../src/camera/projection";

export const ORIGIN: LatLon = { lat: 33, lon: -115.1 };

export const TILE_SOURCE: TileSource = {
  urlTemplate: "file:///tiles/{z}/{x}/{y}.jpg",
  bounds: { west: -115.4, south: 32.68, east: -114.68, north: 33.25 },
  minZoom: 9,
  maxZoom: 14,
};

export const VIEWPORT: Viewport = {
  width: 390,
  height: 760,
  padding: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function buildPosition(eastM: number, northM: number): LatLon {
  return offsetPosition(ORIGIN, eastM, northM);
}

/** Returns `positionCount` positions, 5 m apart, heading east from ORIGIN. */
export function buildPositions(positionCount: number): LatLon[] {
  return Array.from({ length: positionCount }, (_, index) => buildPosition(index * 5, 0));
}

function buildVertex(eastM: number, northM: number): LonLatPair {
  const { lat, lon } = buildPosition(eastM, northM);
  return [lon, lat];
}

export function buildRing(
  westM: number,
  southM: number,
  eastM: number,
  northM: number,
): LonLatPair[] {
  const southWest = buildVertex(westM, southM);
  return [
    southWest,
    buildVertex(eastM, southM),
    buildVertex(eastM, northM),
    buildVertex(westM, northM),
    southWest,
  ];
}

export function buildClosure(...polygon: LonLatPair[][]): ClosureArea {
  return { id: "wilderness", name: "North Wilderness", kind: "wilderness", polygon };
}

/** Returns a road that runs 40 km from west to east through ORIGIN. */
export function buildRoad(overrides: Partial<MapRoad> = {}): MapRoad {
  const paths = [[buildVertex(-20_000, 0), buildVertex(20_000, 0)]];
  return { id: "highway", name: "CA-78", kind: "highway", paths, ...overrides };
}

export function buildPin(label: string, position: LatLon, overrides: Partial<MapPin> = {}): MapPin {
  return {
    ...position,
    id: label,
    label,
    color: "#334155",
    icon: "star",
    labelPriority: 0,
    canCluster: true,
    ...overrides,
  };
}

export function buildRider(overrides: Partial<MapRider> = {}): MapRider {
  return { ...ORIGIN, accuracyM: 5, headingDeg: 90, isStale: false, ...overrides };
}

const DEFAULT_PROPS: MapRendererProps = {
  tileSource: TILE_SOURCE,
  closures: [],
  roads: [],
  pins: [],
  lines: [],
  rider: null,
  initialCamera: { center: ORIGIN, zoom: 13 },
  cameraMode: "northUp",
  padding: VIEWPORT.padding,
  isDimmed: false,
  strings: { closureCaption: "Closed to vehicles", clusterSuffix: "places", rider: "You" },
};

export function buildMapProps(overrides: Partial<MapRendererProps> = {}): MapRendererProps {
  return { ...DEFAULT_PROPS, ...overrides };
}

export function getScreenPoint(position: LatLon, pose: CameraPose, viewport = VIEWPORT): Point {
  return createScreenTransform(pose, viewport).convertToScreen(projectPosition(position));
}
