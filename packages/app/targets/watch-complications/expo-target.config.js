// This directory must sort after "watch", or apple-targets embeds the extension in the phone app.

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "watch-widget",
  name: "SlipfaceComplications",
  displayName: config.name,
  bundleIdentifier: ".watch.complications",
  deploymentTarget: "10.0",
  entitlements: {
    "com.apple.security.application-groups": [`group.${config.ios.bundleIdentifier}`],
  },
});
