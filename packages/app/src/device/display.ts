import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance, PixelRatio } from "react-native";
import type { Display } from "../services/devices";

let wakeLockCount = 0;

/** Android rejects a keep-awake call while it has no activity, and then has no screen to keep on. */
function ignoreMissingActivity(): void {}

export const display: Display = {
  getFontScale: () => PixelRatio.getFontScale(),
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "auto" : appearance),
  acquireWakeLock() {
    wakeLockCount += 1;
    const tag = `slipface-${wakeLockCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
};
