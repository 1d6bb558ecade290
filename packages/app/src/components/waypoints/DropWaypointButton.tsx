import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { dropWaypoint } from "../../services/waypoints/dropWaypoint";
import { Button } from "../ui";

export function DropWaypointButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Button
      isFloating
      variant="card"
      icon="map-marker-plus"
      label={t("waypoints.drop")}
      onPress={() => void dropWaypoint(services)}
    />
  );
}
