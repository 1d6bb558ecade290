import { router, usePathname } from "expo-router";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../hooks/useFormatter";
import { useFix } from "../../hooks/useFix";
import type { StatusBannerContent } from "../shell/StatusBanner";
import { useFollowReadout } from "./useFollowReadout";

const OPEN_FOLLOW_ACTION = {
  icon: "chevron-right",
  onPress: () => router.navigate("/follow"),
} as const;

export function useOffTrackBanner(): StatusBannerContent | null {
  const { t } = useTranslation();
  const { formatAge, formatDirection, formatDistance } = useFormatter();
  const { staleAgeMs } = useFix();
  const pathname = usePathname();
  const readout = useFollowReadout();
  if (!readout?.isOffTrack) return null;

  const title = t("following.offTrack");
  const banner: StatusBannerContent = {
    id: "offTrack",
    tone: "warning",
    icon: "alert",
    title,
    announcement: title,
    action: pathname === "/follow" ? undefined : OPEN_FOLLOW_ACTION,
  };
  if (!readout.returnPoint) return { ...banner, message: t("location.waiting") };
  if (staleAgeMs !== null) {
    return { ...banner, message: t("location.stale", { age: formatAge(staleAgeMs) }) };
  }

  const { text, spoken } = formatDistance(readout.returnPoint.distanceM);
  const direction = formatDirection(readout.returnPoint.bearingDeg);
  return {
    ...banner,
    message: t("following.offTrackMessage", { distance: text, direction }),
    accessibilityLabel: `${title}. ${t("following.offTrackMessage", { distance: spoken, direction })}`,
  };
}
