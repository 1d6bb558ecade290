import type { TrackSummary } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Statistic, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/tokens";

export function TrackStatisticsCard({ track }: { track: TrackSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatLength, formatSpeed } = useFormatter();
  const statistics = [
    { label: t("common.distance"), figure: formatDistance(track.distanceM) },
    { label: t("tracks.detail.movingTime"), figure: formatDuration(track.movingTimeS) },
    { label: t("tracks.detail.topSpeed"), figure: formatSpeed(track.topSpeedMps) },
    { label: t("tracks.detail.climb"), figure: formatLength(track.climbM) },
  ];
  return (
    <Card style={styles.grid}>
      {statistics.map((statistic) => (
        <Statistic key={statistic.label} {...statistic} style={styles.cell} />
      ))}
      {track.movingTimeS === null && (
        <Text variant="caption" color="mutedText">
          {t("tracks.detail.noTimes")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  cell: { minWidth: "50%" },
});
