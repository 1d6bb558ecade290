import type { LatLon } from "@slipface/shared/geo";
import { latLonSchema } from "@slipface/shared/schemas";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MarkCampButton } from "../../components/camp/MarkCampButton";
import { ActivityMap } from "../../components/map/ActivityMap";
import { RIDING_ZOOM, type MapCameraControl } from "../../components/map/useMapCamera";
import { useRiderCamera } from "../../components/map/useRiderCamera";
import { ButtonRow, IconButton } from "../../components/ui";
import { DropWaypointButton } from "../../components/waypoints/DropWaypointButton";
import { NewWaypointSheet } from "../../components/waypoints/NewWaypointSheet";
import { useAppStore } from "../../hooks/useAppStore";
import { useLayout } from "../../hooks/useLayout";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { LegendSheet } from "./LegendSheet";
import { MapHeader } from "./MapHeader";

interface CenterParameters {
  lat?: string;
  lon?: string;
}

/** Centers the map on the `lat` and `lon` route parameters, which "Show on map" sets. */
function useCenterParameters(camera: MapCameraControl): void {
  const { lat, lon } = useLocalSearchParams<{ lat?: string; lon?: string }>();
  // `router.setParams` fails on the first render after a launch by link; the screen's own does not.
  const navigation = useNavigation<{ setParams: (parameters: CenterParameters) => void }>();
  const centerMap = useEffectEvent((center: LatLon) =>
    camera.moveCamera({ center, zoom: RIDING_ZOOM }),
  );
  useEffect(() => {
    const position = latLonSchema.safeParse({ lat: Number(lat), lon: Number(lon) });
    if (!position.success) return;
    centerMap(position.data);
    navigation.setParams({ lat: undefined, lon: undefined });
  }, [lat, lon, navigation]);
}

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isWide, isShort, panelWidth } = useLayout();
  const isGuiding = useAppStore("guidance", ({ target }) => target !== null);
  const camera = useRiderCamera();
  const [headerClearance, setHeaderClearance] = useState(0);
  const [actionsHeight, setActionsHeight] = useState(TOUCH_SIZE.riding + SPACING.md);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const [newWaypointPosition, setNewWaypointPosition] = useState<LatLon | null>(null);
  useCenterParameters(camera);

  return (
    <View style={styles.screen}>
      <ActivityMap
        camera={camera}
        topClearance={headerClearance}
        bottomClearance={actionsHeight}
        leftClearance={isWide && isShort && isGuiding ? panelWidth : 0}
        onLongPress={setNewWaypointPosition}
        legendButton={
          <IconButton
            icon="information-outline"
            variant="floating"
            label={t("map.legend.title")}
            onPress={() => setIsLegendOpen(true)}
          />
        }
      />
      <MapHeader onClearanceChange={setHeaderClearance} />
      <View
        style={[
          styles.actions,
          { left: insets.left },
          isWide ? { width: panelWidth + 2 * SPACING.md } : { right: insets.right },
        ]}
        onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}
      >
        <ButtonRow>
          <MarkCampButton isFloating />
          <DropWaypointButton />
        </ButtonRow>
      </View>
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
      {newWaypointPosition && (
        <NewWaypointSheet
          position={newWaypointPosition}
          onClose={() => setNewWaypointPosition(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  actions: {
    position: "absolute",
    bottom: 0,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
    pointerEvents: "box-none",
  },
});
