// Bundles the command and its worker tasks into dist/, so that no thread compiles TypeScript.
import { build } from "esbuild";
import { rm } from "node:fs/promises";
import path from "node:path";

const packageDirectory = path.join(import.meta.dirname, "..");
const outputDirectory = path.join(packageDirectory, "dist");

const commonOptions = {
  absWorkingDir: packageDirectory,
  outdir: outputDirectory,
  bundle: true,
  platform: "node",
  target: "node20",
  // These load native code or their own files, or call require(), which an ES module lacks.
  external: ["cli-progress", "commander", "piscina", "sharp"],
};

await rm(outputDirectory, { recursive: true, force: true });
await Promise.all([
  // Splitting defers each dynamic import, so the workers start before the rest is parsed.
  build({ ...commonOptions, entryPoints: ["src/cli.ts"], format: "esm", splitting: true }),
  // sharp loads faster through require(), and minifySyntax inlines the pixel loops' constants.
  build({
    ...commonOptions,
    entryPoints: ["src/workers/tasks.ts"],
    format: "cjs",
    outExtension: { ".js": ".cjs" },
    minifySyntax: true,
  }),
]);
