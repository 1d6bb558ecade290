/**
 * Claims https://<host>/s for the app, through iOS associated domains and Android App Links.
 * Both need https, so a development build with an http shareBaseUrl claims nothing.
 * @type {import("expo/config-plugins").ConfigPlugin<{ shareBaseUrl: string }>}
 */
function withSharedLinks(config, { shareBaseUrl }) {
  const { protocol, hostname, pathname } = new URL(shareBaseUrl);
  if (pathname !== "/") {
    throw new Error(`shareBaseUrl (SHARE_BASE_URL) must have no path, received "${shareBaseUrl}"`);
  }
  if (protocol !== "https:") return config;

  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, path: "/s" }],
  };
  config.ios = {
    ...config.ios,
    associatedDomains: [...(config.ios?.associatedDomains ?? []), `applinks:${hostname}`],
  };
  config.android = {
    ...config.android,
    intentFilters: [...(config.android?.intentFilters ?? []), intentFilter],
  };
  return config;
}

module.exports = withSharedLinks;
