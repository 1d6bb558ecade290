import type { LatLon } from "@slipface/shared/geo";
import { formatDegreesMinutes } from "@slipface/shared/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Text } from "../../components/ui";
import { OverlayFontScale, useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";
import { getTextStyle } from "../../theme/typography";

/** The width of "-115.10300", in multiples of the font size. */
const MAX_ANGLE_WIDTH_EM = 5;

interface DecimalAngleProps {
  axis: "Latitude" | "Longitude";
  angleDeg: number;
  color: ColorName;
}

/** Shrinks to fit one line, since a wrapped digit would be misread. */
function DecimalAngle({ axis, angleDeg, color }: DecimalAngleProps): ReactNode {
  const { t } = useTranslation();
  const { fontSize = 0 } = getTextStyle("display", useTheme().fontScale);
  const [availableWidth, setAvailableWidth] = useState(0);
  const value = angleDeg.toFixed(5);
  return (
    <Text
      selectable
      aria-label={t(`whereAmI.spoken${axis}`, { value })}
      variant="display"
      color={color}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
      style={
        availableWidth > 0 && { fontSize: Math.min(fontSize, availableWidth / MAX_ANGLE_WIDTH_EM) }
      }
    >
      {value}
    </Text>
  );
}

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
  const degreesMinutes = formatDegreesMinutes(position);
  return (
    <OverlayFontScale>
      <Card style={styles.card}>
        <View>
          <Text variant="label" color="mutedText">
            {t("whereAmI.decimalDegrees")}
          </Text>
          <DecimalAngle axis="Latitude" angleDeg={position.lat} color={color} />
          <DecimalAngle axis="Longitude" angleDeg={position.lon} color={color} />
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
