import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import { SPACING } from "../../theme/tokens";

/** Floats controls over the top of a map or picture, inside the safe area. Touches between them pass through. */
export function TopOverlay({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.overlay, { top, left, right }, style]} {...viewProps}>
      <OverlayFontScale>{children}</OverlayFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: "box-none",
  },
});
