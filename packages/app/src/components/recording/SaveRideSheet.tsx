import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { formatDate } from "../../i18n/dates";
import { navigateFromRoot } from "../../navigation/navigate";
import { saveRecording } from "../../services/recording/finishRecording";
import { pauseRecording, resumeRecording } from "../../services/recording/recordingService";
import { showToast } from "../../services/toasts";
import { TrackNameField, useTrackNameForm } from "../tracks/TrackNameField";
import { Button, ButtonRow, Sheet } from "../ui";
import { DiscardRideDialog } from "./DiscardRideDialog";
import { RideSummary } from "./RideSummary";
import { WriteErrorNotice } from "./WriteErrorNotice";

/** Stays mounted for the whole ride, so that closing the sheet keeps a typed name. */
export function SaveRideSheet({ isOpen }: { isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { isShort } = useLayout();
  const startedAtMs = useAppStore("recording", ({ timer }) => timer.startedAtMs);
  const { control, handleSubmit } = useTrackNameForm(formatDate(startedAtMs));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!isOpen) return null;

  const submitForm = handleSubmit(async ({ name }) => {
    if (!(await saveRecording(services, name))) return;
    navigateFromRoot("/tracks");
    showToast(services, { message: t("recording.save.saved") });
  });

  return (
    <Sheet title={t("recording.save.title")} onClose={() => void pauseRecording(services)}>
      {!isShort && <RideSummary />}
      <TrackNameField control={control} onSubmit={() => void submitForm()} />
      <WriteErrorNotice />
      <Button icon="check" label={t("common.save")} onPress={() => void submitForm()} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="play"
          label={t("recording.resume")}
          onPress={() => void resumeRecording(services)}
        />
        <Button
          variant="secondaryDanger"
          icon="trash-can-outline"
          label={t("recording.discard")}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </ButtonRow>
      {isShort && <RideSummary />}
      {isConfirmingDiscard && <DiscardRideDialog onClose={() => setIsConfirmingDiscard(false)} />}
    </Sheet>
  );
}
