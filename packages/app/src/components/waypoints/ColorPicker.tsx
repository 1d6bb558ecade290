import { WAYPOINT_COLORS, type WaypointColor } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { PIN_COLORS, WAYPOINT_PIN_COLORS } from "../../theme/colors";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Icon, Section, Text, Touchable } from "../ui";

interface ColorPickerProps {
  value: WaypointColor;
  onChange: (color: WaypointColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isShort } = useLayout();
  return (
    <Section
      title={t("waypoints.color")}
      trailing={<Text variant="captionStrong">{t(`waypoints.colors.${value}`)}</Text>}
    >
      <View role="radiogroup" aria-label={t("waypoints.color")} style={styles.grid}>
        {WAYPOINT_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`waypoints.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              isShort && styles.singleRowSwatch,
              { backgroundColor: WAYPOINT_PIN_COLORS[color] },
              // Black is invisible on a dark sheet without an outline.
              color === "black" && { borderWidth: 1, borderColor: colors.mutedText },
              color === value && { borderWidth: 3, borderColor: colors.text },
            ]}
          >
            {color === value && <Icon name="check-bold" fixedColor={PIN_COLORS.icon} />}
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: "21%",
    alignItems: "center",
    justifyContent: "center",
    height: TOUCH_SIZE.regular,
    borderRadius: RADIUS.card,
  },
  singleRowSwatch: { flexBasis: TOUCH_SIZE.regular },
});
