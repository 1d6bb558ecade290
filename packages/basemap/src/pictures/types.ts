import type { LatLon } from "@slipface/shared/geo";

/** Meters from the origin of a view. */
export interface LocalPoint {
  eastM: number;
  northM: number;
}

/** Linear-light RGB, where 1 is display white. */
export interface LinearColor {
  red: number;
  green: number;
  blue: number;
}

/** A level camera with a shifted lens, so that each image column is one vertical plane. */
export interface Camera {
  headingDeg: number;
  /** Ground distance from the camera to the origin, which lies straight ahead. */
  distanceM: number;
  /** Height above the ground at the origin. */
  heightM: number;
  /** Focal length divided by image width. */
  focalRatio: number;
  /** Row of the horizon divided by image height. */
  horizonRatio: number;
}

export interface Lighting {
  sunAltitudeDeg: number;
  sunAzimuthsDeg: readonly number[];
  /** Direct light on level ground. */
  sunColor: LinearColor;
  /** Diffuse light on open ground. */
  ambientColor: LinearColor;
  zenithColor: LinearColor;
  lowerSkyColor: LinearColor;
  horizonColor: LinearColor;
  hazeColor: LinearColor;
  cloudColor: LinearColor;
}

export interface View {
  origin: LatLon;
  camera: Camera;
  lighting: Lighting;
  sunAzimuthDeg: number;
  verticalExaggeration: number;
  /** From 0 (clear) to 1. */
  cloudCover: number;
  /** Whether a pin shows the origin. */
  hasMarker: boolean;
  /** Seeds the clouds and the ground texture. */
  seed: string;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface PictureFormat extends ImageSize {
  maxByteCount: number;
}
