import { convertToLatLon } from "@slipface/shared/geo";
import {
  computePointDistance,
  projectPosition,
  unprojectPoint,
  type Point,
} from "../camera/projection";
import type { MapRoad } from "../types";
import {
  containsPoint,
  createRectangle,
  insetRectangle,
  type LabelSpace,
  type MapLabel,
} from "./labelSpace";
import { createLabelText, type LabelText } from "./labelText";

const MIN_LABEL_ZOOM: Record<MapRoad["kind"], number> = { highway: 7, road: 11, railway: 11 };
/** About 330 m at the latitude of the dunes, in world units. */
const ANCHOR_SPACING = 1e-5;

export interface ProjectedRoad {
  id: string;
  text: LabelText;
  minZoom: number;
  /** Evenly spaced world points along the road, where its label may be drawn. */
  anchors: Point[];
}

function samplePath(path: Point[]): Point[] {
  const anchors: Point[] = [];
  let offset = 0;
  for (const [index, end] of path.entries()) {
    const start = path[index - 1] ?? end;
    const length = computePointDistance(start, end);
    for (; offset < length; offset += ANCHOR_SPACING) {
      const fraction = offset / length;
      anchors.push({
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
    }
    offset -= length;
  }
  return anchors;
}

export function projectRoad({ id, name, kind, paths }: MapRoad): ProjectedRoad {
  return {
    id,
    text: createLabelText(name),
    minZoom: MIN_LABEL_ZOOM[kind],
    anchors: paths.flatMap((path) => samplePath(path.map(convertToLatLon).map(projectPosition))),
  };
}

/** Places the name near the middle of the stretch that is in view. Returns null if there is no room. */
export function placeRoadLabel(road: ProjectedRoad, space: LabelSpace): MapLabel | null {
  const { id, text, minZoom, anchors } = road;
  if (space.zoom < minZoom) return null;

  const allowedRectangle = insetRectangle(space.visibleRectangle, text);
  const visibleAnchors = anchors.filter(
    (anchor) =>
      containsPoint(space.worldRectangle, anchor) &&
      containsPoint(allowedRectangle, space.convertToScreen(anchor)),
  );
  const rankedAnchors = visibleAnchors
    .map((anchor, index) => ({ anchor, cost: Math.abs(index - visibleAnchors.length / 2) }))
    .sort((first, second) => first.cost - second.cost);

  for (const { anchor } of rankedAnchors) {
    if (space.claimRectangle(createRectangle(space.convertToScreen(anchor), text))) {
      return { ...unprojectPoint(anchor), featureId: id, kind: "road", text, offsetY: 0 };
    }
  }
  return null;
}
