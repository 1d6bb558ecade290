const { execSync } = require("node:child_process");

/** Builds the bundle that `runCommand` starts. */
module.exports = function buildCommand(_globalConfig, { rootDir }) {
  execSync("npm run -s build", { cwd: rootDir });
};
