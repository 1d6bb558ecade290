import { getCompassPoint, type LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOffsetTo } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/tokens";
import { FigureText, Icon, Text } from "../ui";

interface DistanceLabelProps {
  position: LatLon;
  /** Puts the direction beside the distance instead of below it. */
  isInline?: boolean;
}

/** The live distance and compass point to `position`: the only part of a list row that a fix re-renders. */
export function DistanceLabel({ position, isInline = false }: DistanceLabelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatOffset } = useFormatter();
  const { offset, isStale } = useOffsetTo(position);
  return (
    <View
      aria-label={`${t("common.distance")}, ${formatOffset(offset).spoken}`}
      style={isInline ? styles.inline : styles.stacked}
    >
      <FigureText
        figure={formatDistance(offset?.distanceM)}
        size="heading"
        isStale={isStale || !offset}
      />
      {offset && (
        <View style={styles.direction}>
          <View style={{ transform: [{ rotate: `${offset.bearingDeg}deg` }] }}>
            <Icon name="navigation" size={16} color={isStale ? "mutedText" : "primary"} />
          </View>
          <Text variant="captionStrong" color="mutedText">
            {getCompassPoint(offset.bearingDeg)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  stacked: { alignItems: "flex-end" },
  direction: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
