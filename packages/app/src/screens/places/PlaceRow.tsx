import type { Place } from "@slipface/catalog";
import { METERS_PER_FOOT } from "@slipface/shared/units";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DistanceLabel } from "../../components/location/DistanceLabel";
import { openPlace } from "../../components/places/openPlace";
import { PlaceThumbnail } from "../../components/places/PlaceThumbnail";
import { usePlacePosition } from "../../components/places/usePlacePosition";
import { Card, Pill, Text, Touchable } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useLayout } from "../../hooks/useLayout";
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
  const { hasLargeText } = useLayout();
  const position = usePlacePosition(place);
  const elevation = formatLength(place.elevationFt * METERS_PER_FOOT);
  const distanceLabel = <DistanceLabel position={position} isInline={hasLargeText} />;
  return (
    <Touchable onPress={() => openPlace(place)} style={styles.row}>
      <Card style={styles.card}>
        <PlaceThumbnail place={place} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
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
              <Pill tone="closure" label={t("places.closed")} />
            </View>
          )}
          {hasLargeText && distanceLabel}
        </View>
        {!hasLargeText && distanceLabel}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
  pill: { alignItems: "flex-start", paddingTop: SPACING.xs },
});
