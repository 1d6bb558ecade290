import { findNearestPlaces, getPlacePosition, type Place } from "@slipface/catalog";
import { computeOffset, type LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openPlace } from "../../components/places/openPlace";
import { PlaceThumbnail } from "../../components/places/PlaceThumbnail";
import { usePlacePosition } from "../../components/places/usePlacePosition";
import { DividedList, ListRow, Section } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";

const NEARBY_PLACE_COUNT = 4;
const THUMBNAIL_SIZE = 48;

function NearbyRow({ place, origin }: { place: Place; origin: LatLon }): ReactNode {
  const { t } = useTranslation();
  const { formatOffset } = useFormatter();
  const offset = computeOffset(origin, usePlacePosition(place));
  const sameSpot = t("places.sameSpot");
  const { text, spoken } =
    offset.distanceM === 0 ? { text: sameSpot, spoken: sameSpot } : formatOffset(offset);
  const category = t(`places.categories.${place.category}`);
  return (
    <ListRow
      leading={<PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />}
      title={place.name}
      subtitle={`${text} · ${category}`}
      accessibilityLabel={`${place.name}, ${spoken}, ${category}`}
      onPress={() => openPlace(place)}
    />
  );
}

/** The nearest other places, measured from `place` and not from the rider. */
export function NearbyPlaces({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useServices().devices.clock.getNowMs();
  const origin = getPlacePosition(place, nowMs);
  const nearbyPlaces = findNearestPlaces(origin, nowMs, NEARBY_PLACE_COUNT + 1).filter(
    ({ id }) => id !== place.id,
  );
  return (
    <Section title={t("places.nearby")}>
      <DividedList>
        {nearbyPlaces.map((nearbyPlace) => (
          <NearbyRow key={nearbyPlace.id} place={nearbyPlace} origin={origin} />
        ))}
      </DividedList>
    </Section>
  );
}
