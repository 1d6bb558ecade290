const { withPlugins } = require("expo/config-plugins");
const { buildIconResources } = require("./surfaceIcons");
const withAndroidResources = require("./withAndroidResources");
const withRideActions = require("./withRideActions");
const withRideControls = require("./withRideControls");

const initialLayout = "./src/widgets/homeWidgets.ts";

const READING_WIDGET_OPTIONS = {
  ios: {
    initialLayout,
    supportedFamilies: ["systemSmall", "accessoryRectangular", "accessoryInline"],
  },
  android: {
    initialLayout,
    // A launcher ignores the target cell counts if the minimum size needs more cells.
    minWidth: 110,
    minHeight: 110,
    targetCellWidth: 2,
    targetCellHeight: 2,
  },
};

const WIDGETS = [
  {
    name: "CampWidget",
    displayName: "Camp",
    description: "How far camp is, and which way.",
    ...READING_WIDGET_OPTIONS,
  },
  {
    name: "ActionsWidget",
    displayName: "Actions",
    description: "Mark camp, drop a waypoint or record a ride with one tap.",
    ios: { initialLayout, supportedFamilies: ["systemMedium", "accessoryCircular"] },
    android: {
      initialLayout,
      minWidth: 250,
      minHeight: 56,
      targetCellWidth: 4,
      targetCellHeight: 1,
    },
  },
  {
    name: "WeatherWidget",
    displayName: "Weather",
    description: "Temperature, wind and sunset at the dunes.",
    ...READING_WIDGET_OPTIONS,
  },
];

/**
 * Configures the Live Activity, widgets, controls and voice commands on both platforms.
 * @type {import("expo/config-plugins").ConfigPlugin<{ appId: string, color: string }>}
 */
function withSurfaces(config, { appId, color }) {
  return withPlugins(config, [
    // Mods run in reverse order, and this one edits what expo-widgets generates.
    withRideControls,
    [
      "expo-widgets",
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        enableAndroid: true,
        widgets: WIDGETS,
      },
    ],
    "expo-app-intents",
    [withRideActions, { appId }],
    [withAndroidResources, buildIconResources(color)],
  ]);
}

module.exports = withSurfaces;
