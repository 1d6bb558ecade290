const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");
const serveStatic = require("serve-static");
const { findTilesDirectory } = require("./findTilesDirectory");

/** @typedef {import("serve-static").RequestHandler<import("node:http").ServerResponse>} Middleware */

const TILES_PATH = "/tiles";

/**
 * Serves the basemap at /tiles. A page that Metro serves cannot open the bundled tiles, so the
 * OpenLayers renderer loads them from there in development.
 * @param {Middleware} serveBundles
 * @returns {Middleware}
 */
function addTileRoute(serveBundles) {
  const serveTiles = serveStatic(findTilesDirectory(), { fallthrough: false });
  return (request, response, next) => {
    if (!request.url?.startsWith(`${TILES_PATH}/`)) return serveBundles(request, response, next);
    request.url = request.url.slice(TILES_PATH.length);
    return serveTiles(request, response, next);
  };
}

/**
 * @param {string} projectRoot
 * @returns {import("expo/metro-config").MetroConfig}
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  return {
    ...config,
    // Checkouts share Metro's cache, and a DOM component's output holds its absolute path.
    cacheVersion: __dirname,
    // Outside these directories Metro reads files on demand, and does not notice new ones.
    watchFolders: [path.join(__dirname, "../..")],
    resolver: { ...config.resolver, sourceExts: [...config.resolver.sourceExts, "sql"] },
    server: { ...config.server, enhanceMiddleware: addTileRoute },
  };
}

module.exports = { createMetroConfig };
