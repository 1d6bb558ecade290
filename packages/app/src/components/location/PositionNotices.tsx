import { AREA_BOUNDS } from "@slipface/catalog";
import { findContainingClosures } from "@slipface/shared/closures";
import { isInsideBounds, type LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AREA_INDEX, joinFeatureNames } from "../../services/closures/areaIndex";
import { Notice } from "../ui";

/** Warns if `position` is inside a closure or outside the map. */
export function PositionNotices({ position }: { position: LatLon }): ReactNode {
  const { t } = useTranslation();
  const closures = findContainingClosures(AREA_INDEX, position);
  return (
    <>
      {closures.length > 0 && (
        <Notice
          tone="closure"
          title={t("closures.destinationInside")}
          message={joinFeatureNames(closures)}
        />
      )}
      {!isInsideBounds(position, AREA_BOUNDS) && (
        <Notice
          icon="map-marker-off-outline"
          title={t("map.spotOutsideTitle")}
          message={t("map.spotOutsideMessage")}
        />
      )}
    </>
  );
}
