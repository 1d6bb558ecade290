const path = require("node:path");
const { XML, withDangerousMod } = require("expo/config-plugins");

/**
 * Writes XML documents, keyed by their paths under the app's res directory.
 * @type {import("expo/config-plugins").ConfigPlugin<Record<string, object>>}
 */
function withAndroidResources(config, documentsByPath) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const resourceDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res",
      );
      for (const [relativePath, xml] of Object.entries(documentsByPath)) {
        await XML.writeXMLAsync({ path: path.join(resourceDirectory, relativePath), xml });
      }
      return modConfig;
    },
  ]);
}

module.exports = withAndroidResources;
