import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../components/ui";
import { useDropWaypoint } from "../../components/waypoints/useDropWaypoint";

export function AddWaypointButtons(): ReactNode {
  const { t } = useTranslation();
  const dropWaypoint = useDropWaypoint();
  return (
    <ButtonRow>
      <Button icon="map-marker-plus" label={t("waypoints.dropHere")} onPress={dropWaypoint} />
      <Button
        variant="secondary"
        label={t("waypoints.coordinates.title")}
        onPress={() => router.navigate("/enter-coordinates")}
      />
    </ButtonRow>
  );
}
