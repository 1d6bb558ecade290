import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { TONES, type Tone } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/tokens";
import { CaptionIcon, type IconName } from "./Icon";
import { Text } from "./Text";

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  accessibilityLabel?: string;
}

export function Pill({ label, icon, tone = "neutral", accessibilityLabel }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <CaptionIcon name={icon} color={foreground} />}
      <Text
        aria-label={accessibilityLabel}
        variant="captionStrong"
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function PillRow({
  children,
  isCentered = false,
}: {
  children: ReactNode;
  isCentered?: boolean;
}): ReactNode {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.panel,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  centered: { justifyContent: "center" },
});
