import {
  computeBounds,
  computeRotationDeg,
  isInsideBounds,
  type Bounds,
  type LatLon,
} from "@slipface/shared/geo";
import type { CameraTarget, TileSource } from "../types";
import {
  clampNumber,
  computePointDistance,
  computeWorldSize,
  createScreenTransform,
  projectPosition,
  TILE_SIZE,
  unprojectPoint,
  type CameraPose,
  type Point,
  type Viewport,
} from "./projection";

/** Room around fitted bounds for the marker at the end of a track, in points. */
const FIT_MARGIN = 16;
/** The least room that a fit assumes, for a view that its padding nearly covers. */
const MIN_FIT_SIZE = 64;
const MAX_FIT_ZOOM = 15;
const OVERZOOM_LEVEL_COUNT = 3;
/** Native views report a zoom slightly different from the one they were given. */
export const ZOOM_TOLERANCE = 0.02;

export interface CameraLimits {
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

/** Returns the screen point at the middle of the part of the view that no control covers. */
function computeFocusPoint({ width, height, padding }: Viewport): Point {
  return {
    x: (width + padding.left - padding.right) / 2,
    y: (height + padding.top - padding.bottom) / 2,
  };
}

export function computeFocusPosition(pose: CameraPose, viewport: Viewport): LatLon {
  const { convertToWorld } = createScreenTransform(pose, viewport);
  return unprojectPoint(convertToWorld(computeFocusPoint(viewport)));
}

/** Returns the pose that shows `position` at the viewport's focus point. */
export function createFocusedPose(
  position: LatLon,
  { zoom, headingDeg }: Omit<CameraPose, "center">,
  viewport: Viewport,
): CameraPose {
  const { convertToWorld } = createScreenTransform(
    { center: position, zoom, headingDeg },
    viewport,
  );
  const focus = computeFocusPoint(viewport);
  const mirroredFocus = { x: viewport.width - focus.x, y: viewport.height - focus.y };
  return { center: unprojectPoint(convertToWorld(mirroredFocus)), zoom, headingDeg };
}

function getCorners({ west, south, east, north }: Bounds): [northWest: LatLon, southEast: LatLon] {
  return [
    { lat: north, lon: west },
    { lat: south, lon: east },
  ];
}

export function fitBounds(bounds: Bounds, viewport: Viewport): { center: LatLon; zoom: number } {
  const { width, height, padding } = viewport;
  const [northWest, southEast] = getCorners(bounds);
  const start = projectPosition(northWest);
  const end = projectPosition(southEast);
  const freeWidth = Math.max(width - padding.left - padding.right - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  const freeHeight = Math.max(height - padding.top - padding.bottom - 2 * FIT_MARGIN, MIN_FIT_SIZE);
  const worldSize = Math.min(freeWidth / (end.x - start.x), freeHeight / (end.y - start.y));
  return {
    center: unprojectPoint({ x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 }),
    zoom: clampNumber(Math.log2(worldSize / TILE_SIZE), 0, MAX_FIT_ZOOM),
  };
}

export function resolveCameraTarget(target: CameraTarget, viewport: Viewport): CameraPose {
  const { center, zoom } = "bounds" in target ? fitBounds(target.bounds, viewport) : target;
  return createFocusedPose(center, { zoom, headingDeg: 0 }, viewport);
}

export function computeMaxZoom(tileSource: TileSource): number {
  return tileSource.maxZoom + OVERZOOM_LEVEL_COUNT;
}

/**
 * The camera may move over the tiles and over `target`, which can lie outside them, and may zoom out
 * until both are in view.
 */
export function computeCameraLimits(
  tileSource: TileSource,
  target: CameraTarget,
  viewport: Viewport,
): CameraLimits {
  const targetPositions = "bounds" in target ? getCorners(target.bounds) : [target.center];
  const bounds = computeBounds([...getCorners(tileSource.bounds), ...targetPositions]);
  return { bounds, minZoom: fitBounds(bounds, viewport).zoom, maxZoom: computeMaxZoom(tileSource) };
}

/** Returns `pose` itself if it is within `limits`, or else the nearest pose that is. */
export function clampPose(pose: CameraPose, limits: CameraLimits, viewport: Viewport): CameraPose {
  const { bounds, minZoom, maxZoom } = limits;
  const focus = computeFocusPosition(pose, viewport);
  const zoom = clampNumber(pose.zoom, minZoom, maxZoom);
  if (isInsideBounds(focus, bounds) && zoom === pose.zoom) return pose;

  const clampedFocus = {
    lat: clampNumber(focus.lat, bounds.south, bounds.north),
    lon: clampNumber(focus.lon, bounds.west, bounds.east),
  };
  return createFocusedPose(clampedFocus, { zoom, headingDeg: pose.headingDeg }, viewport);
}

/** Whether two poses differ by no more than `tolerance`, whose distance is in points. */
export function arePosesClose(
  first: CameraPose,
  second: CameraPose,
  tolerance: { distance: number; headingDeg: number },
): boolean {
  const worldDistance = computePointDistance(
    projectPosition(first.center),
    projectPosition(second.center),
  );
  return (
    Math.abs(first.zoom - second.zoom) <= ZOOM_TOLERANCE &&
    Math.abs(computeRotationDeg(first.headingDeg, second.headingDeg)) <= tolerance.headingDeg &&
    worldDistance * computeWorldSize(first.zoom) <= tolerance.distance
  );
}
