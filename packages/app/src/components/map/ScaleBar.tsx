import type { UnitSystem } from "@slipface/shared/schemas";
import { METERS_PER_FOOT, METERS_PER_MILE } from "@slipface/shared/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppStore } from "../../hooks/useAppStore";
import { useFormatter } from "../../hooks/useFormatter";
import { useTheme } from "../../providers/ThemeProvider";
import { FLOATING_SHADOW, RADIUS, SPACING } from "../../theme/tokens";
import { Text } from "../ui";

const MAX_BAR_WIDTH = 88;
const MIN_AVAILABLE_BAR_WIDTH = 40;
/** The width of the label and the padding, in points. */
const LABEL_WIDTH = 64;

const ROUND_LENGTHS_M: Record<UnitSystem, number[]> = {
  imperial: [
    ...[20, 50, 100, 200, 500].map((feet) => feet * METERS_PER_FOOT),
    ...[0.2, 0.5, 1, 2, 5, 10, 20, 50].map((miles) => miles * METERS_PER_MILE),
  ],
  metric: [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10_000, 20_000, 50_000],
};

interface ScaleBarProps {
  metersPerPoint: number;
  maxWidth: number;
}

export function ScaleBar({ metersPerPoint, maxWidth }: ScaleBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const units = useAppStore("settings", (settings) => settings.units);
  const maxBarWidth = Math.min(MAX_BAR_WIDTH, maxWidth - LABEL_WIDTH);
  const lengthM = ROUND_LENGTHS_M[units].findLast(
    (candidateM) => candidateM / metersPerPoint <= maxBarWidth,
  );
  if (lengthM === undefined || maxBarWidth < MIN_AVAILABLE_BAR_WIDTH) return null;

  const { value, unit, spoken } = formatDistance(lengthM);
  return (
    <View
      accessible
      role="img"
      aria-label={t("map.scale", { distance: spoken })}
      style={[styles.container, { backgroundColor: colors.card }]}
    >
      <View style={[styles.bar, { width: lengthM / metersPerPoint, borderColor: colors.text }]} />
      <Text variant="tab">{`${Number(value)} ${unit}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
  bar: { height: 7, borderWidth: 2, borderTopWidth: 0 },
});
