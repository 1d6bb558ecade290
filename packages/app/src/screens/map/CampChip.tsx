import { ARRIVAL_RADIUS_M } from "@slipface/shared/guidance";
import type { Camp } from "@slipface/shared/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BearingDisc } from "../../components/guidance/BearingDisc";
import { openGuidance } from "../../components/guidance/openGuidance";
import { Card, FigureText, Text, Touchable } from "../../components/ui";
import { useOffsetTo } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";

/** The way to camp. A press starts guidance; at camp, or without a fix, it opens the camp's details. */
export function CampChip({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDistance, formatOffset } = useFormatter();
  const { offset, isStale } = useOffsetTo(camp);
  const isAway = offset !== null && offset.distanceM > ARRIVAL_RADIUS_M;
  const figure = isAway ? formatOffset(offset) : formatDistance(offset?.distanceM);

  function handlePress(): void {
    if (isAway) void openGuidance(services, { type: "camp" });
    else router.navigate("/camp");
  }

  return (
    <Card isFloating style={styles.card}>
      <Touchable
        aria-label={t(isAway ? "camp.goTo" : "camp.openDetail", { offset: figure.spoken })}
        onPress={handlePress}
        style={styles.chip}
      >
        <BearingDisc bearingDeg={isAway ? offset.bearingDeg : null} icon="flag" isStale={isStale} />
        <View>
          <Text variant="label" color="mutedText">
            {t("camp.name")}
          </Text>
          <FigureText figure={figure} size="heading" isStale={isStale} />
        </View>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.pill },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE.riding,
    paddingVertical: SPACING.xs,
    paddingLeft: 6,
    paddingRight: SPACING.lg,
  },
});
