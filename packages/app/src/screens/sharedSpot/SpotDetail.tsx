import { AREA_BOUNDS } from "@slipface/catalog";
import { findContainingClosures } from "@slipface/shared/closures";
import { isInsideBounds } from "@slipface/shared/geo";
import type { SharedSpot } from "@slipface/shared/shareLinks";
import { formatDecimalDegrees } from "@slipface/shared/units";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GoButton } from "../../components/guidance/GoButton";
import { PanelScreen } from "../../components/layout";
import { OffsetCard } from "../../components/location/OffsetCard";
import { DuneMap } from "../../components/map/DuneMap";
import { RIDING_ZOOM, useMapCamera } from "../../components/map/useMapCamera";
import { emphasizePin, useMapPins } from "../../components/map/useMapPins";
import { Notice, Text } from "../../components/ui";
import { AREA_INDEX, joinFeatureNames } from "../../services/closures/areaIndex";
import { PIN_COLORS } from "../../theme/colors";
import { SpotActions } from "./SpotActions";

const SPOT_PIN = {
  id: "sharedSpot",
  icon: "map-marker",
  color: PIN_COLORS.landmark,
  canCluster: false,
  labelPriority: 0,
} as const;

function SpotMap({ spot: { name, lat, lon } }: { spot: SharedSpot }): ReactNode {
  const center = { lat, lon };
  const camera = useMapCamera(
    isInsideBounds(center, AREA_BOUNDS) ? { center, zoom: RIDING_ZOOM } : { bounds: AREA_BOUNDS },
  );
  const mapPins = useMapPins();
  const pins = useMemo(
    () => emphasizePin([...mapPins, { ...SPOT_PIN, lat, lon, label: name }], SPOT_PIN.id),
    [mapPins, name, lat, lon],
  );
  return <DuneMap camera={camera} pins={pins} />;
}

export function SpotDetail({ spot }: { spot: SharedSpot }): ReactNode {
  const { t } = useTranslation();
  const closures = findContainingClosures(AREA_INDEX, spot);
  return (
    <PanelScreen
      media={<SpotMap spot={spot} />}
      footer={<GoButton target={{ type: "spot", ...spot }} position={spot} />}
    >
      <View>
        <Text variant="label" color="mutedText">
          {t("sharing.title")}
        </Text>
        <Text role="heading" variant="title">
          {spot.name}
        </Text>
        <Text selectable variant="caption" color="mutedText">
          {formatDecimalDegrees(spot)}
        </Text>
      </View>
      {closures.length > 0 && (
        <Notice
          tone="closure"
          title={t("closures.destinationInside")}
          message={joinFeatureNames(closures)}
        />
      )}
      {!isInsideBounds(spot, AREA_BOUNDS) && (
        <Notice
          icon="map-marker-off-outline"
          title={t("sharing.outsideTitle")}
          message={t("sharing.outsideMessage")}
        />
      )}
      <OffsetCard position={spot} />
      <SpotActions spot={spot} />
    </PanelScreen>
  );
}
