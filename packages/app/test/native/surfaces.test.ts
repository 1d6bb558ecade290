import { AndroidConfig, IOSConfig, XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { externalActionSchema } from "../../src/services/externalActions/externalAction";
import { PROJECT_ROOT, readProjectFile } from "./projectFiles";

const BUTTON_ACTION_NAMES = externalActionSchema.options[0].shape.name.options;
const WIDGET_NAMES = ["CampWidget", "ActionsWidget", "WeatherWidget"];

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, group]) => group);
}

describe("iOS", () => {
  const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_ROOT);
  const { objects } = project.hash.project;
  const [, appTarget] = IOSConfig.Target.findNativeTargetByName(project, "Slipface");
  const [, widgetTarget] = IOSConfig.Target.findNativeTargetByName(project, "ExpoWidgetsTarget");

  function listPhaseFiles(target, phaseType) {
    return target.buildPhases
      .flatMap(({ value }) => objects[phaseType][value]?.files ?? [])
      .map(({ value }) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef])
      .map((reference) => IOSConfig.XcodeUtils.unquote(reference.path));
  }

  test("the app embeds the widget extension", () => {
    expect(listPhaseFiles(appTarget, "PBXCopyFilesBuildPhase")).toContain(
      "ExpoWidgetsTarget.appex",
    );
  });

  test("the extension compiles the widgets, the controls and their intents", () => {
    const expectedNames = ["index", ...WIDGET_NAMES, "RideControls", "RideIntents"].map(
      (name) => `${name}.swift`,
    );

    expect(listPhaseFiles(widgetTarget, "PBXSourcesBuildPhase")).toEqual(expectedNames);
    expect(readdirSync(path.join(PROJECT_ROOT, "ios/ExpoWidgetsTarget"))).toEqual(
      expect.arrayContaining(expectedNames),
    );
  });

  test("the widget bundle lists the widgets, the Live Activity and every control", () => {
    const controlNames = listMatches(
      readProjectFile("ios/ExpoWidgetsTarget/RideControls.swift"),
      /struct (\w+): ControlWidget/g,
    );

    expect(controlNames).toHaveLength(BUTTON_ACTION_NAMES.length);
    expect(listMatches(readProjectFile("ios/ExpoWidgetsTarget/index.swift"), /(\w+)\(\)/g)).toEqual(
      [...WIDGET_NAMES, "WidgetLiveActivity", ...controlNames],
    );
  });

  test.each(WIDGET_NAMES)("%s is offered on the home screen and the lock screen", (name) => {
    expect(readProjectFile(`ios/ExpoWidgetsTarget/${name}.swift`)).toMatch(
      /supportedFamilies\(\[\.system\w+, \.accessory/,
    );
  });

  test("the app compiles the App Intents directory", () => {
    const directories = appTarget.fileSystemSynchronizedGroups.map(({ value }) =>
      IOSConfig.XcodeUtils.unquote(objects.PBXFileSystemSynchronizedRootGroup[value].path),
    );

    expect(directories).toContain("../app-intents");
  });

  test.each(["Slipface", "ExpoWidgetsTarget"])(
    "%s has the app group and no push entitlement",
    (targetName) => {
      const entitlements = readProjectFile(`ios/${targetName}/${targetName}.entitlements`);

      expect(entitlements).toMatch(
        /application-groups<\/key>\s*<array>\s*<string>group\.app\.slipface</,
      );
      expect(entitlements).not.toContain("aps-environment");
    },
  );

  test.each([
    ["Slipface", /NSSupportsLiveActivities<\/key>\s*<true/],
    ["Slipface", /ExpoWidgetsAppGroupIdentifier<\/key>\s*<string>group\.app\.slipface</],
    ["ExpoWidgetsTarget", /ExpoWidgetsAppGroupIdentifier<\/key>\s*<string>group\.app\.slipface</],
  ])("the Info.plist of %s matches %s", (targetName, pattern) => {
    expect(readProjectFile(`ios/${targetName}/Info.plist`)).toMatch(pattern);
  });

  test("the intents dispatch the names that the app handles", () => {
    const source =
      readProjectFile("app-intents/RideIntents.swift") +
      readProjectFile("app-intents/NavigateIntent.swift");

    expect(listMatches(source, /dispatchAction\(name: "(.+?)"/g)).toEqual([
      ...BUTTON_ACTION_NAMES,
      "navigate",
    ]);
  });

  test.each(listMatches(readProjectFile("app-intents/AppShortcuts.swift"), /^ +"(.+)",$/gm))(
    "the phrase %s contains the app's name",
    (phrase) => {
      expect(phrase).toContain("\\(.applicationName)");
    },
  );
});

describe("Android", () => {
  const MAIN_DIRECTORY = path.join(PROJECT_ROOT, "android/app/src/main");
  const ACTIVITY_CLASS = "app.slipface.actions.RideActionActivity";
  let application;
  let shortcuts;

  beforeAll(async () => {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(MAIN_DIRECTORY, "AndroidManifest.xml"),
    );
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    ({ shortcuts } = await XML.readXMLAsync({
      path: path.join(MAIN_DIRECTORY, "res/xml/shortcuts.xml"),
    }));
  });

  function findComponent(tagName, className) {
    return application[tagName].find(({ $ }) => $["android:name"] === className);
  }

  function listIntents(elements) {
    return elements.map(({ intent: [{ $ }] }) => [$["android:action"], $["android:targetClass"]]);
  }

  test.each(WIDGET_NAMES)("%s has a receiver", (name) => {
    expect(findComponent("receiver", `.${name}Provider`)).toBeDefined();
  });

  test.each(["camp", "weather"])("the %s widget's minimum size fits 2 × 2 cells", async (name) => {
    const { "appwidget-provider": provider } = await XML.readXMLAsync({
      path: path.join(MAIN_DIRECTORY, `res/xml/${name}_widget_info.xml`),
    });

    expect(provider.$).toMatchObject({ "android:minWidth": "110dp", "android:minHeight": "110dp" });
  });

  test("the action activity is not exported and has its own task", () => {
    expect(findComponent("activity", ACTIVITY_CLASS).$).toMatchObject({
      "android:exported": "false",
      "android:excludeFromRecents": "true",
      "android:taskAffinity": "",
    });
  });

  test("its exported alias has no intent filter for a browser to match", () => {
    const alias = findComponent("activity-alias", "app.slipface.actions.AssistantAlias");

    expect(alias).toEqual({
      $: expect.objectContaining({
        "android:exported": "true",
        "android:targetActivity": ACTIVITY_CLASS,
      }),
    });
  });

  test.each(BUTTON_ACTION_NAMES)("%s has a Quick Settings tile", (name) => {
    const source = readProjectFile(
      "modules/ride-actions/android/src/main/java/app/slipface/actions/RideActionTileService.kt",
    );
    const [className] = listMatches(
      source,
      new RegExp(`class (\\w+) : RideActionTileService\\("${name}"\\)`, "g"),
    );

    expect(findComponent("service", `app.slipface.actions.${className}`)).toMatchObject({
      $: { "android:permission": "android.permission.BIND_QUICK_SETTINGS_TILE" },
      "intent-filter": [
        { action: [{ $: { "android:name": "android.service.quicksettings.action.QS_TILE" } }] },
      ],
    });
  });

  test("the launcher activity declares the shortcuts", () => {
    expect(findComponent("activity", ".MainActivity")["meta-data"]).toContainEqual({
      $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
    });
  });

  test("each launcher shortcut starts the action activity", () => {
    expect(listIntents(shortcuts.shortcut)).toEqual(
      BUTTON_ACTION_NAMES.map((name) => [name, ACTIVITY_CLASS]),
    );
  });

  test("each launcher shortcut's icon exists", () => {
    const iconPaths = shortcuts.shortcut.map(({ $ }) =>
      path.join(MAIN_DIRECTORY, "res", `${$["android:icon"].slice(1)}.xml`),
    );

    expect(iconPaths.filter((iconPath) => !existsSync(iconPath))).toEqual([]);
  });

  test("each App Action starts the alias", () => {
    expect(listIntents(shortcuts.capability)).toEqual(
      [...BUTTON_ACTION_NAMES, "navigate"].map((name) => [
        name,
        "app.slipface.actions.AssistantAlias",
      ]),
    );
  });

  test("the installed expo-widgets has the patch that opens the app on a tap", () => {
    const sourcePath =
      require.resolve("expo-widgets/android/src/main/java/expo/modules/widgets/WidgetInteractionAction.kt");

    expect(readFileSync(sourcePath, "utf8")).toContain("actionStartActivity(Intent.parseUri(");
  });
});

test.each(["ios", "android"])(
  "the %s build step extracts every widget's initial layout",
  (platform) => {
    const outputPath = `.cache/widget-layouts/${platform}.json`;
    const scriptPath = require.resolve("expo-widgets/scripts/build-layout-registry.mjs");

    execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, platform, outputPath], {
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    });

    expect(Object.keys(JSON.parse(readProjectFile(outputPath)).widgets)).toEqual(WIDGET_NAMES);
  },
);
