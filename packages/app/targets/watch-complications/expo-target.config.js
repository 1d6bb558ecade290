// This directory must sort after "watch", or apple-targets embeds the extension in the phone app.
const buildWatchConfig = require("../watch/expo-target.config");

const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => {
  const { bundleIdentifier, colors, deploymentTarget, entitlements } = buildWatchConfig(config);
  return {
    type: "watch-widget",
    name: "SlipfaceComplications",
    displayName: config.name,
    bundleIdentifier: `${bundleIdentifier}.complications`,
    deploymentTarget,
    colors: { $accent: colors.$accent },
    entitlements: { [APP_GROUPS_KEY]: entitlements[APP_GROUPS_KEY] },
  };
};
