import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../providers/ThemeProvider";
import { SPACING } from "../../theme/tokens";

interface ScreenFooterProps {
  /** Draws the edge under which overflowing content scrolls. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Buttons pinned below a screen's scrolling content, clear of the home indicator. */
export function ScreenFooter({ hasDivider = false, children }: ScreenFooterProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(SPACING.md, insets.bottom) },
        hasDivider && { borderTopWidth: 1, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
