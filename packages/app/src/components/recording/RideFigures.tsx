import type { TrackStatistics } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/tokens";
import { Divider, Statistic, StatisticRow } from "../ui";

interface RideFiguresProps {
  statistics: TrackStatistics;
  /** Enlarges the figures and stacks them in one column. */
  isLarge?: boolean;
  /** Sits beside the distance. */
  children: ReactNode;
}

function StatisticColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

export function RideFigures({
  statistics,
  isLarge = false,
  children,
}: RideFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatLength, formatSpeed } = useFormatter();
  const { distanceM, movingTimeS, topSpeedMps, climbM } = statistics;
  const Group = isLarge ? StatisticColumn : StatisticRow;
  const detailSize = isLarge ? "display" : "figure";
  return (
    <View style={styles.figures}>
      <Group>
        <Statistic
          size={isLarge ? "hero" : "display"}
          label={t("common.distance")}
          figure={formatDistance(distanceM)}
        />
        {children}
      </Group>
      <Divider />
      <Group>
        <Statistic
          size={detailSize}
          label={t("tracks.detail.movingTime")}
          figure={formatDuration(movingTimeS)}
        />
        <Statistic
          size={detailSize}
          label={t("tracks.detail.topSpeed")}
          figure={formatSpeed(topSpeedMps)}
        />
        <Statistic
          size={detailSize}
          label={t("tracks.detail.climb")}
          figure={formatLength(climbM)}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACING.sm }, column: { gap: SPACING.lg } });
