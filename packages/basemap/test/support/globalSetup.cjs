const { execFileSync } = require("node:child_process");

/** Builds the bundle that `runCommand` starts. */
module.exports = function buildCommand(_globalConfig, { rootDir }) {
  execFileSync(process.execPath, ["scripts/build.mjs"], { cwd: rootDir });
};
