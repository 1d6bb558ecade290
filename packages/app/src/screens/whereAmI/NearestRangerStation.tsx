import {
  findActiveRelocation,
  findNearestRangerStation,
  findPlace,
  getPlacePosition,
} from "@slipface/catalog";
import type { LocationFix } from "@slipface/shared/location";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DistanceLabel } from "../../components/location/DistanceLabel";
import { openPlace } from "../../components/places/openPlace";
import { ListRow, Section, Text } from "../../components/ui";

export function NearestRangerStation({ fix }: { fix: LocationFix }): ReactNode {
  const { t } = useTranslation();
  const station = findNearestRangerStation(fix, fix.t);
  const relocation = findActiveRelocation(station, fix.t);
  const temporarySite = relocation && findPlace(relocation.placeId);
  return (
    <Section title={t("whereAmI.rangerStation")}>
      <ListRow
        title={station.name}
        subtitle={temporarySite && t("whereAmI.relocated", { name: temporarySite.name })}
        trailing={<DistanceLabel position={getPlacePosition(station, fix.t)} />}
        onPress={() => openPlace(station)}
      />
      <Text variant="caption" color="mutedText">
        {t("whereAmI.rangerHours")}
      </Text>
    </Section>
  );
}
