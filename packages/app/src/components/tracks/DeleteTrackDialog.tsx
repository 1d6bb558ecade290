import type { TrackSummary } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { showToast } from "../../services/toasts";
import { deleteTrack } from "../../services/tracks/trackService";
import { ConfirmDialog } from "../ui";

interface DeleteTrackDialogProps {
  track: TrackSummary;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteTrackDialog({
  track,
  onClose,
  onDeleted,
}: DeleteTrackDialogProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  async function handleConfirm(): Promise<void> {
    if (!(await deleteTrack(services, track.id))) return;
    onDeleted?.();
    showToast(services, { message: t("tracks.delete.done") });
  }

  return (
    <ConfirmDialog
      isDestructive
      title={t("tracks.delete.title")}
      message={t("tracks.delete.message", { name: track.name })}
      confirmLabel={t("common.delete")}
      onConfirm={() => void handleConfirm()}
      onClose={onClose}
    />
  );
}
