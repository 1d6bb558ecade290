import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { Notice } from "../ui";

/** Repeats the storage banner inside a modal, which covers it. */
export function WriteErrorNotice(): ReactNode {
  const { t } = useTranslation();
  const hasWriteError = useAppStore("session", ({ writeError }) => writeError !== null);
  if (!hasWriteError) return null;
  return (
    <Notice tone="dangerTint" title={t("errors.writeTitle")} message={t("errors.writeMessage")} />
  );
}
