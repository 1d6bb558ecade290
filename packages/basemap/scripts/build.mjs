// Bundles the command and its worker tasks into dist/, so that no thread compiles TypeScript.
import { build } from "esbuild";
import { rm } from "node:fs/promises";
import path from "node:path";

const packageDirectory = path.join(import.meta.dirname, "..");
const outputDirectory = path.join(packageDirectory, "dist");

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: packageDirectory,
  entryPoints: { cli: "src/cli.ts", tasks: "src/workers/tasks.ts" },
  outdir: outputDirectory,
  bundle: true,
  // Inlines the numeric constants of the pixel loops.
  minifySyntax: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // These load native code or their own files, or call require(), which an ES module lacks.
  external: ["cli-progress", "commander", "piscina", "sharp"],
});
