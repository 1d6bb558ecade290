import type { Waypoint } from "@slipface/shared/schemas";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmDialog } from "../../components/ui";
import { WaypointFormSheet } from "../../components/waypoints/WaypointFormSheet";
import { useServices } from "../../hooks/useServices";
import { navigateBack } from "../../navigation/navigate";
import { deleteWaypoint, updateWaypoint } from "../../services/waypoints/waypointService";

function DeleteWaypointButton({ waypoint }: { waypoint: Waypoint }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDelete(): void {
    if (deleteWaypoint(services, waypoint.id)) navigateBack();
  }

  return (
    <>
      <Button
        variant="secondaryDanger"
        icon="trash-can-outline"
        label={t("common.delete")}
        accessibilityLabel={t("waypoints.delete")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t("waypoints.deleteTitle")}
          message={t("waypoints.deleteMessage", { name: waypoint.name })}
          confirmLabel={t("common.delete")}
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function EditWaypointSheet({
  waypoint,
  onClose,
}: {
  waypoint: Waypoint;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <WaypointFormSheet
      title={t("waypoints.editTitle")}
      initialFields={waypoint}
      deleteButton={<DeleteWaypointButton waypoint={waypoint} />}
      onSave={(fields) => updateWaypoint(services, waypoint, fields)}
      onClose={onClose}
    />
  );
}
