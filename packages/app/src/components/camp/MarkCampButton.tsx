import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { markCamp } from "../../services/camp/campService";
import { Button, ConfirmDialog } from "../ui";

export function MarkCampButton({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasCamp = useAppStore("camp", ({ camp }) => camp !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleMark(): void {
    void markCamp(services);
  }

  return (
    <>
      <Button
        icon="flag"
        label={t("camp.mark")}
        isFloating={isFloating}
        onPress={hasCamp ? () => setIsConfirming(true) : handleMark}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("camp.replaceTitle")}
          message={t("camp.replaceMessage")}
          confirmLabel={t("camp.replace")}
          onConfirm={handleMark}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
