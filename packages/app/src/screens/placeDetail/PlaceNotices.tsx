import { findActiveRelocation, type Place } from "@slipface/catalog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { usePlaceText } from "./usePlaceText";

/** What the rider should know before Go: a temporary move or a hazard. */
export function PlaceNotices({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const formatText = usePlaceText();
  const relocation = useAppStore("session", ({ nowMs }) => findActiveRelocation(place, nowMs));
  return (
    <>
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
