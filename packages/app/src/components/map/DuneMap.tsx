import type { CameraMode, MapCamera, MapLine, MapPin } from "@slipface/map";
import type { LatLon } from "@slipface/shared/geo";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { ensureLocationAccess } from "../../services/location/locationAccess";
import { showToast } from "../../services/toasts";
import { SPACING } from "../../theme/tokens";
import { CameraButtons } from "./CameraButtons";
import { RiderMapView } from "./RiderMapView";
import { ScaleBar } from "./ScaleBar";
import { useControlLayout, type Clearances } from "./useControlLayout";
import { useIsMapDimmed } from "./useIsMapDimmed";
import type { MapCameraControl } from "./useMapCamera";

const NEXT_CAMERA_MODE: Record<CameraMode, CameraMode> = {
  northUp: "follow",
  follow: "courseUp",
  courseUp: "northUp",
};
const NO_LINES: readonly MapLine[] = [];
/** Beyond this scale, in meters per point, pins are dense enough to hide a line. */
const MAX_SPARSE_PIN_SCALE = 24;

export interface DuneMapProps extends Clearances {
  camera: MapCameraControl;
  /** A press on a pin whose id starts with "/" opens that route. */
  pins: readonly MapPin[];
  lines?: readonly MapLine[];
  /** Hides the pins that can cluster while the map is zoomed out so far that they would cover `lines`. */
  hasLinePriority?: boolean;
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
  hasLinePriority = false,
  legendButton,
  onLongPress,
  ...clearances
}: DuneMapProps): ReactNode {
  const { mapRef, initialTarget, mode, setMode } = camera;
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { isShort } = useLayout();
  const isDimmed = useIsMapDimmed();
  const isFocused = useIsFocused();
  const { padding, controlRectangles, hasButtonRow, legend, buttons, measureMap } =
    useControlLayout(clearances, "bounds" in initialTarget);
  const [metersPerPoint, setMetersPerPoint] = useState<number | null>(null);

  const mustFilterPins = hasLinePriority && (metersPerPoint ?? Infinity) > MAX_SPARSE_PIN_SCALE;
  const visiblePins = useMemo(
    () => (mustFilterPins ? pins.filter((pin) => !pin.canCluster) : pins),
    [mustFilterPins, pins],
  );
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
    <View style={styles.map} onLayout={measureMap}>
      {isFocused && insets.top > 0 && <StatusBar style={isDimmed ? "light" : "dark"} />}
      <RiderMapView
        ref={mapRef}
        pins={visiblePins}
        lines={lines}
        initialCamera={initialTarget}
        cameraMode={mode}
        padding={padding}
        controlRectangles={controlRectangles}
        isDimmed={isDimmed}
        onPinPress={openPinRoute}
        onLongPress={onLongPress}
        onPan={() => setMode("northUp")}
        onCameraChange={handleCameraChange}
      />
      <View
        onLayout={legend.onLayout}
        style={[styles.legend, isShort && styles.legendRow, legend.position]}
      >
        {legendButton}
        {metersPerPoint !== null && (
          <ScaleBar metersPerPoint={metersPerPoint} maxWidth={legend.maxWidth} />
        )}
      </View>
      <View onLayout={buttons.onLayout} style={[styles.buttons, buttons.position]}>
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
  legend: {
    position: "absolute",
    alignItems: "flex-start",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  legendRow: { flexDirection: "row", alignItems: "flex-end" },
  buttons: { position: "absolute" },
});
