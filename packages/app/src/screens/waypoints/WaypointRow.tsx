import type { Waypoint } from "@slipface/shared/schemas";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { DistanceLabel } from "../../components/location/DistanceLabel";
import { Card, PinBadge, Text, Touchable } from "../../components/ui";
import { useLayout } from "../../hooks/useLayout";
import { formatDateTime } from "../../i18n/dates";
import { WAYPOINT_PIN_COLORS } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";

function openWaypoint({ id }: Waypoint): void {
  Keyboard.dismiss();
  router.navigate(`/waypoint/${id}`);
}

export const WaypointRow = memo(function WaypointRow({
  waypoint,
}: {
  waypoint: Waypoint;
}): ReactNode {
  const { hasLargeText } = useLayout();
  return (
    <Touchable onPress={() => openWaypoint(waypoint)} style={styles.row}>
      <Card style={styles.card}>
        <PinBadge icon="map-marker" color={WAYPOINT_PIN_COLORS[waypoint.color]} size={44} />
        <View style={styles.text}>
          <Text testID="waypoint-name" variant="bodyStrong">
            {waypoint.name}
          </Text>
          <Text variant="caption" color="mutedText" numberOfLines={1}>
            {waypoint.note || formatDateTime(waypoint.createdAt)}
          </Text>
          {hasLargeText && <DistanceLabel isInline position={waypoint} />}
        </View>
        {!hasLargeText && <DistanceLabel position={waypoint} />}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1 },
});
