import type { TrackStatistics } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/tokens";
import { Divider, Statistic, StatisticRow } from "../ui";

interface RideFiguresProps {
  statistics: TrackStatistics;
  /** Sits beside the distance. */
  children: ReactNode;
}

export function RideFigures({ statistics, children }: RideFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatLength, formatSpeed } = useFormatter();
  const { distanceM, movingTimeS, topSpeedMps, climbM } = statistics;
  return (
    <View style={styles.figures}>
      <StatisticRow>
        <Statistic size="display" label={t("common.distance")} figure={formatDistance(distanceM)} />
        {children}
      </StatisticRow>
      <Divider />
      <StatisticRow>
        <Statistic label={t("tracks.detail.movingTime")} figure={formatDuration(movingTimeS)} />
        <Statistic label={t("tracks.detail.topSpeed")} figure={formatSpeed(topSpeedMps)} />
        <Statistic label={t("tracks.detail.climb")} figure={formatLength(climbM)} />
      </StatisticRow>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { gap: SPACING.sm } });
