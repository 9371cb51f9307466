const fs = require("node:fs");
const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { version } = require("../package.json");

// Skia's browser build downloads CanvasKit from the public directory.
fs.cpSync(
  require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"),
  path.join(__dirname, "public/canvaskit.wasm"),
);

const config = getDefaultConfig(__dirname);
config.watchFolders = ["../src", "../../../node_modules"].map((directory) =>
  path.join(__dirname, directory),
);
// The web build inlines the app config into a module whose cache key ignores these values.
config.cacheVersion = [
  version,
  process.env.KAADI_API_URL,
  process.env.KAADI_SUPPORT_PHONE,
  process.env.KAADI_SUPPORT_EMAIL,
  process.env.KAADI_PRIVACY_URL,
  process.env.KAADI_TERMS_URL,
].join();

module.exports = config;
