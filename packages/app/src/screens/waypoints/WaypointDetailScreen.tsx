import { formatDecimalDegrees } from "@slipface/shared/units";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoButton } from "../../components/guidance/GoButton";
import { PanelScreen, Screen } from "../../components/layout";
import { OffsetCard } from "../../components/location/OffsetCard";
import { PositionNotices } from "../../components/location/PositionNotices";
import { SpotMap } from "../../components/map/SpotMap";
import { ShareButton } from "../../components/sharing/ShareButton";
import { Button, ButtonRow, EmptyState, IconButton, Text } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { formatDateTime } from "../../i18n/dates";
import { navigateToMap } from "../../navigation/navigate";
import { WAYPOINT_PIN_COLORS } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";
import { EditWaypointSheet } from "./EditWaypointSheet";

export function WaypointDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  const waypoint = useAppStore("waypoints", ({ waypoints }) =>
    waypoints.find((candidate) => candidate.id === id),
  );
  const [isEditing, setIsEditing] = useState(edit !== undefined);

  if (!waypoint) {
    return (
      <Screen title={t("waypoints.missingHeader")}>
        <EmptyState icon="map-marker-remove-outline" title={t("waypoints.missingTitle")}>
          <Button label={t("common.openMap")} onPress={navigateToMap} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <PanelScreen
      media={
        <SpotMap
          position={waypoint}
          label={waypoint.name}
          color={WAYPOINT_PIN_COLORS[waypoint.color]}
        />
      }
      footer={
        <ButtonRow>
          <GoButton target={{ type: "waypoint", refId: waypoint.id }} position={waypoint} />
          <ShareButton name={waypoint.name} position={waypoint} />
        </ButtonRow>
      }
    >
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="title">
            {waypoint.name}
          </Text>
          <Text
            variant="caption"
            color="mutedText"
          >{`${t(`waypoints.colors.${waypoint.color}`)} · ${formatDateTime(waypoint.createdAt)}`}</Text>
          <Text selectable variant="caption" color="mutedText">
            {formatDecimalDegrees(waypoint)}
          </Text>
        </View>
        <IconButton
          icon="pencil-outline"
          label={t("common.edit")}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <PositionNotices position={waypoint} />
      <OffsetCard position={waypoint} />
      {waypoint.note !== "" && <Text selectable>{waypoint.note}</Text>}
      {isEditing && <EditWaypointSheet waypoint={waypoint} onClose={() => setIsEditing(false)} />}
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACING.md },
  title: { flex: 1 },
});
