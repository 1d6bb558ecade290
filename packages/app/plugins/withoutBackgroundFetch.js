const { withInfoPlist } = require("expo/config-plugins");

/**
 * Removes the "fetch" background mode, which expo-task-manager adds and the location task does not use.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ["location"];
    return modConfig;
  });
};
