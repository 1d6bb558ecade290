import { isPositionApproximate, type Place } from "@slipface/catalog";
import { formatDecimalDegrees } from "@slipface/shared/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlacePosition } from "../../components/places/usePlacePosition";
import { Section, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { usePlaceText } from "./usePlaceText";

/** The place's coordinates, how far to trust them, and who published them. */
export function PlaceSources({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const formatText = usePlaceText();
  const coordinates = formatDecimalDegrees(usePlacePosition(place));
  const accuracy = formatDistance(place.positionAccuracyM).text;
  return (
    <Section title={t("places.position")}>
      <Text selectable variant="bodyStrong">
        {isPositionApproximate(place)
          ? t("places.positionWithAccuracy", { coordinates, accuracy })
          : coordinates}
      </Text>
      {place.positionNote !== undefined && <Text>{formatText(place.positionNote)}</Text>}
      <Text variant="caption" color="mutedText">
        {t("places.sources", { sources: place.sources.join("; ") })}
      </Text>
    </Section>
  );
}
