// Expo serializes all of a DOM component's props on every render. The scene is therefore not passed
// as props: the host sends only what has changed, as messages.
import type { LatLon } from "@slipface/shared/geo";
import { isShallowEqual } from "../isShallowEqual";
import type { CameraTarget, MapLine, MapRendererProps } from "../types";

export type MapCallbacks = Required<
  Pick<MapRendererProps, "onPinPress" | "onLongPress" | "onPan" | "onCameraChange">
>;

/** The props that can be serialized. */
export type MapScene = Omit<MapRendererProps, "ref" | keyof MapCallbacks>;

/** A line as an edit of the previous line with the same id: a kept head, new positions, a kept tail. */
interface LineUpdate extends Omit<MapLine, "positions"> {
  headCount: number;
  insertedPositions: LatLon[];
  tailCount: number;
}

export interface SceneUpdate extends Partial<Omit<MapScene, "lines">> {
  lines?: LineUpdate[];
}

export type CameraMessage =
  { type: "zoomBy"; zoomDelta: number } | { type: "moveCamera"; target: CameraTarget };

export type MapMessage =
  | { type: "setScene"; scene: MapScene }
  | { type: "updateScene"; update: SceneUpdate }
  | CameraMessage;

function isSamePosition(first: LatLon | undefined, second: LatLon | undefined): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

function findPositions(lines: readonly MapLine[], lineId: string): readonly LatLon[] {
  return lines.find((line) => line.id === lineId)?.positions ?? [];
}

function diffLine(previous: readonly LatLon[], { id, style, positions }: MapLine): LineUpdate {
  const maxKeptCount = Math.min(previous.length, positions.length);
  let headCount = previous === positions ? maxKeptCount : 0;
  while (headCount < maxKeptCount && isSamePosition(previous[headCount], positions[headCount])) {
    headCount++;
  }
  let tailCount = 0;
  while (
    headCount + tailCount < maxKeptCount &&
    isSamePosition(previous.at(-1 - tailCount), positions.at(-1 - tailCount))
  ) {
    tailCount++;
  }
  const insertedPositions = positions
    .slice(headCount, positions.length - tailCount)
    .map(({ lat, lon }) => ({ lat, lon }));
  return { id, style, headCount, insertedPositions, tailCount };
}

function areLinesEqual(first: readonly MapLine[], second: readonly MapLine[]): boolean {
  return (
    first.length === second.length &&
    first.every((line, index) => isShallowEqual(line, second[index]))
  );
}

/** Returns what differs between two scenes, or null if nothing does. */
export function diffScenes(previous: MapScene, { lines, ...fields }: MapScene): SceneUpdate | null {
  const previousFields: Record<string, unknown> = previous;
  const update: SceneUpdate = Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isShallowEqual(value, previousFields[name])),
  );
  if (!areLinesEqual(previous.lines, lines)) {
    update.lines = lines.map((line) => diffLine(findPositions(previous.lines, line.id), line));
  }
  return Object.keys(update).length > 0 ? update : null;
}

function applyLineUpdate(previous: readonly LatLon[], update: LineUpdate): MapLine {
  const { id, style, headCount, insertedPositions, tailCount } = update;
  const isUnchanged = headCount === previous.length && insertedPositions.length === 0;
  const positions = isUnchanged
    ? previous
    : previous
        .slice(0, headCount)
        .concat(insertedPositions, previous.slice(previous.length - tailCount));
  return { id, style, positions };
}

/** Whatever `update` leaves unchanged keeps its identity. */
export function applySceneUpdate(scene: MapScene, update: SceneUpdate): MapScene {
  const lines = update.lines?.map((line) =>
    applyLineUpdate(findPositions(scene.lines, line.id), line),
  );
  return { ...scene, ...update, lines: lines ?? scene.lines };
}
