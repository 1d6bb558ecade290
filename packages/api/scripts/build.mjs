// Usage: node scripts/build.mjs [outputDirectory]. The output runs without node_modules.
import { build } from "esbuild";
import path from "node:path";

const packageDirectory = path.join(import.meta.dirname, "..");
const outputDirectory = path.resolve(process.argv[2] ?? path.join(packageDirectory, "dist"));

await Promise.all([
  build({
    absWorkingDir: packageDirectory,
    entryPoints: ["src/main.ts"],
    outfile: path.join(outputDirectory, "server.mjs"),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
  }),
  build({
    absWorkingDir: path.join(packageDirectory, "src/browser"),
    entryPoints: ["page.ts", "page.css", "icon.svg", "preview.png"],
    outdir: path.join(outputDirectory, "public/assets"),
    bundle: true,
    minify: true,
    format: "esm",
    target: ["chrome100", "firefox100", "safari15"],
    loader: { ".woff2": "file", ".woff": "file", ".svg": "copy", ".png": "copy" },
  }),
]);
