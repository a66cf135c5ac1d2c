const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

// biome-ignore lint/correctness/noGlobalDirnameFilename: Metro loads this file as CommonJS.
const devDirectory = __dirname;
const config = getDefaultConfig(devDirectory);
config.watchFolders = [path.dirname(devDirectory)];

module.exports = config;
