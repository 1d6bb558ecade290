import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { discardRecording } from "../../services/recording/finishRecording";
import { ConfirmDialog } from "../ui";
import { useRideStatistics } from "./useRideStatistics";

export function DiscardRideDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDistance } = useFormatter();
  const { distanceM } = useRideStatistics();
  return (
    <ConfirmDialog
      isDestructive
      title={t("recording.discardDialog.title")}
      message={t("recording.discardDialog.message", { distance: formatDistance(distanceM).text })}
      confirmLabel={t("recording.discardDialog.confirm")}
      onConfirm={() => void discardRecording(services)}
      onClose={onClose}
    />
  );
}
