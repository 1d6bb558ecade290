import { FlashList } from "@shopify/flash-list";
import type { Waypoint } from "@slipface/shared/schemas";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { RiderCenteredMap } from "../../components/map/ActivityMap";
import { Button, ButtonRow, EmptyState } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { dropWaypoint } from "../../services/waypoints/dropWaypoint";
import { WaypointRow } from "./WaypointRow";

function renderRow({ item }: { item: Waypoint }): ReactElement {
  return <WaypointRow waypoint={item} />;
}

export function WaypointsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const waypoints = useAppStore("waypoints", (state) => state.waypoints);
  return (
    <Screen
      title={t("waypoints.listTitle")}
      isScrollable={waypoints.length === 0}
      sideMap={<RiderCenteredMap />}
      footer={
        <ButtonRow>
          <Button
            icon="map-marker-plus"
            label={t("waypoints.dropHere")}
            onPress={() => void dropWaypoint(services)}
          />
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
        // A new waypoint is inserted first, and must not land above the visible rows.
        <FlashList
          data={waypoints}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
