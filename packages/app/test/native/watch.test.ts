import { XcodeProject } from "@bacons/xcode";
import { PLACES } from "@slipface/catalog";
import { watchCatalogSchema } from "@slipface/shared/watch";
import { IOSConfig } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT, readProjectFile } from "./projectFiles";

const { targets } = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(PROJECT_ROOT)).rootObject
  .props;

function findTarget(name) {
  return targets.find((target) => target.props.name === name);
}

function listTargetsEmbedding(productName) {
  return targets
    .filter((target) =>
      target.props.buildPhases
        .filter((phase) => phase.isa === "PBXCopyFilesBuildPhase")
        .flatMap((phase) => phase.props.files)
        .some((file) => file.props.fileRef.props.path === productName),
    )
    .map((target) => target.props.name);
}

function readLinkedPackages(platform) {
  const args = [
    "expo-modules-autolinking",
    "react-native-config",
    "--json",
    "--platform",
    platform,
  ];
  const output = execFileSync("npx", args, { cwd: PROJECT_ROOT, encoding: "utf8" });
  return JSON.parse(output).dependencies;
}

test("the phone app embeds the watch app", () => {
  expect(listTargetsEmbedding("SlipfaceWatch.app")).toEqual(["Slipface"]);
});

test("only the watch app embeds the complications", () => {
  expect(listTargetsEmbedding("SlipfaceComplications.appex")).toEqual(["SlipfaceWatch"]);
});

test("only the two watch targets compile the tested Swift logic", () => {
  const coreTargets = targets.filter((target) =>
    target.props.fileSystemSynchronizedGroups?.some(
      (group) => group.props.path === "../targets/core",
    ),
  );

  expect(coreTargets.map((target) => target.props.name)).toEqual([
    "SlipfaceWatch",
    "SlipfaceComplications",
  ]);
});

describe.each([
  ["SlipfaceWatch", "app.slipface.watch"],
  ["SlipfaceComplications", "app.slipface.watch.complications"],
])("%s", (targetName, expectedBundleId) => {
  test("extends the bundle identifier of its parent", () => {
    expect(findTarget(targetName).getDefaultBuildSetting("PRODUCT_BUNDLE_IDENTIFIER")).toBe(
      expectedBundleId,
    );
  });

  test("is entitled to the app group that the Swift code opens", () => {
    const [, appGroupId] = readProjectFile("targets/core/Engine/SavedState.swift").match(
      /appGroupID = "(.+)"/,
    );
    const entitlementsPath =
      findTarget(targetName).getDefaultBuildSetting("CODE_SIGN_ENTITLEMENTS");

    expect(readProjectFile("ios", entitlementsPath)).toContain(`<string>${appGroupId}</string>`);
  });
});

test("the watch app names the phone app as its companion", () => {
  expect(
    findTarget("SlipfaceWatch").getDefaultBuildSetting(
      "INFOPLIST_KEY_WKCompanionAppBundleIdentifier",
    ),
  ).toBe("app.slipface");
});

test("the watch app may use location with the wrist down", () => {
  expect(findTarget("SlipfaceWatch").getDefaultConfiguration().getInfoPlist()).toMatchObject({
    NSLocationWhenInUseUsageDescription: expect.stringContaining("camp"),
    UIBackgroundModes: ["location"],
  });
});

test("every color that Theme.swift names has an asset", () => {
  const matches = [
    ...readProjectFile("targets/watch/Components/Theme.swift").matchAll(/Color\("(\w+)"\)/g),
  ];
  const assetPaths = matches.map(([, name]) =>
    path.join(PROJECT_ROOT, `targets/watch/Assets.xcassets/${name}.colorset`),
  );

  expect(assetPaths).not.toHaveLength(0);
  expect(assetPaths.filter((assetPath) => !existsSync(assetPath))).toEqual([]);
});

test("the watch bundles every place of the catalog", () => {
  const { places } = watchCatalogSchema.parse(
    JSON.parse(readProjectFile("targets/watch/catalog.json")),
  );

  expect(places).toMatchObject(
    PLACES.map(({ id, name, lat, lon, essentialOrder }) => ({
      id,
      name,
      lat,
      lon,
      essentialOrder,
    })),
  );
});

test("iOS links the watch library under a name other than the system framework's", () => {
  const { ios } = readLinkedPackages("ios")["react-native-watch-connectivity"].platforms;

  expect(path.basename(ios.podspecPath)).toBe("RNWatchConnectivity.podspec");
});

test("Android does not link the watch library", () => {
  expect(readLinkedPackages("android")).not.toHaveProperty("react-native-watch-connectivity");
});
