import type { LatLon } from "@slipface/shared/geo";
import type { SharedSpot } from "@slipface/shared/shareLinks";
import { formatDecimalDegrees } from "@slipface/shared/units";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow, ConfirmDialog } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { setCamp } from "../../services/camp/campService";
import { saveSpotAsWaypoint } from "../../services/sharing/saveSpotAsWaypoint";

/** Compares at the precision of a link. */
function isSamePosition(first: LatLon, second: LatLon): boolean {
  return formatDecimalDegrees(first) === formatDecimalDegrees(second);
}

interface OneTimeButtonProps {
  label: string;
  isDone: boolean;
  onPress: () => void;
}

function OneTimeButton({ isDone, ...buttonProps }: OneTimeButtonProps): ReactNode {
  const icon = isDone ? "check" : undefined;
  return (
    <Button variant="secondary" size="regular" icon={icon} isDisabled={isDone} {...buttonProps} />
  );
}

function SaveWaypointButton({ spot }: { spot: SharedSpot }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isSaved = useAppStore("waypoints", ({ waypoints }) =>
    waypoints.some((waypoint) => isSamePosition(waypoint, spot)),
  );
  return (
    <OneTimeButton
      label={t(isSaved ? "sharing.savedWaypoint" : "sharing.saveWaypoint")}
      isDone={isSaved}
      onPress={() => saveSpotAsWaypoint(services, spot)}
    />
  );
}

function SetCampButton({ spot }: { spot: SharedSpot }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const camp = useAppStore("camp", (state) => state.camp);
  const [isConfirming, setIsConfirming] = useState(false);
  const isCamp = camp !== null && isSamePosition(camp, spot);
  return (
    <>
      <OneTimeButton
        label={t(isCamp ? "sharing.isCamp" : "sharing.setCamp")}
        isDone={isCamp}
        onPress={camp ? () => setIsConfirming(true) : () => setCamp(services, spot)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("camp.replaceTitle")}
          message={t("sharing.replaceCampMessage")}
          confirmLabel={t("camp.replace")}
          onConfirm={() => setCamp(services, spot)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SpotActions({ spot }: { spot: SharedSpot }): ReactNode {
  return (
    <ButtonRow>
      <SaveWaypointButton spot={spot} />
      <SetCampButton spot={spot} />
    </ButtonRow>
  );
}
