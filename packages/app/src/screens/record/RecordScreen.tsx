import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PanelScreen } from "../../components/layout";
import { ActivityMap } from "../../components/map/ActivityMap";
import { useRiderCamera } from "../../components/map/useRiderCamera";
import { useAppStore } from "../../hooks/useAppStore";
import { useWakeLock } from "../../hooks/useWakeLock";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { GpsChip } from "../map/GpsChip";
import { IdlePanel } from "./IdlePanel";
import { NotificationsRow } from "./NotificationsRow";
import { BackToStartButton, RideControls } from "./RideControls";
import { RidePanel } from "./RidePanel";
import { RideStatusChip } from "./RideStatusChip";

const CHIP_ROW_HEIGHT = TOUCH_SIZE.regular + SPACING.md;

export function RecordScreen(): ReactNode {
  const camera = useRiderCamera();
  const isFocused = useIsFocused();
  const status = useAppStore("recording", (recording) => recording.status);
  useWakeLock(isFocused && status === "recording");

  return (
    <PanelScreen
      hasBackButton={false}
      media={<ActivityMap camera={camera} topClearance={CHIP_ROW_HEIGHT} />}
      mediaActions={
        <View style={styles.chips}>
          {isFocused && <RideStatusChip />}
          <GpsChip />
        </View>
      }
      footer={<RideControls />}
    >
      {status === "idle" ? <IdlePanel /> : <RidePanel />}
      <NotificationsRow />
      <BackToStartButton />
    </PanelScreen>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
});
