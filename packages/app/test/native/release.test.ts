import plist from "@expo/plist";
import { readAndroidManifest, readProjectFile } from "./projectFiles";

function readPlist(fileName) {
  return plist.parse(readProjectFile("ios/Slipface", fileName));
}

test("Android requests exactly the permissions that the app uses", async () => {
  const { manifest } = await readAndroidManifest();

  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

  expect(permissions.sort()).toEqual([
    "ACCESS_BACKGROUND_LOCATION",
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    // expo-task-manager delivers fixes through persisted jobs, which need this one.
    "RECEIVE_BOOT_COMPLETED",
    "VIBRATE",
  ]);
});

test("Android cloud backup is off", async () => {
  const { manifest } = await readAndroidManifest();

  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("location is the only iOS background mode", () => {
  expect(readPlist("Info.plist").UIBackgroundModes).toEqual(["location"]);
});

test("every iOS permission text is the app's own", () => {
  const permissionTexts = Object.entries(readPlist("Info.plist")).filter(([key]) =>
    /^NS(Location|Motion).*UsageDescription$/.test(key),
  );

  expect(Object.fromEntries(permissionTexts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Slipface /),
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringMatching(/^Slipface /),
    NSMotionUsageDescription: expect.stringMatching(/^Slipface /),
  });
});

test("the iOS privacy manifest declares no tracking and no collected data", () => {
  expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test("the iOS app has no push entitlement", () => {
  expect(readPlist("Slipface.entitlements")).not.toHaveProperty(["aps-environment"]);
});
