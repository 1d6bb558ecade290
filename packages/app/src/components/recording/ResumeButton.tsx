import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { resumeRecording } from "../../services/recording/recordingService";
import { Button, type ButtonProps } from "../ui";

export function ResumeButton({ variant }: Pick<ButtonProps, "variant">): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Button
      variant={variant}
      icon="play"
      label={t("recording.resume")}
      onPress={() => void resumeRecording(services)}
    />
  );
}
