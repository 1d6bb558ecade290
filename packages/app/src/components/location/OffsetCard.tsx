import type { LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOffsetTo } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/tokens";
import { Card, PillRow, Statistic, StatisticRow } from "../ui";
import { GpsPill } from "./GpsPill";

interface OffsetCardProps {
  position: LatLon;
  /** Further statistics for the same row. */
  children?: ReactNode;
}

/** The live distance and bearing from the rider to `position`. */
export function OffsetCard({ position, children }: OffsetCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatBearing, formatDistance } = useFormatter();
  const { offset, isStale } = useOffsetTo(position);
  return (
    <Card style={styles.card}>
      <StatisticRow>
        <Statistic
          label={t("common.distance")}
          figure={formatDistance(offset?.distanceM)}
          isStale={isStale}
          style={styles.cell}
        />
        <Statistic
          label={t("common.bearing")}
          figure={formatBearing(offset?.bearingDeg)}
          isStale={isStale}
          style={styles.cell}
        />
        {children}
      </StatisticRow>
      {isStale && (
        <PillRow>
          <GpsPill />
        </PillRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, cell: { flexGrow: 1 } });
