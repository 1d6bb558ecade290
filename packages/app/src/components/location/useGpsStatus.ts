import { MAX_FIX_ACCURACY_M } from "@slipface/shared/location";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useFix } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import type { IconName } from "../ui";

interface GpsStatus {
  isGood: boolean;
  icon: IconName;
  label: string;
  shortLabel: string;
  spokenLabel: string;
}

function describeProblem(icon: IconName, label: string, shortLabel = label): GpsStatus {
  return { isGood: false, icon, label, shortLabel, spokenLabel: label };
}

export function useGpsStatus(): GpsStatus {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatter();
  const { fix, staleAgeMs } = useFix();
  const hasAccess = useAppStore(
    "location",
    ({ access }) => access === "granted" || access === "approximate",
  );

  if (staleAgeMs !== null) {
    const age = formatAge(staleAgeMs);
    return describeProblem("crosshairs-question", t("location.stale", { age }), age);
  }
  if (!hasAccess) return describeProblem("crosshairs-off", t("location.off"));
  if (!fix) return describeProblem("crosshairs", t("location.waiting"));

  const { text, spoken } = formatDistance(fix.accuracyM);
  const isGood = fix.accuracyM <= MAX_FIX_ACCURACY_M;
  return {
    isGood,
    icon: isGood ? "crosshairs-gps" : "crosshairs-question",
    label: t("location.gpsAccuracy", { accuracy: text }),
    shortLabel: t("location.accuracy", { accuracy: text }),
    spokenLabel: t("location.spokenAccuracy", { accuracy: spoken }),
  };
}
