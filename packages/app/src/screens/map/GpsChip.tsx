import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useGpsStatus } from "../../components/location/useGpsStatus";
import { Card, Icon, Text, Touchable } from "../../components/ui";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";

export function GpsChip(): ReactNode {
  const { t } = useTranslation();
  const { isGood, icon, shortLabel, spokenLabel } = useGpsStatus();
  return (
    <Card isFloating style={styles.card}>
      <Touchable
        aria-label={t("map.whereAmI", { status: spokenLabel })}
        onPress={() => router.navigate("/where-am-i")}
        style={styles.chip}
      >
        <Icon name={icon} size={20} color={isGood ? "primary" : "warningText"} />
        <Text variant="captionStrong" color={isGood ? "text" : "warningText"} style={styles.label}>
          {shortLabel}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: RADIUS.pill },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: TOUCH_SIZE.regular,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
});
