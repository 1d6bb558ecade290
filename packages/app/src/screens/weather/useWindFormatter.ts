import { MPS_PER_MPH } from "@slipface/shared/units";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../hooks/useFormatter";
import type { Figure } from "../../i18n/createFormatter";

/** Sustained wind from this speed is highlighted. */
export const STRONG_WIND_MPH = 20;

type WindFormatter = (windMph: number | null, windDirDeg?: number | null) => Figure;

/** Formats a wind speed in the rider's units. The spoken form also names the direction, if given. */
export function useWindFormatter(): WindFormatter {
  const { t } = useTranslation();
  const { formatDirection, formatSpeed } = useFormatter();
  return (windMph, windDirDeg = null) => {
    const speed = formatSpeed(windMph === null ? null : windMph * MPS_PER_MPH);
    if (windDirDeg === null) return speed;
    return {
      ...speed,
      spoken: t("weather.windFrom", {
        speed: speed.spoken,
        direction: formatDirection(windDirDeg),
      }),
    };
  };
}
