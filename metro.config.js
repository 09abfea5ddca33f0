const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The working directory is the Expo project root: the repository root or dev/.
const config = getDefaultConfig(process.cwd());
config.watchFolders = [__dirname];

// Otherwise each write to the dev database triggers a hot update.
const serverDirectoryPattern = path.join(__dirname, "server").replace(/\W/g, "\\$&");
config.resolver.blockList.push(new RegExp(`^${serverDirectoryPattern}([\\\\/]|$)`));

module.exports = withNativeWind(config, {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
