import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { MAP_COLORS } from "../styles";
import { MARKER_Z_INDEX, type AnchorComponent } from "./anchor";
import type { PinCluster } from "./clustering";
import { Disc } from "./Disc";
import { getClusterDiameter, TOUCH_TARGET_SIZE } from "./markerSizes";

interface ClusterMarkerProps {
  Anchor: AnchorComponent;
  cluster: PinCluster;
  /** Spoken after the count. */
  suffix: string;
  onPress: (cluster: PinCluster) => void;
}

export function ClusterMarker({
  Anchor,
  cluster,
  suffix,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { lat, lon, pinCount } = cluster;
  return (
    <Anchor
      lat={lat}
      lon={lon}
      zIndex={MARKER_Z_INDEX.pin}
      appearanceKey={String(pinCount)}
      accessibilityLabel={`${pinCount} ${suffix}`}
      onPress={() => onPress(cluster)}
    >
      <Disc
        diameter={getClusterDiameter(pinCount)}
        frameSize={TOUCH_TARGET_SIZE}
        color={MAP_COLORS.ink}
      >
        <Text allowFontScaling={false} style={styles.count}>
          {pinCount}
        </Text>
      </Disc>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  count: { color: MAP_COLORS.outline, fontFamily: "Barlow_700Bold", fontSize: 15, lineHeight: 18 },
});
