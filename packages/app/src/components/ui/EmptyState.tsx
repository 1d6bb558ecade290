import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  // On a phone in landscape the icon would push the buttons off the screen.
  const isCompact = useLayout().isShort && children !== undefined;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {!isCompact && (
        <View style={[styles.disc, { backgroundColor: colors.primaryTint }]}>
          <Icon name={icon} size={44} color="onPrimaryTint" />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="mutedText" align="center">
          {message}
        </Text>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    width: "100%",
    maxWidth: 380,
    padding: SPACING.lg,
  },
  compactContainer: { paddingVertical: 0 },
  disc: {
    alignSelf: "center",
    marginBottom: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
