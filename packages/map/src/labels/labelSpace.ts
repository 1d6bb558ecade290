import type { LatLon } from "@slipface/shared/geo";
import { LAYOUT_TOLERANCE } from "../camera/CameraController";
import {
  computeWorldSize,
  createScreenTransform,
  type CameraPose,
  type Point,
  type ScreenTransform,
  type Size,
  type Viewport,
} from "../camera/projection";
import type { Rectangle } from "../types";
import type { LabelText } from "./labelText";

/** The least distance between a label and anything else, in points. */
export const LABEL_GAP = 3;

export interface MapLabel extends LatLon {
  /** The id of the pin, closure or road that the label names. */
  featureId: string;
  kind: "pin" | "closure" | "road";
  text: LabelText;
  /** How far the label's center is below its position, in points; negative if above. */
  offsetY: number;
}

/** The screen during one layout: where the map lies on it, and which rectangles are occupied. */
export interface LabelSpace extends ScreenTransform {
  zoom: number;
  worldSize: number;
  /** The part of the screen that stays clear of controls until the next layout. */
  visibleRectangle: Rectangle;
  /** The world rectangle that contains `visibleRectangle`. */
  worldRectangle: Rectangle;
  occupyRectangle: (rectangle: Rectangle) => void;
  /** Occupies `rectangle` and returns true, unless it collides with an occupied one. */
  claimRectangle: (rectangle: Rectangle) => boolean;
}

export function createRectangle({ x, y }: Point, { width, height }: Size): Rectangle {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function computeEnvelope(points: readonly Point[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/** Returns the rectangle within which the center of something of `size` keeps it inside `rectangle`. */
export function insetRectangle(rectangle: Rectangle, { width, height }: Size): Rectangle {
  return {
    left: rectangle.left + width / 2,
    top: rectangle.top + height / 2,
    right: rectangle.right - width / 2,
    bottom: rectangle.bottom - height / 2,
  };
}

export function containsPoint({ left, top, right, bottom }: Rectangle, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function areOverlapping(first: Rectangle, second: Rectangle, gap = 0): boolean {
  return (
    first.left < second.right + gap &&
    second.left < first.right + gap &&
    first.top < second.bottom + gap &&
    second.top < first.bottom + gap
  );
}

export function createLabelSpace(pose: CameraPose, viewport: Viewport): LabelSpace {
  const transform = createScreenTransform(pose, viewport);
  const margin = LAYOUT_TOLERANCE.distance;
  const left = viewport.padding.left + margin;
  const top = viewport.padding.top + margin;
  const right = viewport.width - viewport.padding.right - margin;
  const bottom = viewport.height - viewport.padding.bottom - margin;
  const corners = [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));
  const occupied: Rectangle[] = [];

  return {
    ...transform,
    zoom: pose.zoom,
    worldSize: computeWorldSize(pose.zoom),
    visibleRectangle: { left, top, right, bottom },
    worldRectangle: computeEnvelope(corners.map(transform.convertToWorld)),
    occupyRectangle(rectangle) {
      occupied.push(rectangle);
    },
    claimRectangle(rectangle) {
      if (occupied.some((other) => areOverlapping(rectangle, other, LABEL_GAP))) return false;
      occupied.push(rectangle);
      return true;
    },
  };
}
