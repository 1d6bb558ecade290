import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";
import { RADIUS } from "../../theme/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = "primary" }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.pill } });
