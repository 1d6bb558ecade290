const { existsSync } = require("node:fs");
const path = require("node:path");

const TILES_ROOT = path.join(__dirname, "../../basemap/tiles");

/**
 * Returns the aerial basemap's directory if it has been built, otherwise the default one's.
 * @returns {string}
 */
function findTilesDirectory() {
  const aerialDirectory = path.join(TILES_ROOT, "aerial");
  return existsSync(path.join(aerialDirectory, "metadata.json"))
    ? aerialDirectory
    : path.join(TILES_ROOT, "default");
}

module.exports = { findTilesDirectory };
