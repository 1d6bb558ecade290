import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import {
  requestLocationAccess,
  resolveLocationAccess,
} from "../../services/location/locationAccess";
import { updateSettings } from "../../services/settings/settingsService";
import { FirstLaunchStep } from "./FirstLaunchStep";

type LocationStep = "rationale" | "refused" | "done";

/** Shows the disclaimer and asks for location before it renders `children`, the route tree. */
export function FirstLaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasAccess = useAppStore("location", ({ access }) => access === "granted");
  const isAccepted = useAppStore("settings", (settings) => settings.disclaimerAccepted);
  const [locationStep, setLocationStep] = useState<LocationStep>(isAccepted ? "done" : "rationale");
  if (isAccepted && hasAccess && locationStep !== "done") setLocationStep("done");

  async function requestLocation(): Promise<void> {
    setLocationStep((await requestLocationAccess(services)) === "granted" ? "done" : "refused");
  }

  switch (isAccepted ? locationStep : "disclaimer") {
    case "disclaimer":
      return (
        <FirstLaunchStep
          title={t("firstLaunch.disclaimerTitle")}
          points={[
            { icon: "map-outline", text: t("firstLaunch.reference") },
            { icon: "sign-caution", text: t("firstLaunch.signs") },
            { icon: "eye-outline", text: t("firstLaunch.terrain") },
          ]}
          footnote={t("firstLaunch.affiliation")}
        >
          <Button
            label={t("firstLaunch.accept")}
            onPress={() => updateSettings(services, { disclaimerAccepted: true })}
          />
        </FirstLaunchStep>
      );
    case "rationale":
      return (
        <FirstLaunchStep
          title={t("firstLaunch.locationTitle")}
          points={[
            { icon: "flag-outline", text: t("firstLaunch.locationCamp") },
            { icon: "cancel", text: t("firstLaunch.locationClosures") },
            { icon: "lock-outline", text: t("firstLaunch.locationPrivacy") },
          ]}
        >
          <Button label={t("firstLaunch.continue")} onPress={() => void requestLocation()} />
        </FirstLaunchStep>
      );
    case "refused":
      return (
        <FirstLaunchStep
          title={t("firstLaunch.refusedTitle")}
          points={[
            { icon: "map-check-outline", text: t("firstLaunch.refusedWorks") },
            { icon: "crosshairs-off", text: t("firstLaunch.refusedNeeds") },
          ]}
        >
          <Button label={t("common.openMap")} onPress={() => setStep("done")} />
          <Button
            variant="secondary"
            label={t("common.openSettings")}
            onPress={() => void resolveLocationAccess(services)}
          />
        </FirstLaunchStep>
      );
    case "done":
      return children;
  }
}
