import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { discardRecording } from "../../services/recording/finishRecording";
import { pauseRecording, resumeRecording } from "../../services/recording/recordingService";
import { Dialog } from "../ui";

/** Replaces the Save sheet for a ride without points. */
export function EmptyRideDialog(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Dialog
      title={t("recording.save.emptyTitle")}
      message={t("recording.save.emptyMessage")}
      actions={[
        { label: t("recording.resume"), onPress: () => void resumeRecording(services) },
        {
          label: t("recording.discard"),
          variant: "secondaryDanger",
          onPress: () => void discardRecording(services),
        },
      ]}
      onClose={() => void pauseRecording(services)}
    />
  );
}
