import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { dismissAccessPrompt, resolveLocationAccess } from "../../services/location/locationAccess";
import { ConfirmDialog } from "../ui";

/** The prompt that `ensureLocationAccess` raises. */
export function LocationAccessDialog(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const access = useAppStore("location", (location) => location.access);
  const isVisible = useAppStore("location", (location) => location.isAccessPromptVisible);
  if (!isVisible || access === "granted") return null;
  return (
    <ConfirmDialog
      title={t(`location.access.${access}.title`)}
      message={t(`location.access.${access}.message`)}
      confirmLabel={t(`location.access.${access}.action`)}
      cancelLabel={t("common.notNow")}
      onConfirm={() => void resolveLocationAccess(services)}
      onClose={() => dismissAccessPrompt(services)}
    />
  );
}
