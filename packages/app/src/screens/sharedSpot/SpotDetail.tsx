import type { SharedSpot } from "@slipface/shared/shareLinks";
import { formatDecimalDegrees } from "@slipface/shared/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GoButton } from "../../components/guidance/GoButton";
import { PanelScreen } from "../../components/layout";
import { OffsetCard } from "../../components/location/OffsetCard";
import { PositionNotices } from "../../components/location/PositionNotices";
import { SpotMap } from "../../components/map/SpotMap";
import { Text } from "../../components/ui";
import { WAYPOINT_PIN_COLORS } from "../../theme/colors";
import { SpotActions } from "./SpotActions";

export function SpotDetail({ spot }: { spot: SharedSpot }): ReactNode {
  const { t } = useTranslation();
  return (
    <PanelScreen
      media={<SpotMap position={spot} label={spot.name} color={WAYPOINT_PIN_COLORS.orange} />}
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
      <PositionNotices position={spot} />
      <OffsetCard position={spot} />
      <SpotActions spot={spot} />
    </PanelScreen>
  );
}
