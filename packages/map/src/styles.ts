import type { MapLine, MapRoad } from "./types";

/** The map has one palette: at night only the terrain is dimmed. */
export const MAP_COLORS = {
  background: "#cdbda3",
  dimming: "rgba(12, 10, 9, 0.58)",
  ink: "#0f172a",
  outline: "#ffffff",
  closureStroke: "#7e22ce",
  closureFill: "rgba(126, 34, 206, 0.28)",
  dimmedClosureStroke: "#c084fc",
  rider: "#2563eb",
  staleRider: "#64748b",
  accuracyFill: "rgba(37, 99, 235, 0.14)",
} as const;

export const CLOSURE_STROKE_WIDTH = 2.5;

const MIN_DETAIL_ZOOM = 10;
const OVERVIEW_STROKE_SCALE = 0.55;

export function isOverviewZoom(zoom: number): boolean {
  return zoom < MIN_DETAIL_ZOOM;
}

/** Roads and closure outlines are thinner in an overview, where they would hide the terrain. */
export function getAreaStrokeScale(zoom: number): number {
  return isOverviewZoom(zoom) ? OVERVIEW_STROKE_SCALE : 1;
}

export function getClosureStrokeColor(isDimmed: boolean): string {
  return isDimmed ? MAP_COLORS.dimmedClosureStroke : MAP_COLORS.closureStroke;
}

/** One pass of a line. Lengths are in points. */
export interface StrokeStyle {
  color: string;
  width: number;
  lineCap: "butt" | "round";
  lineDash?: number[];
  zIndex: number;
}

/** The casing has butt caps, so it does not cover the core where two pieces of a line meet. */
function createCasedStrokes(
  core: { color: string; width: number },
  casing: { color: string; width: number },
  zIndex: number,
): StrokeStyle[] {
  return [
    { ...casing, lineCap: "butt", zIndex },
    { ...core, lineCap: "round", zIndex: zIndex + 1 },
  ];
}

export const ROAD_STROKES: Record<MapRoad["kind"], readonly StrokeStyle[]> = {
  road: createCasedStrokes({ color: "#fffaf0", width: 1.5 }, { color: "#8a7a66", width: 3 }, 1),
  railway: [
    { color: "#57534e", width: 3, lineCap: "butt", zIndex: 3 },
    { color: "#ffffff", width: 1.5, lineCap: "butt", lineDash: [6, 6], zIndex: 4 },
  ],
  highway: createCasedStrokes({ color: "#ffffff", width: 3 }, { color: "#57534e", width: 5 }, 5),
};

export function getRoadStrokes(kind: MapRoad["kind"], strokeScale: number): StrokeStyle[] {
  return ROAD_STROKES[kind].map((stroke) => ({ ...stroke, width: stroke.width * strokeScale }));
}

const LINE_CASING = { color: MAP_COLORS.outline, width: 8 };

export const LINE_STROKES: Record<MapLine["style"], readonly StrokeStyle[]> = {
  completed: createCasedStrokes(
    { color: "#6b6b6b", width: 3.5 },
    { color: "#d4d4d4", width: 5.5 },
    9,
  ),
  gap: [
    { color: "rgba(255, 255, 255, 0.7)", width: 5, lineCap: "butt", zIndex: 11 },
    { color: MAP_COLORS.ink, width: 2.5, lineCap: "butt", lineDash: [5, 5], zIndex: 12 },
  ],
  recording: createCasedStrokes({ color: "#dc2626", width: 4.5 }, LINE_CASING, 13),
  // Back To Start follows the ride that is being recorded, so the track is drawn above it.
  track: createCasedStrokes({ color: MAP_COLORS.rider, width: 4.5 }, LINE_CASING, 15),
  guidance: createCasedStrokes({ color: "#15803d", width: 4.5 }, LINE_CASING, 17),
};
