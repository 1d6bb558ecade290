import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { FLOATING_SHADOW, RADIUS, SPACING } from "../../theme/tokens";

interface CardProps extends ViewProps {
  /** A card on the map has a shadow instead of a border. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFloating && styles.floating,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  floating: {
    borderWidth: 0,
    paddingVertical: 0,
    paddingHorizontal: 0,
    boxShadow: FLOATING_SHADOW,
  },
});
