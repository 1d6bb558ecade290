// Adds the Control Center controls to the widget extension that expo-widgets generates.
const fs = require("node:fs");
const path = require("node:path");
const { CodeGenerator, IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "ExpoWidgetsTarget";
const SOURCE_PATHS = [
  path.join(__dirname, "controls/RideControls.swift"),
  path.join(__dirname, "../app-intents/RideIntents.swift"),
];
const BUNDLE_ENTRIES = `    if #available(iOS 18.0, *) {
      MarkCampControl()
      DropWaypointControl()
      RecordRideControl()
    }`;

/** @param {string} bundlePath The Swift file that declares the extension's WidgetBundle. */
function registerControls(bundlePath) {
  const { contents } = CodeGenerator.mergeContents({
    src: fs.readFileSync(bundlePath, "utf8"),
    newSrc: BUNDLE_ENTRIES,
    tag: "ride-controls",
    anchor: /WidgetLiveActivity\(\)/,
    offset: 1,
    comment: "//",
  });
  fs.writeFileSync(bundlePath, contents);
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withRideControls(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const targetDirectory = path.join(modConfig.modRequest.platformProjectRoot, TARGET_NAME);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    for (const sourcePath of SOURCE_PATHS) {
      const fileName = path.basename(sourcePath);
      fs.copyFileSync(sourcePath, path.join(targetDirectory, fileName));
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        filepath: fileName,
        groupName: TARGET_NAME,
        project,
        targetUuid,
      });
    }
    registerControls(path.join(targetDirectory, "index.swift"));
    return modConfig;
  });
}

module.exports = withRideControls;
