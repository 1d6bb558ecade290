import type { LocationFix } from "@slipface/shared/location";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { RiderCenteredMap } from "../../components/map/ActivityMap";
import { ShareButton } from "../../components/sharing/ShareButton";
import {
  Button,
  ButtonRow,
  EmptyState,
  Notice,
  Statistic,
  StatisticRow,
  Text,
} from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useFix } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { formatTime } from "../../i18n/dates";
import { copyPosition, describeRelativePosition } from "../../services/location/positionReport";
import { openDialer } from "../../services/openDialer";
import { CoordinatesCard } from "./CoordinatesCard";
import { NearestRangerStation } from "./NearestRangerStation";

const EMERGENCY_NUMBER = "911";

function PositionReport({ fix, isStale }: { fix: LocationFix; isStale: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { formatAge, formatLength } = useFormatter();
  const age = useAppStore("session", ({ nowMs }) => formatAge(nowMs - fix.t));
  const relativePosition = describeRelativePosition(services, fix);
  const accuracy = formatLength(fix.accuracyM);
  return (
    <>
      {isStale && (
        <Notice
          icon="crosshairs-question"
          title={t("location.stale", { age })}
          message={t("whereAmI.staleMessage")}
        />
      )}
      <Text
        aria-label={relativePosition.spoken}
        variant="heading"
        color={isStale ? "mutedText" : "primary"}
      >
        {relativePosition.text}
      </Text>
      <CoordinatesCard position={fix} isStale={isStale} />
      <ButtonRow>
        <Button
          icon="content-copy"
          label={t("whereAmI.copy")}
          onPress={() => void copyPosition(services, fix)}
        />
        <ShareButton name={t("whereAmI.shareName", { time: formatTime(fix.t) })} position={fix} />
      </ButtonRow>
      <StatisticRow>
        <Statistic
          size="heading"
          label={t("whereAmI.accuracy")}
          figure={{ ...accuracy, value: t("location.accuracy", { accuracy: accuracy.value }) }}
        />
        <Statistic size="heading" label={t("whereAmI.altitude")} figure={formatLength(fix.altM)} />
        <Statistic
          size="heading"
          label={t("whereAmI.updated")}
          figure={{ value: age, unit: "", text: age, spoken: age }}
        />
      </StatisticRow>
      <NearestRangerStation fix={fix} />
    </>
  );
}

export function WhereAmIScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { fix, isStale } = useFix();
  const hasAccess = useAppStore("location", ({ access }) => access === "granted");
  return (
    <Screen
      title={t("whereAmI.title")}
      sideMap={<RiderCenteredMap />}
      footer={
        <Button
          variant="danger"
          icon="phone"
          label={t("whereAmI.call")}
          onPress={() => void openDialer(services, EMERGENCY_NUMBER)}
        />
      }
    >
      <LocationAccessNotice />
      {fix && <PositionReport fix={fix} isStale={isStale} />}
      {!fix && hasAccess && (
        <EmptyState
          icon="crosshairs"
          title={t("location.waiting")}
          message={t("whereAmI.waitingMessage")}
        />
      )}
    </Screen>
  );
}
