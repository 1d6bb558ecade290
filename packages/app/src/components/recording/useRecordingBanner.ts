import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { navigateFromRoot } from "../../navigation/navigate";
import { deliverAlert } from "../../services/alerts";
import { buildSignalWarning } from "../../services/recording/signalWarning";
import type { StatusBannerContent } from "../shell/StatusBanner";
import { useRideStatistics } from "./useRideStatistics";
import { useIsSignalLost, useRideStatus } from "./useRideStatus";

/** The system does not show the scheduled warning while the app is active, so the app vibrates instead. */
function useSignalLostAlert(): void {
  const services = useServices();
  const isSignalLost = useIsSignalLost();
  useEffect(() => {
    if (isSignalLost) void deliverAlert(services, buildSignalWarning(services));
  }, [services, isSignalLost]);
}

/** Returns no banner on the Record tab, which shows the same status on its map. */
export function useRecordingBanner(): StatusBannerContent | null {
  const rideStatus = useRideStatus();
  const { distanceM } = useRideStatistics();
  const { formatDistance } = useFormatter();
  const isRecordTab = usePathname() === "/record";
  useSignalLostAlert();
  if (!rideStatus || isRecordTab) return null;

  const { tone, icon, title, elapsedTime } = rideStatus;
  const distance = formatDistance(distanceM);
  return {
    id: "recording",
    tone,
    icon,
    title,
    message: `${elapsedTime} · ${distance.text}`,
    accessibilityLabel: `${title}, ${distance.spoken}`,
    announcement: title,
    action: { icon: "chevron-right", onPress: () => navigateFromRoot("/record") },
  };
}
