// The native renderers skip an unknown view or modifier silently, so their sources are the reference.
import { readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { buildIconResources } from "../../plugins/surfaceIcons";
import { listModifiers, listViews } from "./widgetRuntime";

function readPackageFile(packageName, relativePath) {
  return readFileSync(
    path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath),
    "utf8",
  );
}

const RENDERER_SOURCE = Platform.select({
  ios: [
    ["expo-widgets", "ios/Widgets/ViewRenderer.swift"],
    ["expo-widgets", "ios/Widgets/WidgetModifiers.swift"],
    ["@expo/ui", "ios/Modifiers/ViewModifierRegistry.swift"],
  ],
  android: [
    ["expo-widgets", "android/src/main/java/expo/modules/widgets/ExpoWidgetEmittableTree.kt"],
  ],
})
  .map(([packageName, relativePath]) => readPackageFile(packageName, relativePath))
  .join("\n");

const ICON_RESOURCES = buildIconResources("#000000");

function isImageMissing({ type, props }) {
  if (type !== "ImageView") return false;
  return props.source ? !ICON_RESOURCES[`drawable/${props.source.uri}.xml`] : !props.systemName;
}

/** Returns the view types, modifier types and images in `tree` that the platform could not draw. */
export function listUnsupportedParts(tree) {
  const typeNames = [
    ...listViews(tree).map(({ type }) => type),
    ...listModifiers(tree).map(({ $type }) => $type),
  ];
  return [
    ...typeNames.filter((name) => !RENDERER_SOURCE.includes(`"${name}"`)),
    ...listViews(tree).filter(isImageMissing),
  ];
}
