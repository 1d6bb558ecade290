import type { LatLon } from "@slipface/shared/geo";
import type { ComponentType, ReactNode } from "react";
import type { MapPin } from "../types";

export interface AnchorProps extends LatLon {
  /** Constant for the life of an anchor. */
  zIndex: number;
  /** Changes whenever `children` look different, for renderers that draw them into a bitmap. */
  appearanceKey: string;
  /** Without it the marker is hidden from screen readers. */
  accessibilityLabel?: string;
  /** Points the top of the marker at `bearingDeg`, on a map whose top is at `mapHeadingDeg`. */
  rotation?: { bearingDeg: number; mapHeadingDeg: number };
  onPress?: () => void;
  children: ReactNode;
}

/** Centers a view on a position: the only part of a marker that each renderer implements. */
export type AnchorComponent = ComponentType<AnchorProps>;

/** A pin that cannot cluster, such as the camp flag, stays visible when the rider stands on it. */
export const MARKER_Z_INDEX = {
  headingCone: 100,
  label: 101,
  pin: 102,
  rider: 103,
  standalonePin: 104,
} as const;

export function getPinZIndex(pin: MapPin): number {
  return pin.icon && !pin.canCluster ? MARKER_Z_INDEX.standalonePin : MARKER_Z_INDEX.pin;
}
