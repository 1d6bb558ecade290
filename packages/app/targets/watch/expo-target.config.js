const tsx = require("tsx/cjs/api");

const { DARK_COLORS } = tsx.require("../../src/theme/colors.ts", __filename);

// Xcode makes a Color member of each asset, so the suffix keeps "primary" from clashing with SwiftUI's.
const themeColors = Object.entries(DARK_COLORS).map(([name, value]) => [`${name}Token`, value]);

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "watch",
  name: "SlipfaceWatch",
  displayName: config.name,
  bundleIdentifier: ".watch",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  colors: { $accent: DARK_COLORS.primary, ...Object.fromEntries(themeColors) },
  entitlements: {
    "com.apple.security.application-groups": [`group.${config.ios.bundleIdentifier}`],
    "com.apple.developer.usernotifications.time-sensitive": true,
  },
});
