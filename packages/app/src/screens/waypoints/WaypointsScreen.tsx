import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { RiderCenteredMap } from "../../components/map/ActivityMap";
import { Button, ButtonRow, EmptyState } from "../../components/ui";
import { useDropWaypoint } from "../../components/waypoints/useDropWaypoint";
import { useAppStore } from "../../hooks/useAppStore";
import { WaypointList } from "./WaypointList";

export function WaypointsScreen(): ReactNode {
  const { t } = useTranslation();
  const dropWaypoint = useDropWaypoint();
  const waypoints = useAppStore("waypoints", (state) => state.waypoints);
  return (
    <Screen
      title={t("waypoints.listTitle")}
      isScrollable={waypoints.length === 0}
      sideMap={<RiderCenteredMap />}
      footer={
        <ButtonRow>
          <Button icon="map-marker-plus" label={t("waypoints.dropHere")} onPress={dropWaypoint} />
          <Button
            variant="secondary"
            label={t("waypoints.coordinates.title")}
            onPress={() => router.navigate("/enter-coordinates")}
          />
        </ButtonRow>
      }
    >
      {waypoints.length === 0 ? (
        <EmptyState
          icon="map-marker-plus-outline"
          title={t("waypoints.emptyTitle")}
          message={t("waypoints.emptyMessage")}
        />
      ) : (
        <WaypointList waypoints={waypoints} />
      )}
    </Screen>
  );
}
