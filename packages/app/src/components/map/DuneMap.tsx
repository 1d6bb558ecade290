import type { CameraMode, MapCamera, MapLine, MapPin } from "@slipface/map";
import type { LatLon } from "@slipface/shared/geo";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { ensureLocationAccess } from "../../services/location/locationAccess";
import { showToast } from "../../services/toasts";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { CameraButtons } from "./CameraButtons";
import { RiderMapView } from "./RiderMapView";
import { ScaleBar } from "./ScaleBar";
import { useIsMapDimmed } from "./useIsMapDimmed";
import type { MapCameraControl } from "./useMapCamera";

const NEXT_CAMERA_MODE: Record<CameraMode, CameraMode> = {
  northUp: "follow",
  follow: "courseUp",
  courseUp: "northUp",
};
const NO_LINES: readonly MapLine[] = [];
/** The column of camera buttons needs this much free height, in points. */
const MIN_COLUMN_HEIGHT = 272;
/** With less free height than this, the row of camera buttons would cover the middle of the map. */
const MIN_UNCOVERED_HEIGHT = 200;
const BUTTON_CLEARANCE = TOUCH_SIZE.riding + SPACING.md;

export interface DuneMapProps {
  camera: MapCameraControl;
  /** A press on a pin whose id starts with "/" opens that route. */
  pins: readonly MapPin[];
  lines?: readonly MapLine[];
  /** The heights that the screen's own controls cover, beyond the safe area. */
  topClearance?: number;
  bottomClearance?: number;
  /** The width that they cover. It moves the camera's focus, but not the scale bar. */
  leftClearance?: number;
  /** Shown next to the scale bar. */
  legendButton?: ReactNode;
  onLongPress?: (position: LatLon) => void;
}

function openPinRoute(pinId: string): void {
  if (pinId.startsWith("/")) router.navigate(pinId);
}

/** The map with its closures, the rider, a scale bar and the camera buttons. It fills its parent. */
export function DuneMap({
  camera,
  pins,
  lines = NO_LINES,
  topClearance = 0,
  bottomClearance = 0,
  leftClearance = 0,
  legendButton,
  onLongPress,
}: DuneMapProps): ReactNode {
  const { mapRef, initialTarget, mode, setMode } = camera;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const isDimmed = useIsMapDimmed();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(Infinity);
  const [metersPerPoint, setMetersPerPoint] = useState<number | null>(null);

  const top = insets.top + topClearance;
  const bottom = insets.bottom + bottomClearance;
  const freeHeight = height - top - bottom;
  const hasButtonRow = freeHeight < MIN_COLUMN_HEIGHT;
  // Fitted bounds reach the edges of the view, so they must always clear the camera buttons.
  const mustClearButtons = "bounds" in initialTarget || freeHeight < MIN_UNCOVERED_HEIGHT;
  const buttonClearance = mustClearButtons ? BUTTON_CLEARANCE : 0;
  const padding = {
    top,
    right: insets.right + (hasButtonRow ? 0 : buttonClearance),
    bottom: bottom + (hasButtonRow ? buttonClearance : 0),
    left: insets.left + leftClearance,
  };
  const handleCameraChange = useCallback((nextCamera: MapCamera) => {
    // Three digits are enough for the scale bar, and stay the same while the map only pans.
    setMetersPerPoint(Number(nextCamera.metersPerPoint.toPrecision(3)));
  }, []);

  async function cycleCameraMode(): Promise<void> {
    if (services.stores.location.getState().fix) {
      setMode(NEXT_CAMERA_MODE[mode]);
    } else if (await ensureLocationAccess(services)) {
      showToast(services, { message: services.t("location.waiting") });
    }
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {isFocused && insets.top > 0 && <StatusBar style={isDimmed ? "light" : "dark"} />}
      <RiderMapView
        ref={mapRef}
        pins={pins}
        lines={lines}
        initialCamera={initialTarget}
        cameraMode={mode}
        padding={padding}
        isDimmed={isDimmed}
        onPinPress={openPinRoute}
        onLongPress={onLongPress}
        onPan={() => setMode("northUp")}
        onCameraChange={handleCameraChange}
      />
      <View style={[styles.controls, { bottom, left: insets.left, right: insets.right }]}>
        <View style={[styles.legend, isShort && styles.legendRow]}>
          {legendButton}
          {metersPerPoint !== null && <ScaleBar metersPerPoint={metersPerPoint} />}
        </View>
        <CameraButtons
          cameraMode={mode}
          isHorizontal={hasButtonRow}
          onZoom={(zoomDelta) => mapRef.current?.zoomBy(zoomDelta)}
          onCycleCameraMode={() => void cycleCameraMode()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  legend: { alignItems: "flex-start", gap: SPACING.sm, pointerEvents: "box-none" },
  legendRow: { flexDirection: "row", alignItems: "flex-end" },
  controls: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "flex-end",
    padding: SPACING.md,
    pointerEvents: "box-none",
  },
});
