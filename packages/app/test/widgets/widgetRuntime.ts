import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import vm from "node:vm";
import { Platform } from "react-native";

const PROJECT_ROOT = path.resolve(__dirname, "../..");

let runtimeContext;

/** Returns the script that expo-widgets runs layouts in. Metro builds it once for each library version. */
function readRuntimeScript() {
  const versions = ["expo-widgets", "@expo/ui"].map(
    (name) => require(`${name}/package.json`).version,
  );
  const scriptPath = path.join(
    PROJECT_ROOT,
    ".cache/widget-runtime",
    `${Platform.OS}-${versions.join("-")}.bundle`,
  );
  if (!existsSync(scriptPath)) {
    // Another Jest worker may be building the same script.
    const temporaryPath = `${scriptPath}.${process.pid}`;
    const builderPath = require.resolve("expo-widgets/scripts/build-bundle.mjs");
    execFileSync(process.execPath, [builderPath, PROJECT_ROOT, Platform.OS, temporaryPath], {
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    });
    renameSync(temporaryPath, scriptPath);
  }
  return readFileSync(scriptPath, "utf8");
}

/** Evaluates `layout` as the native side does, and returns the view tree that it would draw. */
export function renderLayout(layout, props, environment) {
  if (!runtimeContext) {
    runtimeContext = vm.createContext();
    vm.runInContext(readRuntimeScript(), runtimeContext);
  }
  return vm.runInContext(
    `__expoWidgetLayout = (${layout}); __expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)})`,
    runtimeContext,
  );
}

/** Flattens a view, an array of views or a map of sections. */
export function listViews(node) {
  if (!node || typeof node !== "object") return [];
  return node.type
    ? [node, ...listViews(node.props.children)]
    : Object.values(node).flatMap(listViews);
}

export function listTexts(node) {
  return listViews(node).flatMap(({ props }) => props.text || []);
}

export function listModifiers(node) {
  return listViews(node).flatMap(({ props }) => props.modifiers ?? []);
}

/** Returns the URLs that taps on `node` open. */
export function listUrls(node) {
  return [
    ...listViews(node).flatMap(({ props }) => props.target ?? props.destination ?? []),
    ...listModifiers(node).flatMap(({ url }) => url ?? []),
  ];
}
