import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { HaloText } from "../labels/HaloText";
import type { MapLabel } from "../labels/labelSpace";
import { MARKER_Z_INDEX, type AnchorComponent } from "./anchor";

interface LabelMarkerProps extends MapLabel {
  Anchor: AnchorComponent;
  isDimmed: boolean;
  onPinPress: (pinId: string) => void;
}

/** A label is a marker of its own, so showing or hiding it never redraws its pin. */
export const LabelMarker = memo(function LabelMarker(props: LabelMarkerProps): ReactElement {
  const { Anchor, lat, lon, featureId, kind, text, offsetY, isDimmed, onPinPress } = props;
  const fullText = text.lines.join(" ");
  return (
    <Anchor
      lat={lat}
      lon={lon}
      zIndex={MARKER_Z_INDEX.label}
      appearanceKey={`${fullText} ${String(isDimmed)}`}
      // A pin speaks its own name.
      accessibilityLabel={kind === "pin" ? undefined : fullText}
      onPress={kind === "pin" ? () => onPinPress(featureId) : undefined}
    >
      {/* The anchor centers this view, so its padding moves the text by half as much. */}
      <View style={offsetY > 0 ? { paddingTop: 2 * offsetY } : { paddingBottom: -2 * offsetY }}>
        <HaloText kind={kind} text={text} isDimmed={isDimmed} />
      </View>
    </Anchor>
  );
});
