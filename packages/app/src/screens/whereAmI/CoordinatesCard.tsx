import type { LatLon } from "@slipface/shared/geo";
import { formatDegreesMinutes } from "@slipface/shared/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Text } from "../../components/ui";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import { SPACING } from "../../theme/tokens";

/** The position in both notations, large enough to read over a radio. */
export function CoordinatesCard({
  position,
  isStale,
}: {
  position: LatLon;
  isStale: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const color = isStale ? "mutedText" : "text";
  const latText = position.lat.toFixed(5);
  const lonText = position.lon.toFixed(5);
  const degreesMinutes = formatDegreesMinutes(position);
  return (
    <OverlayFontScale>
      <Card style={styles.card}>
        <View>
          <Text variant="label" color="mutedText">
            {t("whereAmI.decimalDegrees")}
          </Text>
          <Text
            selectable
            aria-label={t("whereAmI.spokenLatitude", { value: latText })}
            variant="display"
            color={color}
          >
            {latText}
          </Text>
          <Text
            selectable
            aria-label={t("whereAmI.spokenLongitude", { value: lonText })}
            variant="display"
            color={color}
          >
            {lonText}
          </Text>
        </View>
        <Divider />
        <View>
          <Text variant="label" color="mutedText">
            {t("whereAmI.degreesMinutes")}
          </Text>
          <Text selectable variant="figure" color={color}>
            {degreesMinutes.lat}
          </Text>
          <Text selectable variant="figure" color={color}>
            {degreesMinutes.lon}
          </Text>
        </View>
      </Card>
    </OverlayFontScale>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingHorizontal: SPACING.md } });
