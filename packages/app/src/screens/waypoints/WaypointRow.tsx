import type { Waypoint } from "@slipface/shared/schemas";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { DistanceRow } from "../../components/distanceList";
import { PinBadge, Text } from "../../components/ui";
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
  const { t } = useTranslation();
  const { name, note, color, createdAt } = waypoint;
  return (
    <DistanceRow
      position={waypoint}
      leading={
        <View style={styles.badge}>
          <PinBadge icon="map-marker" color={WAYPOINT_PIN_COLORS[color]} size={44} />
        </View>
      }
      onPress={() => openWaypoint(waypoint)}
    >
      <Text
        testID="waypoint-name"
        aria-label={`${name}, ${t(`waypoints.colors.${color}`)}`}
        variant="bodyStrong"
      >
        {name}
      </Text>
      <Text variant="caption" color="mutedText" numberOfLines={1}>
        {note || formatDateTime(createdAt)}
      </Text>
    </DistanceRow>
  );
});

const styles = StyleSheet.create({
  badge: { paddingVertical: SPACING.sm, paddingLeft: SPACING.sm },
});
