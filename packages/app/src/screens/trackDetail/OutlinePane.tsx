import type { LatLon } from "@slipface/shared/geo";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TrackOutline } from "../../components/tracks/TrackOutline";
import { useTheme } from "../../providers/ThemeProvider";
import { SPACING } from "../../theme/tokens";

/** Replaces the map for a track outside the area, where the map's camera cannot go. */
export function OutlinePane({ outline }: { outline: readonly LatLon[] }): ReactNode {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [size, setSize] = useState(0);
  return (
    <View
      style={[
        styles.pane,
        { paddingTop: top, paddingBottom: bottom, backgroundColor: colors.mutedSurface },
      ]}
    >
      <View
        style={styles.content}
        onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      >
        {size > 0 && <TrackOutline outline={outline} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { flex: 1, alignItems: "center", justifyContent: "center", margin: SPACING.md },
});
