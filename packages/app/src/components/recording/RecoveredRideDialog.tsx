import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { formatDate, formatTime } from "../../i18n/dates";
import {
  pauseRecording,
  resumeRecording,
  stopRecording,
} from "../../services/recording/recordingService";
import { Dialog, Divider } from "../ui";
import { DiscardRideDialog } from "./DiscardRideDialog";
import { RideSummary } from "./RideSummary";
import { WriteErrorNotice } from "./WriteErrorNotice";

export function RecoveredRideDialog(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const lastFixAtMs = useAppStore("recording", ({ timer }) => timer.checkpointAtMs);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard)
    return <DiscardRideDialog onClose={() => setIsConfirmingDiscard(false)} />;
  return (
    <Dialog
      title={t("recording.recovery.title")}
      message={t("recording.recovery.message", {
        date: formatDate(lastFixAtMs),
        time: formatTime(lastFixAtMs),
      })}
      actions={[
        { label: t("recording.continue"), onPress: () => void resumeRecording(services) },
        {
          label: t("common.save"),
          variant: "secondary",
          onPress: () => void stopRecording(services),
        },
        {
          label: t("recording.discard"),
          variant: "secondaryDanger",
          onPress: () => setIsConfirmingDiscard(true),
        },
      ]}
      onClose={() => void pauseRecording(services)}
    >
      <Divider />
      <RideSummary />
      <WriteErrorNotice />
    </Dialog>
  );
}
