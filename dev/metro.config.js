const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The app is outside this workspace, where Metro would not notice changes to it.
config.watchFolders.push(...["app", "src"].map((name) => path.join(__dirname, "..", name)));

// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
