const { createMetroConfig } = require("@slipface/app/config/createMetroConfig");

const config = createMetroConfig(__dirname);
config.resolver.assetExts.push("wasm");

module.exports = config;
