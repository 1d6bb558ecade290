import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DisclaimerPoints } from "../../components/DisclaimerPoints";
import { Button, IconParagraph } from "../../components/ui";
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
  const [locationStep, setLocationStep] = useState<LocationStep>("done");
  if (hasAccess && locationStep !== "done") setLocationStep("done");

  function acceptDisclaimer(): void {
    setLocationStep("rationale");
    updateSettings(services, { disclaimerAccepted: true });
  }

  async function requestLocation(): Promise<void> {
    setLocationStep((await requestLocationAccess(services)) === "granted" ? "done" : "refused");
  }

  switch (isAccepted ? locationStep : "disclaimer") {
    case "disclaimer":
      return (
        <FirstLaunchStep
          title={t("firstLaunch.disclaimerTitle")}
          buttons={<Button label={t("firstLaunch.accept")} onPress={acceptDisclaimer} />}
        >
          <DisclaimerPoints />
        </FirstLaunchStep>
      );
    case "rationale":
      return (
        <FirstLaunchStep
          title={t("firstLaunch.locationTitle")}
          buttons={
            <Button label={t("firstLaunch.continue")} onPress={() => void requestLocation()} />
          }
        >
          <IconParagraph icon="flag-outline" text={t("firstLaunch.locationCamp")} />
          <IconParagraph icon="cancel" text={t("firstLaunch.locationClosures")} />
          <IconParagraph icon="lock-outline" text={t("firstLaunch.locationPrivacy")} />
        </FirstLaunchStep>
      );
    case "refused":
      return (
        <FirstLaunchStep
          title={t("firstLaunch.refusedTitle")}
          buttons={
            <>
              <Button label={t("common.openMap")} onPress={() => setLocationStep("done")} />
              <Button
                variant="secondary"
                label={t("common.openSettings")}
                onPress={() => void resolveLocationAccess(services)}
              />
            </>
          }
        >
          <IconParagraph icon="map-check-outline" text={t("firstLaunch.refusedWorks")} />
          <IconParagraph icon="crosshairs-off" text={t("firstLaunch.refusedNeeds")} />
        </FirstLaunchStep>
      );
    case "done":
      return children;
  }
}
