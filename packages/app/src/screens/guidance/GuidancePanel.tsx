import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CrossingNotices } from "../../components/guidance/CrossingNotices";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { Text } from "../../components/ui";
import { useCrossings } from "../../hooks/useDestination";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../providers/ThemeProvider";
import type { Destination } from "../../services/guidance/resolveDestination";
import { SPACING } from "../../theme/tokens";
import { GuidanceReadout } from "./GuidanceReadout";

/** A lower window, in points, has no room for the distance below both the warnings and the arrow. */
const MIN_STACKED_WINDOW_HEIGHT = 740;

/** The destination, the warnings and the readout. On a phone in landscape the map holds the crossing warnings. */
export function GuidancePanel({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { isShort, isWide } = useLayout();
  const { fontScale } = useTheme();
  const { closures, hazards } = useCrossings(destination);
  const hasCrossings = closures.length + hazards.length > 0;
  const canStackWarnings = height >= MIN_STACKED_WINDOW_HEIGHT * fontScale;
  const isCompact = isShort || (hasCrossings && !canStackWarnings);

  return (
    <>
      <View accessible role="heading">
        {!isCompact && (
          <Text variant="label" color="mutedText" align="center">
            {t("guidance.straightLineTo")}
          </Text>
        )}
        <Text variant={isCompact ? "heading" : "title"} align="center" numberOfLines={2}>
          {destination.name}
        </Text>
      </View>
      {!(isShort && isWide) && (
        <CrossingNotices destination={destination} isCompact={isCompact} style={styles.notice} />
      )}
      <LocationAccessNotice />
      <GuidanceReadout destination={destination} isHorizontal={isCompact} />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: SPACING.sm } });
