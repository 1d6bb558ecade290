import { findActiveRelocation, type Place } from "@slipface/catalog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PositionNotices } from "../../components/location/PositionNotices";
import { usePlacePosition } from "../../components/places/usePlacePosition";
import { Notice } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { usePlaceText } from "./usePlaceText";

/** What the rider should know before Go: a closure, a temporary move, a hazard. */
export function PlaceNotices({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const formatText = usePlaceText();
  const relocation = useAppStore("session", ({ nowMs }) => findActiveRelocation(place, nowMs));
  const position = usePlacePosition(place);
  return (
    <>
      <PositionNotices position={position} />
      {relocation && (
        <Notice
          icon="map-marker-right"
          title={t("places.relocated")}
          message={formatText(relocation.notice)}
        />
      )}
      {place.notice !== undefined && (
        <Notice title={t("places.caution")} message={formatText(place.notice)} />
      )}
    </>
  );
}
