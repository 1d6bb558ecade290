const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");
const serveStatic = require("serve-static");
const { findTilesDirectory } = require("./findTilesDirectory");

const TILES_PATH = "/tiles";

/**
 * Returns Expo's Metro configuration, with the basemap served at /tiles. A page that Metro serves
 * cannot open the bundled tiles, so the OpenLayers renderer loads them from there in development.
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const serveTiles = serveStatic(findTilesDirectory(), { fallthrough: false });
  // Outside these directories Metro reads files on demand, and does not notice new ones.
  config.watchFolders = [path.join(__dirname, "../..")];
  config.resolver.sourceExts.push("sql");
  config.server.enhanceMiddleware = (serveBundles) => (request, response, next) => {
    if (!request.url.startsWith(`${TILES_PATH}/`)) return serveBundles(request, response, next);
    request.url = request.url.slice(TILES_PATH.length);
    return serveTiles(request, response, next);
  };
  return config;
}

module.exports = { createMetroConfig };
