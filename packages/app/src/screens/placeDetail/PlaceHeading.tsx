import { ESSENTIAL_PLACES, isPositionApproximate, type Place } from "@slipface/catalog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CATEGORY_PINS, ESSENTIAL_PIN } from "../../components/map/mapPins";
import { Pill, PillRow, Text } from "../../components/ui";
import { SPACING } from "../../theme/tokens";

export function PlaceHeading({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {place.name}
      </Text>
      <PillRow>
        <Pill
          icon={CATEGORY_PINS[place.category].icon}
          label={t(`places.categories.${place.category}`)}
        />
        {place.essentialOrder !== null && (
          <Pill
            tone="primaryTint"
            icon={ESSENTIAL_PIN.icon}
            label={t("places.essentialRank", {
              rank: place.essentialOrder,
              total: ESSENTIAL_PLACES.length,
            })}
          />
        )}
        {isPositionApproximate(place) && (
          <Pill
            tone="warningTint"
            icon="map-marker-question-outline"
            label={t("guidance.approximate")}
          />
        )}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.sm } });
