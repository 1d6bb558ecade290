import type { ClosureArea } from "@slipface/shared/closures";
import { convertToLatLon } from "@slipface/shared/geo";
import {
  clampNumber,
  computePointDistance,
  computeWorldSize,
  projectPosition,
  unprojectPoint,
  type Point,
} from "../camera/projection";
import { isOverviewZoom } from "../styles";
import type { Rectangle } from "../types";
import {
  areOverlapping,
  computeEnvelope,
  containsPoint,
  createRectangle,
  insetRectangle,
  type LabelSpace,
  type MapLabel,
} from "./labelSpace";
import { createLabelText, type LabelText } from "./labelText";

/** The distance between candidate positions at an integer zoom, in points. */
const GRID_SPACING = 20;
/** A closure with a shorter diagonal on screen, in points, would be hidden by its own label. */
const MIN_LABELED_DIAGONAL = 48;
/** An overview holds many closures, and names only the largest. */
const MIN_OVERVIEW_LABELED_DIAGONAL = 160;
/** A label prefers to stay this many points from the middle of the view, where a followed rider is. */
const FOCUS_CLEARANCE = 100;

export interface ProjectedClosure {
  id: string;
  text: LabelText;
  rings: Point[][];
  envelope: Rectangle;
}

/** A screen point inside a closure. */
interface Candidate extends Point {
  /** How far a label here would pass the closure's edge or enter FOCUS_CLEARANCE, in points. */
  penalty: number;
}

export function projectClosure(closure: ClosureArea, caption: string): ProjectedClosure {
  const rings = closure.polygon.map((ring) => ring.map(convertToLatLon).map(projectPosition));
  return {
    id: closure.id,
    text: createLabelText(closure.name.toUpperCase(), caption),
    rings,
    envelope: computeEnvelope(rings.flat()),
  };
}

/** Returns the intervals of the horizontal line at `y` that are inside `rings`, by the even-odd rule. */
function findInteriorSpans(rings: Point[][], y: number): { startX: number; endX: number }[] {
  const crossings: number[] = [];
  for (const ring of rings) {
    let start: Point | undefined;
    for (const end of ring) {
      if (start && start.y > y !== end.y > y) {
        crossings.push(start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x));
      }
      start = end;
    }
  }
  crossings.sort((first, second) => first - second);
  return crossings.flatMap((startX, index) => {
    const endX = crossings[index + 1];
    return index % 2 === 0 && endX !== undefined ? [{ startX, endX }] : [];
  });
}

/** Returns the multiples of `step` from `start` to `end`, or the midpoint if there is none. */
function sampleInterval(start: number, end: number, step: number): number[] {
  if (start > end) return [];
  const samples: number[] = [];
  for (let index = Math.ceil(start / step); index * step <= end; index++)
    samples.push(index * step);
  return samples.length > 0 ? samples : [(start + end) / 2];
}

/** Samples a grid fixed to the ground, so that a label stays in position during small movements. */
function findCandidates(closure: ProjectedClosure, space: LabelSpace): Candidate[] {
  const { left, top, right, bottom } = space.worldRectangle;
  const step = GRID_SPACING / computeWorldSize(Math.floor(space.zoom));
  const startY = Math.max(top, closure.envelope.top);
  const endY = Math.min(bottom, closure.envelope.bottom);
  const focus = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const candidates: Candidate[] = [];

  for (const y of sampleInterval(startY, endY, step)) {
    for (const { startX, endX } of findInteriorSpans(closure.rings, y)) {
      for (const x of sampleInterval(Math.max(left, startX), Math.min(right, endX), step)) {
        const point = space.convertToScreen({ x, y });
        if (!containsPoint(space.visibleRectangle, point)) continue;
        const edgeDistance = Math.min(x - startX, endX - x) * space.worldSize;
        const overhang = Math.max(0, closure.text.width / 2 - edgeDistance);
        const focusDistance = computePointDistance({ x, y }, focus) * space.worldSize;
        const penalty = overhang + Math.max(0, FOCUS_CLEARANCE - focusDistance);
        candidates.push({ x: point.x, y: point.y, penalty });
      }
    }
  }
  return candidates;
}

/** Orders candidates from the middle of the closure's visible part outward. */
function rankCandidates(candidates: Candidate[]): Point[] {
  const centroid = {
    x: candidates.reduce((sum, { x }) => sum + x, 0) / candidates.length,
    y: candidates.reduce((sum, { y }) => sum + y, 0) / candidates.length,
  };
  return candidates
    .map((point) => ({ point, cost: computePointDistance(point, centroid) + 2 * point.penalty }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ point }) => point);
}

/** Places the name over the part of `closure` that is in view. Returns null if there is no room. */
export function placeClosureLabel(closure: ProjectedClosure, space: LabelSpace): MapLabel | null {
  const { id, text, envelope } = closure;
  const diagonal = Math.hypot(envelope.right - envelope.left, envelope.bottom - envelope.top);
  const minDiagonal = isOverviewZoom(space.zoom)
    ? MIN_OVERVIEW_LABELED_DIAGONAL
    : MIN_LABELED_DIAGONAL;
  if (diagonal * space.worldSize < minDiagonal) return null;
  if (!areOverlapping(envelope, space.worldRectangle)) return null;

  const { left, top, right, bottom } = insetRectangle(space.visibleRectangle, text);
  for (const { x, y } of rankCandidates(findCandidates(closure, space))) {
    const center = { x: clampNumber(x, left, right), y: clampNumber(y, top, bottom) };
    if (space.claimRectangle(createRectangle(center, text))) {
      const position = unprojectPoint(space.convertToWorld(center));
      return { ...position, featureId: id, kind: "closure", text, offsetY: 0 };
    }
  }
  return null;
}
