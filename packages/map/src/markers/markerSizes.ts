// All sizes are in points.
import type { MapPin } from "../types";

export const TOUCH_TARGET_SIZE = 48;
export const PIN_DIAMETER = 32;
export const RIDER_DIAMETER = 24;
/** Under a pin, the rider's dot grows until it shows as a ring around it. */
export const COVERED_RIDER_DIAMETER = 46;
export const HEADING_CONE_RADIUS = 52;
const DOT_DIAMETER = 18;

export function getPinDiameter(pin: MapPin): number {
  return pin.icon ? PIN_DIAMETER : DOT_DIAMETER;
}

export function getClusterDiameter(pinCount: number): number {
  return pinCount < 10 ? PIN_DIAMETER : 38;
}
