import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import { Platform, Vibration } from "react-native";
import { createAlertNotifier } from "../../src/device/alertNotifier";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: "high" },
  AndroidNotificationVisibility: { PUBLIC: "public" },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: "timeInterval" },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const ALERT = { id: "closure", title: "Title", body: "Body" };

test("plays the error haptic", async () => {
  await createAlertNotifier().vibrate();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith("error");
});

test("runs the system vibration for over a second", async () => {
  await createAlertNotifier().vibrate();

  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 500, 200, 500]);
});

test.each([
  [{ shouldVibrate: true }, { channelId: "ride-alerts" }],
  [{ shouldVibrate: false }, { channelId: "ride-alerts-silent" }],
  [
    { shouldVibrate: true, delayS: 30 },
    { channelId: "ride-alerts", type: "timeInterval", seconds: 30 },
  ],
])("schedules a notification with options %j", async (options, expectedTrigger) => {
  await createAlertNotifier().showNotification(ALERT, options);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "closure",
    content: {
      title: "Title",
      body: "Body",
      sound: options.shouldVibrate,
      interruptionLevel: "timeSensitive",
    },
    trigger: expectedTrigger,
  });
});

test("creates the high-importance channels on Android only", async () => {
  await createAlertNotifier().showNotification(ALERT, { shouldVibrate: true });

  const androidCalls = [
    ["ride-alerts", { importance: "high", enableVibrate: true }],
    ["ride-alerts-silent", { importance: "high", enableVibrate: false }],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: androidCalls }),
  );
});
