import { findContainingClosures } from "@slipface/shared/closures";
import type { LatLon } from "@slipface/shared/geo";
import type { GuidanceTarget } from "@slipface/shared/guidance";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { AREA_INDEX, joinFeatureNames } from "../../services/closures/areaIndex";
import { Button, ConfirmDialog } from "../ui";
import { openGuidance } from "./openGuidance";

interface GoButtonProps {
  target: GuidanceTarget;
  /** Where `target` leads. */
  position: LatLon;
}

/** Starts straight-line guidance. It asks first if the destination is inside a closure. */
export function GoButton({ target, position }: GoButtonProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  // Without access the button stays enabled, and a press prompts for the settings.
  const isWaitingForFix = useAppStore(
    "location",
    ({ access, fix }) => access === "granted" && fix === null,
  );
  const closures = findContainingClosures(AREA_INDEX, position);

  function handleGo(): void {
    void openGuidance(services, target);
  }

  return (
    <>
      <Button
        icon={isWaitingForFix ? "crosshairs" : "navigation"}
        label={isWaitingForFix ? t("location.waiting") : t("common.go")}
        accessibilityLabel={
          isWaitingForFix ? `${t("common.go")}, ${t("location.waiting")}` : undefined
        }
        isDisabled={isWaitingForFix}
        onPress={closures.length > 0 ? () => setIsConfirming(true) : handleGo}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("closures.destinationInside")}
          message={t("closures.destinationMessage", { names: joinFeatureNames(closures) })}
          confirmLabel={t("closures.showDirection")}
          onConfirm={handleGo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
