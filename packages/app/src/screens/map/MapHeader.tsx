import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FollowBar } from "../../components/following/FollowBar";
import { CrossingNotices } from "../../components/guidance/CrossingNotices";
import { GuidanceBar } from "../../components/guidance/GuidanceBar";
import { TopOverlay } from "../../components/layout";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { IconButton } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useDestination } from "../../hooks/useDestination";
import { useLayout } from "../../hooks/useLayout";
import { FLOATING_SHADOW, SPACING } from "../../theme/tokens";
import { CampChip } from "./CampChip";
import { GpsChip } from "./GpsChip";
import { OutsideAreaNotice } from "./OutsideAreaNotice";

interface MapHeaderProps {
  /** Reports how much of the map's height the header covers from edge to edge. */
  onClearanceChange: (clearance: number) => void;
}

/** Everything that floats over the top of the map: the guidance bar, notices, chips and buttons. */
export function MapHeader({ onClearanceChange }: MapHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isWide, panelWidth } = useLayout();
  const destination = useDestination();
  const targetType = useAppStore("guidance", ({ target }) => target?.type);
  const camp = useAppStore("camp", (state) => state.camp);

  const trailingControls = (
    <View style={styles.trailingControls}>
      <GpsChip />
      <IconButton
        icon="cog-outline"
        variant="floating"
        label={t("settings.title")}
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );

  return (
    <TopOverlay style={isWide && styles.wideOverlay}>
      <View
        style={[styles.bars, isWide && { maxWidth: panelWidth, flexGrow: 1 }]}
        onLayout={({ nativeEvent }) => onClearanceChange(isWide ? 0 : nativeEvent.layout.height)}
      >
        {targetType === "track" && <FollowBar />}
        {destination && <GuidanceBar destination={destination} />}
        {destination && (
          <CrossingNotices isCompact destination={destination} style={styles.floating} />
        )}
        <LocationAccessNotice style={styles.notice} />
        <OutsideAreaNotice style={styles.notice} />
        <View style={styles.chips}>
          {camp && targetType !== "camp" && <CampChip camp={camp} />}
          {!isWide && trailingControls}
        </View>
      </View>
      {isWide && trailingControls}
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  wideOverlay: { flexDirection: "row", alignItems: "flex-start" },
  bars: { flexShrink: 1, gap: SPACING.sm, pointerEvents: "box-none" },
  floating: { boxShadow: FLOATING_SHADOW },
  notice: { paddingVertical: SPACING.sm, boxShadow: FLOATING_SHADOW },
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    pointerEvents: "box-none",
  },
  trailingControls: { flexDirection: "row", gap: SPACING.sm, marginLeft: "auto" },
});
