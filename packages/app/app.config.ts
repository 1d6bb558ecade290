import type { ExpoConfig } from "expo/config";
import { BLOCKED_PERMISSIONS } from "./config/blockedPermissions.js";
import { buildAppConfig } from "./config/buildAppConfig.js";
import { findTilesDirectory } from "./config/findTilesDirectory.js";

const APP_ID = "app.slipface";
const BRAND_COLOR = "#15803d";

const tilesDirectory = findTilesDirectory();
const appConfig = buildAppConfig(process.env, tilesDirectory);

const config: ExpoConfig = {
  name: "Slipface",
  slug: "slipface",
  scheme: "slipface",
  version: appConfig.version,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Nothing is collected. The reasons cover the APIs that React Native and Expo modules call.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ["CA92.1", "1C8F.1"],
        FileTimestamp: ["C617.1", "3B52.1"],
        DiskSpace: ["E174.1"],
        SystemBootTime: ["35F9.1"],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // Camp and tracks stay on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: "#ffffff",
        dark: { backgroundColor: "#0a0a0a" },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Slipface shows where you are in the dunes, guides you back to camp and warns you of closed areas. Your location stays on this phone.",
        locationAlwaysAndWhenInUsePermission:
          "Slipface keeps recording your ride and warning you of closed areas while your phone is locked. Your location stays on this phone.",
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/notification-icon.png",
      },
    ],
    [
      "expo-sensors",
      {
        motionPermission:
          "Slipface checks the compass for magnetic interference, so that the arrow points the right way.",
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    ["./plugins/withBasemapTiles", { tilesDirectory }],
    ["./plugins/withSharedLinks", { shareBaseUrl: appConfig.shareBaseUrl }],
    ["./plugins/withSurfaces", { appId: APP_ID, color: BRAND_COLOR }],
    "./plugins/withoutBackgroundFetch",
    "./plugins/withTrackFiles",
    "./plugins/withWatchApp",
  ],
  // Compiles app-intents/ into the iOS app target.
  experiments: { inlineModules: { watchedDirectories: ["app-intents"] } },
  extra: { appConfig },
};

export default config;
