import type { LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useCrossings } from "../../hooks/useDestination";
import { joinFeatureNames } from "../../services/closures/areaIndex";
import { Notice } from "../ui";

interface CrossingNoticesProps {
  destination: LatLon;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Warns of the closures, then the hazard lines, between the rider and `destination`. */
export function CrossingNotices({ destination, ...noticeProps }: CrossingNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { closures, hazards } = useCrossings(destination);
  return (
    <>
      {closures.length > 0 && (
        <Notice
          isAlert
          tone="closure"
          title={t("closures.crossing")}
          message={joinFeatureNames(closures)}
          {...noticeProps}
        />
      )}
      {hazards.length > 0 && (
        <Notice
          isAlert
          tone="warning"
          title={t("closures.hazardCrossing", { names: joinFeatureNames(hazards) })}
          {...noticeProps}
        />
      )}
    </>
  );
}
