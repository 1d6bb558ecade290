import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHasArrived } from "../../hooks/useDestination";
import { useOffsetTo } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import type { Destination } from "../../services/guidance/resolveDestination";
import { FigureText, Text } from "../ui";
import { BearingDisc } from "./BearingDisc";
import { GuidanceBarFrame } from "./GuidanceBarFrame";

export function GuidanceBar({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const { formatBearing, formatDistance, formatOffset } = useFormatter();
  const { offset, isStale } = useOffsetTo(destination);
  const hasArrived = useHasArrived();
  return (
    <GuidanceBarFrame
      disc={
        <BearingDisc
          bearingDeg={offset && !hasArrived ? offset.bearingDeg : null}
          icon={hasArrived ? "check-bold" : "crosshairs"}
          isStale={isStale}
          size={48}
        />
      }
      targetName={destination.name}
      isFinished={hasArrived}
      accessibilityLabel={t("guidance.open", {
        name: destination.name,
        offset: formatOffset(offset).spoken,
      })}
      onOpen={() => router.navigate("/guidance")}
    >
      {hasArrived ? (
        <Text variant="heading">{t("guidance.arrived")}</Text>
      ) : (
        <>
          <FigureText figure={formatDistance(offset?.distanceM)} isStale={isStale} />
          {offset && (
            <FigureText
              figure={formatBearing(offset.bearingDeg)}
              size="heading"
              isStale={isStale}
            />
          )}
        </>
      )}
      {destination.isApproximate && (
        <Text variant="captionStrong" color="warningText">
          {t("guidance.approximate")}
        </Text>
      )}
    </GuidanceBarFrame>
  );
}
