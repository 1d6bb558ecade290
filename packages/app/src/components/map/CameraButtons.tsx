import type { CameraMode } from "@slipface/map";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Card, Divider, IconButton, type IconName } from "../ui";

const CAMERA_MODE_ICONS: Record<CameraMode, IconName> = {
  northUp: "navigation-variant-outline",
  follow: "navigation-variant",
  courseUp: "compass",
};

interface CameraButtonsProps {
  cameraMode: CameraMode;
  /** Lays the buttons in a row, for a map that is too short for the column. */
  isHorizontal: boolean;
  onZoom: (zoomDelta: number) => void;
  onCycleCameraMode: () => void;
}

export function CameraButtons({
  cameraMode,
  isHorizontal,
  onZoom,
  onCycleCameraMode,
}: CameraButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.group, isHorizontal && styles.row]}>
      <Card isFloating style={isHorizontal && styles.reversedRow}>
        <IconButton
          icon="plus"
          variant="plain"
          size="riding"
          label={t("map.zoomIn")}
          onPress={() => onZoom(1)}
        />
        {!isHorizontal && <Divider />}
        <IconButton
          icon="minus"
          variant="plain"
          size="riding"
          label={t("map.zoomOut")}
          onPress={() => onZoom(-1)}
        />
      </Card>
      <IconButton
        icon={CAMERA_MODE_ICONS[cameraMode]}
        color="rider"
        variant="floating"
        size="riding"
        label={t(`map.camera.${cameraMode}`)}
        onPress={onCycleCameraMode}
        style={styles.square}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  reversedRow: { flexDirection: "row-reverse" },
  square: { borderRadius: RADIUS.card },
});
