import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui";
import { useDropWaypoint } from "./useDropWaypoint";

export function DropWaypointButton(): ReactNode {
  const { t } = useTranslation();
  const dropWaypoint = useDropWaypoint();
  return (
    <Button
      isFloating
      variant="card"
      icon="map-marker-plus"
      label={t("waypoints.drop")}
      onPress={dropWaypoint}
    />
  );
}
