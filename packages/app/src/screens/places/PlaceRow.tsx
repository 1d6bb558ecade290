import type { Place } from "@slipface/catalog";
import { METERS_PER_FOOT } from "@slipface/shared/units";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DistanceRow } from "../../components/distanceList";
import { openPlace } from "../../components/places/openPlace";
import { PlaceThumbnail } from "../../components/places/PlaceThumbnail";
import { usePlacePosition } from "../../components/places/usePlacePosition";
import { Pill, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { SPACING } from "../../theme/tokens";

const THUMBNAIL_SIZE = 68;

interface PlaceRowProps {
  place: Place;
  /** True in a list that mixes categories. */
  isCategoryVisible: boolean;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  isCategoryVisible,
}: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const position = usePlacePosition(place);
  const elevation = formatLength(place.elevationFt * METERS_PER_FOOT);
  return (
    <DistanceRow
      position={position}
      leading={<PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />}
      onPress={() => openPlace(place)}
    >
      <Text testID="place-name" variant="bodyStrong">
        {place.name}
      </Text>
      {isCategoryVisible && (
        <Text variant="caption" color="mutedText">
          {t(`places.categories.${place.category}`)}
        </Text>
      )}
      <Text
        aria-label={t("places.rowElevation", { elevation: elevation.spoken })}
        variant="caption"
        color="mutedText"
      >
        {t("places.rowElevation", { elevation: elevation.text })}
      </Text>
      {place.closureId !== undefined && (
        <View style={styles.pill}>
          <Pill tone="closure" icon="cancel" label={t("places.closed")} />
        </View>
      )}
    </DistanceRow>
  );
});

const styles = StyleSheet.create({
  pill: { alignItems: "flex-start", paddingTop: SPACING.xs },
});
