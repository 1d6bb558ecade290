// Web Mercator (EPSG:3857). World coordinates run from 0 to 1, eastward and southward.
import { RADIANS_PER_DEGREE, type LatLon } from "@slipface/shared/geo";
import type { MapPadding } from "../types";

export const TILE_SIZE = 512;
export const EQUATOR_LENGTH_M = 2 * Math.PI * 6_378_137;
export const MAX_MERCATOR_LAT = 85;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The view's size and the margins that controls cover, in points. */
export interface Viewport extends Size {
  padding: MapPadding;
}

export interface CameraPose {
  /** The position at the middle of the whole view, regardless of padding. */
  center: LatLon;
  zoom: number;
  /** The bearing that points to the top of the screen. */
  headingDeg: number;
}

export interface ScreenTransform {
  convertToScreen: (worldPoint: Point) => Point;
  convertToWorld: (screenPoint: Point) => Point;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function projectPosition({ lat, lon }: LatLon): Point {
  const latRad = clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): LatLon {
  const latRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latRad / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

/** Returns the width of the whole world in points. */
export function computeWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function computeMetersPerPoint(zoom: number, lat: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE)) / computeWorldSize(zoom);
}

export function computeZoom(metersPerPoint: number, lat: number): number {
  return Math.log2(computeMetersPerPoint(0, lat) / metersPerPoint);
}

export function computePointDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function createScreenTransform(pose: CameraPose, size: Size): ScreenTransform {
  const center = projectPosition(pose.center);
  const worldSize = computeWorldSize(pose.zoom);
  const cos = Math.cos(pose.headingDeg * RADIANS_PER_DEGREE);
  const sin = Math.sin(pose.headingDeg * RADIANS_PER_DEGREE);
  return {
    convertToScreen({ x, y }) {
      const east = (x - center.x) * worldSize;
      const south = (y - center.y) * worldSize;
      return {
        x: size.width / 2 + east * cos + south * sin,
        y: size.height / 2 - east * sin + south * cos,
      };
    },
    convertToWorld({ x, y }) {
      const right = (x - size.width / 2) / worldSize;
      const down = (y - size.height / 2) / worldSize;
      return { x: center.x + right * cos - down * sin, y: center.y + right * sin + down * cos };
    },
  };
}
