import { findPlace, type Place } from "@slipface/catalog";
import { METERS_PER_FOOT } from "@slipface/shared/units";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GoButton } from "../../components/guidance/GoButton";
import { PanelScreen, Screen } from "../../components/layout";
import { OffsetCard } from "../../components/location/OffsetCard";
import { PositionNotices } from "../../components/location/PositionNotices";
import { CATEGORY_PINS, ESSENTIAL_PIN } from "../../components/map/mapPins";
import { SpotMap } from "../../components/map/SpotMap";
import { usePlacePosition } from "../../components/places/usePlacePosition";
import { ShareButton } from "../../components/sharing/ShareButton";
import { Button, ButtonRow, EmptyState, Statistic, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useLayout } from "../../hooks/useLayout";
import { navigateFromRoot, navigateToMap } from "../../navigation/navigate";
import { NearbyPlaces } from "./NearbyPlaces";
import { PlaceHeading } from "./PlaceHeading";
import { PlaceNotices } from "./PlaceNotices";
import { PlacePicture } from "./PlacePicture";
import { PlaceSources } from "./PlaceSources";
import { usePlaceText } from "./usePlaceText";

function PlaceDetail({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const formatText = usePlaceText();
  const { isWide } = useLayout();
  const position = usePlacePosition(place);
  const pinAppearance = place.essential ? ESSENTIAL_PIN : CATEGORY_PINS[place.category];
  return (
    <PanelScreen
      media={
        isWide ? (
          <SpotMap position={position} label={place.name} {...pinAppearance} />
        ) : (
          <PlacePicture place={place} variant="header" />
        )
      }
      mediaActions={
        <Button
          isFloating
          variant="card"
          size="regular"
          icon="map-outline"
          label={t("places.showOnMap")}
          onPress={() => navigateToMap(position)}
        />
      }
      footer={
        <ButtonRow>
          <GoButton target={{ type: "place", refId: place.id }} position={position} />
          <ShareButton name={place.name} position={position} />
        </ButtonRow>
      }
    >
      <PlaceHeading place={place} />
      <PositionNotices position={position} />
      <OffsetCard position={position}>
        <Statistic
          label={t("places.elevation")}
          figure={formatLength(place.elevationFt * METERS_PER_FOOT)}
        />
      </OffsetCard>
      <PlaceNotices place={place} />
      {isWide && <PlacePicture place={place} variant="card" />}
      <Text>{formatText(place.story)}</Text>
      <NearbyPlaces place={place} />
      <PlaceSources place={place} />
    </PanelScreen>
  );
}

export function PlaceDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = findPlace(id);
  if (place) return <PlaceDetail key={place.id} place={place} />;
  return (
    <Screen title={t("places.missing.header")}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t("places.missing.title")}
        message={t("places.missing.message")}
      >
        <Button label={t("places.missing.action")} onPress={() => navigateFromRoot("/places")} />
      </EmptyState>
    </Screen>
  );
}
