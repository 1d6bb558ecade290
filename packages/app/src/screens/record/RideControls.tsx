import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openGuidance } from "../../components/guidance/openGuidance";
import { Button, ButtonRow } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useDoubleTapGuard } from "../../hooks/useDoubleTapGuard";
import { useServices } from "../../hooks/useServices";
import {
  pauseRecording,
  resumeRecording,
  startRecording,
  stopRecording,
} from "../../services/recording/recordingService";

export function BackToStartButton(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const trackDraftId = useAppStore("recording", (recording) => recording.trackDraftId);
  const isFollowingRide = useAppStore(
    "guidance",
    ({ target }) => target?.type === "track" && target.refId === trackDraftId,
  );
  if (trackDraftId === null) return null;

  function openBackToStart(refId: string): void {
    // Starting again would first retrace what was ridden since the rider turned around.
    if (isFollowingRide) router.navigate("/follow");
    else void openGuidance(services, { type: "track", refId, direction: "reverse" });
  }

  return (
    <Button
      variant="secondary"
      icon="arrow-u-left-top"
      label={t("recording.backToStart")}
      onPress={() => openBackToStart(trackDraftId)}
    />
  );
}

export function RideControls(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const status = useAppStore("recording", (recording) => recording.status);
  // Pause replaces Start and Resume under the finger, so a double tap would pause the ride.
  const handlePress = useDoubleTapGuard();
  if (status === "idle") {
    return (
      <Button
        icon="record-circle"
        label={t("recording.start")}
        onPress={() => handlePress(() => startRecording(services))}
      />
    );
  }
  return (
    <ButtonRow>
      {status === "paused" ? (
        <Button
          icon="play"
          label={t("recording.resume")}
          onPress={() => handlePress(() => resumeRecording(services))}
        />
      ) : (
        <Button
          variant="secondary"
          icon="pause"
          label={t("recording.pause")}
          onPress={() => handlePress(() => pauseRecording(services))}
        />
      )}
      <Button
        variant="danger"
        icon="stop"
        label={t("common.stop")}
        onPress={() => void stopRecording(services)}
      />
    </ButtonRow>
  );
}
