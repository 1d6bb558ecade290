const { buildAppConfig } = require("@slipface/app/config/buildAppConfig");
const { findTilesDirectory } = require("@slipface/app/config/findTilesDirectory");

// This project has no native code: a phone loads it in the development build of packages/app.
module.exports = {
  name: "Slipface",
  slug: "slipface",
  scheme: "slipface",
  userInterfaceStyle: "automatic",
  web: { output: "single", favicon: "../packages/app/assets/favicon.png" },
  extra: { appConfig: buildAppConfig(process.env, findTilesDirectory()) },
};
