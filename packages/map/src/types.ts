import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ClosureArea } from "@slipface/shared/closures";
import type { Bounds, LatLon, LonLatPair } from "@slipface/shared/geo";
import type { Ref } from "react";

/** A pyramid of 512 px tiles. Every zoom in this package is on the same 512 px scale. */
export interface TileSource {
  /** Contains the placeholders {z}, {x} and {y}. */
  urlTemplate: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface MapRoad {
  id: string;
  name: string;
  kind: "highway" | "road" | "railway";
  paths: readonly (readonly LonLatPair[])[];
}

export interface MapPin extends LatLon {
  id: string;
  /** Read by screen readers, and drawn next to the pin if it has an icon and there is room. */
  label: string;
  color: string;
  /** Null draws a small dot, as at the ends of a track. */
  icon: keyof typeof MaterialCommunityIcons.glyphMap | null;
  /** When two labels collide, the one with the higher priority is drawn. */
  labelPriority: number;
  canCluster: boolean;
}

export interface MapLine {
  id: string;
  /**
   * "recording" is red; "track" is blue; "completed" is the gray part already followed; "guidance"
   * is the green straight line; "gap" is dashed, for ground that nobody rode.
   */
  style: "recording" | "track" | "completed" | "guidance" | "gap";
  /** Compared by identity: keep the same array while the line is unchanged. */
  positions: readonly LatLon[];
}

export interface MapRider extends LatLon {
  accuracyM: number;
  headingDeg: number | null;
  isStale: boolean;
}

/** "northUp" is moved by gestures; "follow" centers on the rider; "courseUp" also rotates. */
export type CameraMode = "northUp" | "follow" | "courseUp";

export type CameraTarget = { center: LatLon; zoom: number } | { bounds: Bounds };

export interface MapCamera {
  center: LatLon;
  zoom: number;
  metersPerPoint: number;
}

/** The margins of the view that controls cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface MapViewHandle {
  zoomBy: (zoomDelta: number) => void;
  moveCamera: (target: CameraTarget) => void;
}

/** Translated text that the map draws or speaks. */
export interface MapStrings {
  /** Drawn below each closure's name. */
  closureCaption: string;
  /** Captions that replace `closureCaption`, by closure id. */
  closureCaptionsById?: Readonly<Record<string, string>>;
  /** Spoken after a cluster's count. */
  clusterSuffix: string;
  rider: string;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  closures: readonly ClosureArea[];
  roads: readonly MapRoad[];
  pins: readonly MapPin[];
  lines: readonly MapLine[];
  rider: MapRider | null;
  initialCamera: CameraTarget;
  cameraMode: CameraMode;
  padding: MapPadding;
  /** Where controls lie on the view, in points. Labels avoid them. Compared by identity. */
  controlRectangles?: readonly Rectangle[];
  /** Darkens the terrain for night riding; pins and lines stay bright. */
  isDimmed: boolean;
  strings: MapStrings;
  onPinPress?: (pinId: string) => void;
  onLongPress?: (position: LatLon) => void;
  /** Called when the rider drags the map. */
  onPan?: () => void;
  onCameraChange?: (camera: MapCamera) => void;
}

export interface MapRendererProps extends MapViewProps {
  tileSource: TileSource;
}
