import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import { Platform, Vibration } from "react-native";
import { location as locationStrings } from "../i18n/en/location";
import type { AlertNotifier } from "../services/devices";

// Android fixes a channel's vibration when it is created, so the setting selects between two.
const VIBRATING_CHANNEL_ID = "ride-alerts";
const SILENT_CHANNEL_ID = "ride-alerts-silent";
const VIBRATION_PATTERN_MS = [0, 500, 200, 500];

export async function createAlertChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  const channel = {
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  };
  await Notifications.setNotificationChannelAsync(VIBRATING_CHANNEL_ID, {
    ...channel,
    name: locationStrings.channels.vibrating,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    ...channel,
    name: locationStrings.channels.silent,
    enableVibrate: false,
    sound: null,
  });
}

export function createAlertNotifier(): AlertNotifier {
  let channelsPromise: Promise<void> | null = null;
  return {
    async vibrate() {
      await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      // A haptic alone is too short to notice in a moving vehicle, and iOS mutes it in Low Power Mode.
      Vibration.vibrate(VIBRATION_PATTERN_MS);
    },
    async showNotification({ id, title, body }, { shouldVibrate, delayS }) {
      await (channelsPromise ??= createAlertChannels());
      const channelId = shouldVibrate ? VIBRATING_CHANNEL_ID : SILENT_CHANNEL_ID;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // On iOS a notification vibrates only if it has a sound.
        content: { title, body, sound: shouldVibrate, interruptionLevel: "timeSensitive" },
        trigger:
          delayS === undefined
            ? { channelId }
            : {
                channelId,
                type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
                seconds: delayS,
              },
      });
    },
    async cancelNotification(alertId) {
      await Notifications.cancelScheduledNotificationAsync(alertId);
      await Notifications.dismissNotificationAsync(alertId);
    },
  };
}
