// Bundles the basemap where src/device/map/createDeviceMapView.tsx reads it: at the root of the
// Android assets, and in the iOS bundle's tiles directory.
const fs = require("node:fs");
const path = require("node:path");
const {
  CodeGenerator,
  IOSConfig,
  withAppBuildGradle,
  withDangerousMod,
  withXcodeProject,
} = require("expo/config-plugins");

const IOS_DIRECTORY_NAME = "tiles";

/** @typedef {import("expo/config-plugins").ConfigPlugin<{ tilesDirectory: string }>} TilesPlugin */

/** @type {TilesPlugin} */
function withAndroidTiles(config, { tilesDirectory }) {
  return withAppBuildGradle(config, (modConfig) => {
    const moduleDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app");
    const relativePath = path.relative(moduleDirectory, tilesDirectory).replaceAll(path.sep, "/");
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: `    sourceSets.main.assets.srcDir('${relativePath.replaceAll("'", "\\'")}')`,
      tag: "basemap-tiles",
      anchor: /^android \{/,
      offset: 1,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

/**
 * Xcode bundles a referenced directory under its name on disk, so the tiles are copied to a fixed name.
 * @type {TilesPlugin}
 */
function withIosTilesCopy(config, { tilesDirectory }) {
  return withDangerousMod(config, [
    "ios",
    (modConfig) => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        IOS_DIRECTORY_NAME,
      );
      fs.rmSync(outputDirectory, { recursive: true, force: true });
      fs.cpSync(tilesDirectory, outputDirectory, { recursive: true, dereference: true });
      return modConfig;
    },
  ]);
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withIosTilesReference(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, "Resources");
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: IOS_DIRECTORY_NAME,
      groupName: "Resources",
      isBuildFile: true,
      project,
    });
    // The type "folder" makes Xcode keep the {z}/{x} subdirectories.
    for (const reference of Object.values(project.pbxFileReferenceSection())) {
      if (reference.path && IOSConfig.XcodeUtils.unquote(reference.path) === IOS_DIRECTORY_NAME) {
        reference.lastKnownFileType = "folder";
        // The xcode package would write the word "undefined" as an overriding type.
        delete reference.explicitFileType;
      }
    }
    return modConfig;
  });
}

/** @type {TilesPlugin} */
function withBasemapTiles(config, options) {
  const { tilesDirectory } = options;
  if (
    !path.isAbsolute(tilesDirectory) ||
    !fs.existsSync(path.join(tilesDirectory, "metadata.json"))
  ) {
    throw new Error(
      `tilesDirectory must be the absolute path of a directory with a metadata.json, received ${tilesDirectory}`,
    );
  }
  return withIosTilesReference(withIosTilesCopy(withAndroidTiles(config, options), options));
}

module.exports = withBasemapTiles;
