import { projectPosition } from "../camera/projection";
import { PIN_DIAMETER } from "../markers/markerSizes";
import type { MapPin } from "../types";
import { createRectangle, LABEL_GAP, type LabelSpace, type MapLabel } from "./labelSpace";
import { createLabelText, type LabelText } from "./labelText";

/** Slightly more than LABEL_GAP, so that rounding cannot make a label collide with its own pin. */
const LABEL_EDGE_OFFSET = PIN_DIAMETER / 2 + LABEL_GAP + 0.01;

/** Keeps each text's identity between layouts, so that an unchanged label is not rendered again. */
const textCache = new WeakMap<MapPin, LabelText>();

function getPinText(pin: MapPin): LabelText {
  const text = textCache.get(pin) ?? createLabelText(pin.label);
  textCache.set(pin, text);
  return text;
}

/** A pin that cannot cluster may overlap other markers, so its label may also sit beyond them. */
function listLabelOffsets(pin: MapPin, text: LabelText): number[] {
  const extraDistances = pin.canCluster
    ? [0]
    : [0, PIN_DIAMETER / 4, PIN_DIAMETER / 2, PIN_DIAMETER];
  return extraDistances
    .map((extraDistance) => LABEL_EDGE_OFFSET + text.height / 2 + extraDistance)
    .flatMap((distance) => [distance, -distance]);
}

/** In order of priority, places each name below its pin, or else above it, or else omits it. */
export function placePinLabels(pins: readonly MapPin[], space: LabelSpace): MapLabel[] {
  const rankedPins = pins
    .filter((pin) => pin.icon !== null)
    .sort((first, second) => second.labelPriority - first.labelPriority);

  const labels: MapLabel[] = [];
  for (const pin of rankedPins) {
    const text = getPinText(pin);
    const { x, y } = space.convertToScreen(projectPosition(pin));
    for (const offsetY of listLabelOffsets(pin, text)) {
      if (space.claimRectangle(createRectangle({ x, y: y + offsetY }, text))) {
        labels.push({ lat: pin.lat, lon: pin.lon, featureId: pin.id, kind: "pin", text, offsetY });
        break;
      }
    }
  }
  return labels;
}
