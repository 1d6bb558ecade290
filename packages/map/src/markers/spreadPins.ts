import {
  computePointDistance,
  computeWorldSize,
  projectPosition,
  unprojectPoint,
  type Point,
} from "../camera/projection";
import type { MapPin } from "../types";
import { PIN_DIAMETER } from "./markerSizes";

/** A pin whose center is nearer than this to another's, in points, is too covered to tap. */
const MIN_PIN_DISTANCE = PIN_DIAMETER / 2;
/** Leaves room for a label of two lines between two pins, in points. */
const SPREAD_STEP = 72;

/**
 * Moves each pin that another one covers north or south to the nearest free position. Pins with a
 * higher `labelPriority` keep their position, and so do dots, which open nothing.
 */
export function spreadPins(pins: readonly MapPin[], zoom: number): MapPin[] {
  const worldSize = computeWorldSize(zoom);
  const occupiedPoints: Point[] = [];

  function isOccupied(point: Point): boolean {
    return occupiedPoints.some(
      (other) => computePointDistance(point, other) * worldSize < MIN_PIN_DISTANCE,
    );
  }

  function moveToFreePosition(pin: MapPin): MapPin {
    const { x, y } = projectPosition(pin);
    let point = { x, y };
    // The offsets are 1, -1, 2, -2 and so on, in steps.
    for (let offset = 1; isOccupied(point); offset = offset > 0 ? -offset : 1 - offset) {
      point = { x, y: y + (offset * SPREAD_STEP) / worldSize };
    }
    occupiedPoints.push(point);
    return point.y === y ? pin : { ...pin, ...unprojectPoint(point) };
  }

  return [...pins]
    .sort((first, second) => second.labelPriority - first.labelPriority)
    .map((pin) => (pin.icon ? moveToFreePosition(pin) : pin));
}
