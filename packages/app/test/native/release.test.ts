import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { readFileSync } from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");

function readPlist(fileName) {
  return plist.parse(readFileSync(path.join(PROJECT_ROOT, "ios/Slipface", fileName), "utf8"));
}

async function readManifest() {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(PROJECT_ROOT);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

test("Android requests exactly the permissions that the app uses", async () => {
  const permissions = (await readManifest())["uses-permission"]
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
  expect((await readManifest()).application[0].$["android:allowBackup"]).toBe("false");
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
