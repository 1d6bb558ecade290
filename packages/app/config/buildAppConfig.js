const { readFileSync } = require("node:fs");
const path = require("node:path");
const { version } = require("../package.json");

const LOCAL_API_URL = "http://localhost:8787";

/**
 * Throws for an unknown APP_VARIANT, which would otherwise skip the checks of a store build.
 * @param {Record<string, string | undefined>} environment
 * @returns {boolean}
 */
function isStoreBuild(environment) {
  const variant = environment.APP_VARIANT?.trim();
  if (variant && variant !== "store") {
    throw new Error(`APP_VARIANT must be "store" or empty, received "${variant}"`);
  }
  return variant === "store";
}

/**
 * @param {Record<string, string | undefined>} environment
 * @param {string} variableName
 * @returns {string | undefined} The URL without a trailing slash; undefined if the variable is empty.
 */
function readBaseUrl(environment, variableName) {
  const value = environment[variableName]?.trim();
  if (!value) return undefined;
  const protocols = isStoreBuild(environment) ? ["https:"] : ["https:", "http:"];
  if (!URL.canParse(value) || !protocols.includes(new URL(value).protocol)) {
    throw new Error(
      `${variableName} must be a URL with protocol ${protocols.join(" or ")}, received "${value}"`,
    );
  }
  return value.replace(/\/+$/, "");
}

/**
 * Builds the settings that the app reads at run time. It throws if a store build lacks one.
 * @param {Record<string, string | undefined>} environment
 * @param {string} tilesDirectory
 * @returns {import("../src/services/appConfig").AppConfig}
 */
function buildAppConfig(environment, tilesDirectory) {
  /** @type {import("@slipface/shared/basemap").BasemapMetadata} */
  const basemap = JSON.parse(readFileSync(path.join(tilesDirectory, "metadata.json"), "utf8"));
  const apiBaseUrl = readBaseUrl(environment, "API_BASE_URL");

  if (isStoreBuild(environment)) {
    const problems = [
      apiBaseUrl === undefined && "API_BASE_URL is not set; set it to the deployed API's https URL",
      basemap.kind !== "aerial" &&
        `the basemap's kind is "${basemap.kind}"; run "npm run basemap" to build the aerial basemap`,
    ].filter(Boolean);
    if (problems.length > 0)
      throw new Error(`APP_VARIANT=store cannot be built:\n- ${problems.join("\n- ")}`);
  }

  return {
    version,
    apiBaseUrl: apiBaseUrl ?? LOCAL_API_URL,
    shareBaseUrl: readBaseUrl(environment, "SHARE_BASE_URL") ?? apiBaseUrl ?? LOCAL_API_URL,
    hasGoogleMapsKey: Boolean(environment.GOOGLE_MAPS_ANDROID_KEY),
    basemap,
  };
}

module.exports = { buildAppConfig };
