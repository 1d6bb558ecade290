import { IOSConfig } from "expo/config-plugins";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { findTilesDirectory } from "../../config/findTilesDirectory";
import withBasemapTiles from "../../plugins/withBasemapTiles";
import { PROJECT_ROOT } from "./projectFiles";

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" }).sort();
}

test("Gradle packs the tiles directory as assets", () => {
  const moduleDirectory = path.join(PROJECT_ROOT, "android/app");
  const buildScript = readFileSync(path.join(moduleDirectory, "build.gradle"), "utf8");

  const assetDirectories = [...buildScript.matchAll(/assets\.srcDir\('(.+)'\)/g)].map(
    ([, relativePath]) => path.resolve(moduleDirectory, relativePath),
  );

  expect(assetDirectories).toEqual([findTilesDirectory()]);
});

test("the installed react-native-maps has the patch that opens Android assets", () => {
  const packageDirectory = path.dirname(require.resolve("react-native-maps/package.json"));
  const sourcePath = path.join(
    packageDirectory,
    "android/src/main/java/com/rnmaps/maps/MapTileProvider.java",
  );

  expect(readFileSync(sourcePath, "utf8")).toContain("getAssets().open(");
});

test("the iOS app target bundles the tiles as a folder reference", () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_ROOT);
  const { PBXBuildFile, PBXFileReference } = project.hash.project.objects;
  const appTarget = project.getTarget("com.apple.product-type.application");

  const resources = project
    .pbxResourcesBuildPhaseObj(appTarget.uuid)
    .files.map(({ value }) => PBXFileReference[PBXBuildFile[value].fileRef]);

  expect(resources).toContainEqual(
    expect.objectContaining({
      path: expect.stringMatching(/^"?tiles"?$/),
      lastKnownFileType: "folder",
    }),
  );
});

test("the iOS project holds every tile", () => {
  expect(listFiles(path.join(PROJECT_ROOT, "ios/tiles"))).toEqual(listFiles(findTilesDirectory()));
});

test("rejects a tilesDirectory without a basemap", () => {
  expect(() => withBasemapTiles({}, { tilesDirectory: __dirname })).toThrow(
    /^tilesDirectory must be/,
  );
});
