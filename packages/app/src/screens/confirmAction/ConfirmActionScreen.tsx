import { useLocalSearchParams } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { Button, ButtonRow, EmptyState, type IconName } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { navigateBack } from "../../navigation/navigate";
import {
  externalActionSchema,
  type ExternalAction,
} from "../../services/externalActions/externalAction";
import { runExternalAction } from "../../services/externalActions/runExternalAction";
import { matchVoiceDestinations } from "../../services/externalActions/voiceDestinations";
import { requestRoute } from "../../services/routeRequests";
import { NotFoundScreen } from "../errors/NotFoundScreen";

interface Question {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
}

/** Returns null unless one destination matches, so that a link cannot put its own text on the screen. */
function describeAction(t: TFunction, action: ExternalAction, hasCamp: boolean): Question | null {
  switch (action.name) {
    case "mark-camp":
      return hasCamp
        ? {
            icon: "flag",
            title: t("camp.replaceTitle"),
            message: t("surfaces.confirm.replaceMessage"),
            confirmLabel: t("camp.replace"),
          }
        : { icon: "flag", title: t("surfaces.confirm.markCamp"), confirmLabel: t("camp.mark") };
    case "drop-waypoint":
      return {
        icon: "map-marker-plus",
        title: t("surfaces.confirm.dropWaypoint"),
        confirmLabel: t("surfaces.confirm.dropWaypointLabel"),
      };
    case "record-ride":
      return {
        icon: "record-circle",
        title: t("surfaces.confirm.recordRide"),
        confirmLabel: t("recording.start"),
      };
    case "navigate": {
      const [destination, ...otherDestinations] = matchVoiceDestinations(action.destination);
      if (!destination || otherDestinations.length > 0) return null;
      const name = destination === "camp" ? t("camp.name") : destination.name;
      return {
        icon: "navigation",
        title: t("surfaces.confirm.navigate", { name }),
        confirmLabel: t("common.go"),
      };
    }
  }
}

/** Asks before running an action that a web page or another app may have requested. */
export function ConfirmActionScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const hasCamp = useAppStore("camp", ({ camp }) => camp !== null);
  const action = externalActionSchema.safeParse(useLocalSearchParams()).data;
  const question = action && describeAction(t, action, hasCamp);
  if (!question) return <NotFoundScreen />;

  return (
    <Screen
      title={t("common.appName")}
      footer={
        <ButtonRow>
          <Button
            icon={question.icon}
            label={question.confirmLabel}
            onPress={() => {
              // An action that has its own screen replaces this request.
              requestRoute(services, "/");
              void runExternalAction(services, action);
            }}
          />
          <Button variant="secondary" label={t("common.cancel")} onPress={navigateBack} />
        </ButtonRow>
      }
    >
      <EmptyState
        icon={question.icon}
        title={question.title}
        message={question.message ?? t("surfaces.confirm.message")}
      />
    </Screen>
  );
}
