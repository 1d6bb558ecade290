import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import {
  closeBackgroundLocationDialog,
  closeRecordingDialog,
} from "../../services/recording/recordingPermissions";
import { ConfirmDialog } from "../ui";

/** What may follow a start: the explanation of background location, or the reason for a refusal. */
export function StartDialog(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const dialog = useAppStore("recording", (recording) => recording.dialog);
  if (dialog === null) return null;

  const { openAppSettings, requestBackgroundLocation } = services.devices.permissions;
  const textProps = {
    title: t(`recording.${dialog}.title`),
    message: t(`recording.${dialog}.message`),
    cancelLabel: t("common.notNow"),
  };
  return dialog === "backgroundLocation" ? (
    <ConfirmDialog
      {...textProps}
      confirmLabel={t("recording.continue")}
      onConfirm={() => void requestBackgroundLocation()}
      onClose={() => closeBackgroundLocationDialog(services)}
    />
  ) : (
    <ConfirmDialog
      {...textProps}
      confirmLabel={t("common.openSettings")}
      onConfirm={() => void openAppSettings()}
      onClose={() => closeRecordingDialog(services)}
    />
  );
}
