import { AndroidConfig } from "expo/config-plugins";
import { readFileSync } from "node:fs";
import path from "node:path";

export const PROJECT_ROOT = path.resolve(__dirname, "../..");

export function readProjectFile(...segments) {
  return readFileSync(path.join(PROJECT_ROOT, ...segments), "utf8");
}

export async function readAndroidManifest() {
  const manifestPath = await AndroidConfig.Paths.getAndroidManifestAsync(PROJECT_ROOT);
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}
