// The vector drawables of the Android widgets, notification, tiles and shortcuts.
const icons = require("@mdi/js");

/** The keys are the values of `SurfaceIcon`. */
const ICON_PATHS = {
  arrived: icons.mdiFlagCheckered,
  camp: icons.mdiFlag,
  closure: icons.mdiCancel,
  compass: icons.mdiCompassOutline,
  record: icons.mdiRecordCircle,
  sunset: icons.mdiWeatherSunsetDown,
  waiting: icons.mdiCrosshairsQuestion,
  warning: icons.mdiAlert,
  waypoint: icons.mdiMapMarkerPlus,
  weather: icons.mdiThermometer,
  wind: icons.mdiWeatherWindy,
};

/** Matches the rounding in src/widgets/android/GuidanceNotification.tsx. */
const ARROW_STEP_DEG = 15;

/** @type {(pathData: string, color: string, rotationDeg: number) => object} */
function buildDrawable(pathData, color, rotationDeg) {
  return {
    vector: {
      $: {
        "xmlns:android": "http://schemas.android.com/apk/res/android",
        "android:width": "24dp",
        "android:height": "24dp",
        "android:viewportWidth": 24,
        "android:viewportHeight": 24,
      },
      group: {
        $: { "android:pivotX": 12, "android:pivotY": 12, "android:rotation": rotationDeg },
        path: { $: { "android:fillColor": color, "android:pathData": pathData } },
      },
    },
  };
}

/** @type {(color: string) => Record<string, object>} */
function buildIconResources(color) {
  /** @type {Record<string, object>} */
  const documentsByPath = {
    // Layouts load drawables by name, so the resource shrinker sees no reference to them.
    "raw/surface_keep.xml": {
      resources: {
        $: {
          "xmlns:tools": "http://schemas.android.com/tools",
          "tools:keep": "@drawable/surface_*",
        },
      },
    },
  };
  for (const [name, pathData] of Object.entries(ICON_PATHS)) {
    documentsByPath[`drawable/surface_${name}.xml`] = buildDrawable(pathData, color, 0);
  }
  for (let angleDeg = 0; angleDeg < 360; angleDeg += ARROW_STEP_DEG) {
    documentsByPath[`drawable/surface_arrow_${angleDeg}.xml`] = buildDrawable(
      icons.mdiNavigation,
      color,
      angleDeg,
    );
  }
  return documentsByPath;
}

module.exports = { buildIconResources };
