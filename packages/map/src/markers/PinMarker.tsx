import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactElement } from "react";
import { MAP_COLORS } from "../styles";
import type { MapPin } from "../types";
import { getPinZIndex, type AnchorComponent } from "./anchor";
import { Disc } from "./Disc";
import { getPinDiameter, TOUCH_TARGET_SIZE } from "./markerSizes";

const ICON_SIZE = 18;

interface PinMarkerProps {
  Anchor: AnchorComponent;
  pin: MapPin;
  onPress: (pinId: string) => void;
}

export const PinMarker = memo(function PinMarker({
  Anchor,
  pin,
  onPress,
}: PinMarkerProps): ReactElement {
  const zIndex = getPinZIndex(pin);
  return (
    <Anchor
      key={zIndex}
      lat={pin.lat}
      lon={pin.lon}
      zIndex={zIndex}
      appearanceKey={`${pin.color} ${pin.icon ?? "dot"}`}
      accessibilityLabel={pin.label}
      onPress={() => onPress(pin.id)}
    >
      <Disc diameter={getPinDiameter(pin)} frameSize={TOUCH_TARGET_SIZE} color={pin.color}>
        {pin.icon && (
          <MaterialCommunityIcons name={pin.icon} size={ICON_SIZE} color={MAP_COLORS.outline} />
        )}
      </Disc>
    </Anchor>
  );
});
