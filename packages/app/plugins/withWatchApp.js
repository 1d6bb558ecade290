const {
  PBXFileSystemSynchronizedRootGroup,
  PBXNativeTarget,
  XcodeProject,
} = require("@bacons/xcode");
const { build: serializeProject } = require("@bacons/xcode/json");
const { IOSConfig, withFinalizedMod, withPlugins } = require("expo/config-plugins");
const { writeFileSync } = require("node:fs");
const path = require("node:path");
const tsx = require("tsx/cjs/api");

/** @param {string} projectRoot */
function writeCatalog(projectRoot) {
  /** @type {import("../scripts/buildWatchCatalog")} */
  const { buildWatchCatalog } = tsx.require("../scripts/buildWatchCatalog.ts", __filename);
  writeFileSync(
    path.join(projectRoot, "targets/watch/catalog.json"),
    JSON.stringify(buildWatchCatalog()),
  );
}

/**
 * Compiles targets/core into the watch app and its complications. The `_shared` directory of
 * apple-targets would also compile it into the phone app.
 * @param {string} projectRoot
 */
function addCoreSources(projectRoot) {
  const projectPath = IOSConfig.Paths.getPBXProjectPath(projectRoot);
  const project = XcodeProject.open(projectPath);
  const { mainGroup, targets } = project.rootObject.props;
  const group = PBXFileSystemSynchronizedRootGroup.create(project, {
    path: "../targets/core",
    sourceTree: "<group>",
    explicitFileTypes: {},
    explicitFolders: [],
  });
  mainGroup.props.children.push(group);
  for (const target of targets) {
    if (PBXNativeTarget.is(target) && target.getDefaultBuildSetting("SDKROOT") === "watchos") {
      target.props.fileSystemSynchronizedGroups?.push(group);
    }
  }
  writeFileSync(projectPath, serializeProject(project.toJSON()));
}

/**
 * Adds the watch app and its complications from targets/.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
function withWatchApp(config) {
  // A finalized mod runs after apple-targets has written the Xcode project.
  return withFinalizedMod(withPlugins(config, ["@bacons/apple-targets"]), [
    "ios",
    (modConfig) => {
      writeCatalog(modConfig.modRequest.projectRoot);
      addCoreSources(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
}

module.exports = withWatchApp;
