import type { LatLon } from "@slipface/shared/geo";
import type { Waypoint, WaypointFields } from "@slipface/shared/schemas";
import { formatDecimalDegrees } from "@slipface/shared/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { createWaypoint, getDefaultWaypointFields } from "../../services/waypoints/waypointService";
import { PositionNotices } from "../location/PositionNotices";
import { Pill, PillRow } from "../ui";
import { WaypointFormSheet } from "./WaypointFormSheet";

interface NewWaypointSheetProps {
  position: LatLon;
  /** Replaces the numbered default name. */
  suggestedName?: string;
  onCreated?: (waypoint: Waypoint) => void;
  onClose: () => void;
}

export function NewWaypointSheet({
  position,
  suggestedName,
  onCreated,
  onClose,
}: NewWaypointSheetProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [defaultFields] = useState(() => getDefaultWaypointFields(services, suggestedName));

  function handleSave(fields: WaypointFields): boolean {
    const waypoint = createWaypoint(services, position, fields);
    if (waypoint) onCreated?.(waypoint);
    return waypoint !== null;
  }

  return (
    <WaypointFormSheet
      title={t("waypoints.newTitle")}
      initialFields={defaultFields}
      onSave={handleSave}
      onClose={onClose}
    >
      <PillRow>
        <Pill icon="map-marker" label={formatDecimalDegrees(position)} />
      </PillRow>
      <PositionNotices position={position} />
    </WaypointFormSheet>
  );
}
