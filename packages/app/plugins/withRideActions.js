// Declares the Android components of modules/ride-actions, the launcher shortcuts and the App Actions.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const { BUTTON_ACTIONS, VOICE_ACTIONS } = require("./rideActions");
const withAndroidResources = require("./withAndroidResources");

const MODULE_PACKAGE = "app.slipface.actions";
const ACTIVITY_CLASS = `${MODULE_PACKAGE}.RideActionActivity`;
const ALIAS_CLASS = `${MODULE_PACKAGE}.AssistantAlias`;

/** @typedef {(typeof BUTTON_ACTIONS)[number]} ButtonAction */
/** @typedef {(typeof VOICE_ACTIONS)[number]} VoiceAction */

/** @type {(actionName: string) => string} */
function getResourceName(actionName) {
  return `action_${actionName.replaceAll("-", "_")}`;
}

/** @type {(action: ButtonAction, appPackage: string) => object} */
function buildShortcut({ name, icon }, appPackage) {
  return {
    $: {
      "android:shortcutId": name,
      "android:icon": `@drawable/surface_${icon}`,
      "android:shortcutShortLabel": `@string/${getResourceName(name)}`,
    },
    intent: {
      $: {
        "android:action": name,
        "android:targetPackage": appPackage,
        "android:targetClass": ACTIVITY_CLASS,
      },
    },
  };
}

/** @type {(action: VoiceAction, appPackage: string) => object} */
function buildCapability({ name, parameterNames }, appPackage) {
  return {
    $: {
      "android:name": `custom.actions.intent.${getResourceName(name).toUpperCase()}`,
      "app:queryPatterns": `@array/${getResourceName(name)}`,
    },
    intent: {
      $: {
        "android:action": name,
        "android:targetPackage": appPackage,
        "android:targetClass": ALIAS_CLASS,
      },
      parameter: parameterNames.map((key) => ({
        $: {
          "android:name": key,
          "android:key": key,
          "android:mimeType": "https://schema.org/Text",
        },
      })),
    },
  };
}

/** @type {(appPackage: string) => Record<string, object>} */
function buildResources(appPackage) {
  return {
    "xml/shortcuts.xml": {
      shortcuts: {
        $: {
          "xmlns:android": "http://schemas.android.com/apk/res/android",
          "xmlns:app": "http://schemas.android.com/apk/res-auto",
        },
        shortcut: BUTTON_ACTIONS.map((action) => buildShortcut(action, appPackage)),
        capability: VOICE_ACTIONS.map((action) => buildCapability(action, appPackage)),
      },
    },
    "values/ride_actions.xml": {
      resources: {
        string: BUTTON_ACTIONS.map(({ name, label }) => ({
          $: { name: getResourceName(name) },
          _: label,
        })),
        "string-array": VOICE_ACTIONS.map(({ name, queryPatterns }) => ({
          $: { name: getResourceName(name) },
          item: queryPatterns,
        })),
      },
    },
  };
}

/** @param {ButtonAction} action */
function buildTileService({ name, icon, tileClassName }) {
  return {
    $: {
      "android:name": `${MODULE_PACKAGE}.${tileClassName}`,
      "android:exported": /** @type {const} */ ("true"),
      "android:icon": `@drawable/surface_${icon}`,
      "android:label": `@string/${getResourceName(name)}`,
      "android:permission": "android.permission.BIND_QUICK_SETTINGS_TILE",
    },
    "intent-filter": [
      { action: [{ $: { "android:name": "android.service.quicksettings.action.QS_TILE" } }] },
    ],
  };
}

/** @param {import("expo/config-plugins").AndroidManifest} manifest */
function addComponents(manifest) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const activity = {
    $: {
      "android:name": ACTIVITY_CLASS,
      "android:exported": /** @type {const} */ ("false"),
      "android:excludeFromRecents": "true",
      // A static shortcut clears the task that it starts in, which must not be the app's own.
      "android:taskAffinity": "",
      "android:theme": "@android:style/Theme.NoDisplay",
    },
  };
  // Assistant can start only an exported component. With no intent filter, a browser cannot.
  const alias = {
    $: {
      "android:name": ALIAS_CLASS,
      "android:exported": /** @type {const} */ ("true"),
      "android:targetActivity": ACTIVITY_CLASS,
    },
  };
  (application.activity ??= []).push(activity);
  (application["activity-alias"] ??= []).push(alias);
  (application.service ??= []).push(...BUTTON_ACTIONS.map(buildTileService));

  /** @type {{ $: object, "meta-data"?: object[] }} */
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  (mainActivity["meta-data"] ??= []).push({
    $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" },
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin<{ appId: string }>} */
function withRideActions(config, { appId }) {
  return withAndroidManifest(withAndroidResources(config, buildResources(appId)), (modConfig) => {
    const { activity = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const isDeclared = activity.some(({ $ }) => $["android:name"] === ACTIVITY_CLASS);
    if (!isDeclared) addComponents(modConfig.modResults);
    return modConfig;
  });
}

module.exports = withRideActions;
