import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GpsPill } from "../../components/location/GpsPill";
import { FigureText, Pill, PillRow, Text } from "../../components/ui";
import { useHasArrived } from "../../hooks/useDestination";
import { useOffsetTo } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { useHeading } from "../../hooks/useHeading";
import type { Destination } from "../../services/guidance/resolveDestination";
import { SPACING } from "../../theme/tokens";
import { GuidanceDial } from "./GuidanceDial";

interface GuidanceReadoutProps {
  destination: Destination;
  /** Puts the figures beside the arrow instead of below it. */
  isHorizontal: boolean;
}

/** The arrow, the distance and bearing, and how far each can be trusted. */
export function GuidanceReadout({ destination, isHorizontal }: GuidanceReadoutProps): ReactNode {
  const { t } = useTranslation();
  const { formatBearing, formatDistance } = useFormatter();
  const { offset, isStale } = useOffsetTo(destination);
  const heading = useHeading();
  const hasArrived = useHasArrived();
  const headingSource = heading?.source ?? "none";
  const isHeadingLive = headingSource === "course" || headingSource === "compass";
  const bearing = formatBearing(offset?.bearingDeg);

  return (
    <>
      <View style={[styles.readout, isHorizontal && styles.row]}>
        <GuidanceDial
          bearingDeg={offset?.bearingDeg ?? null}
          headingDeg={heading?.headingDeg ?? null}
          isStale={isStale}
          hasArrived={hasArrived}
        />
        <View style={styles.figures}>
          <FigureText
            figure={formatDistance(offset?.distanceM)}
            size={isHorizontal ? "display" : "hero"}
            isStale={isStale}
          />
          {hasArrived && (
            <Text variant="figure" color="primary" align="center">
              {t("guidance.arrived")}
            </Text>
          )}
          {offset && !hasArrived && (
            <Text aria-label={bearing.spoken} variant="figure" color="mutedText">
              {bearing.text}
            </Text>
          )}
        </View>
      </View>
      <PillRow isCentered>
        <GpsPill />
        <Pill
          icon={isHeadingLive ? "compass-outline" : "compass-off-outline"}
          label={t(`guidance.heading.${headingSource}`)}
          tone={isHeadingLive ? "neutral" : "warningTint"}
        />
        {destination.isApproximate && (
          <Pill
            icon="map-marker-question-outline"
            label={t("guidance.approximate")}
            tone="warningTint"
          />
        )}
      </PillRow>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.md },
  figures: { flexShrink: 1, alignItems: "center", justifyContent: "center" },
});
