import { formatDuration, SECOND_MS } from "@slipface/shared/units";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { computeElapsedMs } from "../../services/recording/rideTimer";
import { isSignalLost } from "../../services/recording/signalWarning";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../ui";

const APPEARANCES = {
  recording: { tone: "danger", icon: "record" },
  paused: { tone: "warningTint", icon: "pause" },
  signalLost: { tone: "warning", icon: "crosshairs-off" },
} as const;

interface RideStatus {
  tone: Tone;
  icon: IconName;
  title: string;
  elapsedTime: string;
}

export function useIsSignalLost(): boolean {
  const recording = useAppStore("recording", (state) => state);
  return useAppStore("session", ({ nowMs }) => isSignalLost(recording, nowMs));
}

/** Describes the ride for the banner and the Record tab. It re-renders every second while recording. */
export function useRideStatus(): RideStatus | null {
  const { t } = useTranslation();
  const recording = useAppStore("recording", (state) => state);
  const elapsedTime = useAppStore("session", ({ nowMs }) =>
    formatDuration(computeElapsedMs(recording, nowMs) / SECOND_MS),
  );
  const status = useIsSignalLost() ? "signalLost" : recording.status;
  if (status === "idle") return null;
  return { ...APPEARANCES[status], title: t(`recording.status.${status}`), elapsedTime };
}
