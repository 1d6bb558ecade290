import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormatter, type Formatter } from "../i18n/createFormatter";
import { useAppStore } from "./useAppStore";

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const units = useAppStore("settings", (settings) => settings.units);
  return useMemo(() => createFormatter(t, units), [t, units]);
}
